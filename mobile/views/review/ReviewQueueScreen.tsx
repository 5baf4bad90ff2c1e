import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import { useState } from "react";
import type { ReviewItem } from "../../../core/contracts/review";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { may } from "../../../core/rights";
import { searchFor } from "../../../core/search";
import {
  REVIEW_FILTERS,
  type ReviewFilter,
  filterQueue,
  isListUnready,
  takesLists,
} from "../../../core/submissions/review";
import {
  Button,
  Chip,
  ChipBar,
  Column,
  EmptyState,
  GroupedList,
  ListRow,
  PillBar,
  ProgressBar,
  Screen,
  SearchField,
  Text,
  type Tone,
} from "../../components";
import { t } from "../../i18n";
import { useReviewQueue } from "../../models/review";
import { DownloadLists } from "../armies/DownloadLists";
import { describeProblem } from "../armies/ListProblems";
import { PointsFigure } from "../armies/PointsFigure";
import { describeArmy } from "../armies/wording";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded } from "../shared/Loaded";
import { useNow } from "../shared/useNow";
import { PublishLists, audienceOf } from "./PublishLists";
import { RemindPlayers } from "./RemindPlayers";
import { ReviewBadges } from "./ReviewBadges";
import { reviewPath } from "./reviewPaths";

/** A field this small fits on the screen. */
const SEARCH_FROM = 9;

const filterTones: Record<ReviewFilter, Tone> = {
  toReview: "accent",
  reopenRequested: "attention",
  changed: "attention",
  missing: "neutral",
  approved: "good",
  rejected: "bad",
};

const openList = ({ registration }: ReviewItem) => router.navigate(reviewPath(registration));

interface Props {
  tournament: Tournament;
  queue: ReviewItem[];
  onRefresh: () => unknown;
}

function Overview({ tournament, queue }: Pick<Props, "tournament" | "queue">) {
  const now = useNow();
  const approved = filterQueue(queue, "approved").length;
  const words = t("review.progress", { approved, count: queue.length });
  const unready = queue.filter(({ registration }) => isListUnready(registration)).length;
  const mayRemind = unready > 0 && takesLists(tournament, now);
  return (
    <>
      <Column gap="tiny">
        <Text bold>{words}</Text>
        <ProgressBar
          label={words}
          total={queue.length}
          segments={[{ value: approved, tone: "good" }]}
        />
        {tournament.state !== "cancelled" && (
          <Text variant="caption" quiet>
            {t(`review.publish.state.${audienceOf(tournament)}`)}
          </Text>
        )}
      </Column>
      <PillBar>
        {may(tournament, "settings") && <PublishLists tournament={tournament} />}
        {mayRemind && <RemindPlayers tournamentId={tournament.id} count={unready} />}
        {queue.some(({ list }) => list) && <DownloadLists tournamentId={tournament.id} />}
      </PillBar>
    </>
  );
}

function Findings({ item: { registration, problems } }: { item: ReviewItem }) {
  return (
    <Column>
      <Text quiet>{describeArmy(registration)}</Text>
      {problems.map((problem) => (
        <Text key={problem.code} variant="caption" bold tone="attention">
          {describeProblem(problem)}
        </Text>
      ))}
    </Column>
  );
}

function Queue({ tournament, queue, onRefresh }: Props) {
  const [filter, setFilter] = useState<ReviewFilter>();
  const [search, setSearch] = useState("");
  if (queue.length === 0) {
    const words = { title: t("review.emptyTitle"), message: t("review.emptyMessage") };
    return <EmptyState icon={ClipboardCheck} {...words} />;
  }

  const matches = searchFor(search);
  const items = (filter ? filterQueue(queue, filter) : queue).filter(
    ({ displayName, registration }) => matches(displayName, registration.faction),
  );
  const filters = REVIEW_FILTERS.map((each) => ({ each, count: filterQueue(queue, each).length }))
    // Requests are rare, so their chip comes only with the first.
    .filter(({ each, count }) => each !== "reopenRequested" || count > 0 || each === filter);
  const header = (
    <>
      <Overview tournament={tournament} queue={queue} />
      <ChipBar>
        <Chip
          title={t("review.filter.all")}
          count={queue.length}
          selected={!filter}
          onPress={() => setFilter(undefined)}
        />
        {filters.map(({ each, count }) => (
          <Chip
            key={each}
            title={t(`review.filter.${each}`)}
            dot={filterTones[each]}
            count={count}
            selected={each === filter}
            onPress={() => setFilter(each)}
          />
        ))}
      </ChipBar>
      {queue.length >= SEARCH_FROM && (
        <SearchField label={t("review.search")} value={search} onChange={setSearch} />
      )}
    </>
  );
  return (
    <GroupedList
      items={items}
      keyOf={({ registration }) => registration.id}
      header={header}
      onRefresh={onRefresh}
      empty={
        <EmptyState
          icon={ClipboardCheck}
          title={t("review.noneTitle")}
          message={t("review.noneMessage")}
        />
      }
      renderItem={(item, position) => (
        <ListRow
          {...position}
          title={item.displayName}
          badges={<ReviewBadges registration={item.registration} />}
          subtitle={item.list && <Findings item={item} />}
          trailing={
            item.list && (
              <PointsFigure total={item.list.totalPoints} limit={item.list.pointsLimit} />
            )
          }
          onPress={() => openList(item)}
        />
      )}
    />
  );
}

function QueuePage({ tournament }: { tournament: Tournament }) {
  const query = useReviewQueue(tournament.id);
  const waiting = isOver(tournament) ? [] : filterQueue(query.data ?? [], "toReview");
  const [first] = waiting;
  const title = t("review.start", { count: waiting.length });
  return (
    <Screen
      {...pageHeader(tournament, t("review.title"))}
      footer={first && <Button title={title} onPress={() => openList(first)} />}
    >
      <Loaded query={query}>
        {(queue) => <Queue tournament={tournament} queue={queue} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}

export function ReviewQueueScreen() {
  return (
    <EventFrame audience="listReview" title={t("review.title")}>
      {(tournament) => <QueuePage tournament={tournament} />}
    </EventFrame>
  );
}
