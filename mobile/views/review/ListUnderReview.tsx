import { router } from "expo-router";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState } from "react";
import type { ReviewItem } from "../../../core/contracts/review";
import type { SubmittedList } from "../../../core/contracts/submissions";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { listAsText } from "../../../core/lists";
import { may } from "../../../core/rights";
import { filterQueue, nextToReview } from "../../../core/submissions/review";
import {
  EmptyState,
  IconButton,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  goBack,
} from "../../components";
import { t } from "../../i18n";
import { usePrefetchSubmittedList, useSubmittedList } from "../../models/review";
import { ListDifferences } from "../armies/ListDifferences";
import { ListProblems } from "../armies/ListProblems";
import { SnapshotFacts } from "../armies/SnapshotFacts";
import { SnapshotText } from "../armies/SnapshotText";
import { useListDeadline } from "../armies/useListDeadline";
import { Pending } from "../shared/Loaded";
import { AnswerButtons } from "./AnswerButtons";
import { LateRequest } from "./LateRequest";
import { ReopenControl } from "./ReopenControl";
import { ReviewBadges } from "./ReviewBadges";
import { VerdictButtons } from "./VerdictButtons";
import { queuePath } from "./reviewPaths";

const versionsIn = (list?: SubmittedList) =>
  [list?.submission, list?.wanted].flatMap((version) => version?.id ?? []);

/** Holds on to the versions that were opened, so that another never slips under a verdict. */
function useVersionOnScreen({ id, submissionId, wantedSubmissionId }: ReviewItem["registration"]) {
  const query = useSubmittedList(id);
  const [shown, setShown] = useState<SubmittedList>();
  const latest = query.data;
  const isCurrent =
    !query.isFetching ||
    ((latest?.submission?.id ?? null) === submissionId &&
      (latest?.wanted?.id ?? null) === wantedSubmissionId);
  const read = versionsIn(shown);
  const outdated = read.length > 0 && versionsIn(latest).some((each) => !read.includes(each));
  if (latest && isCurrent && !outdated && shown !== latest) setShown(latest);
  return { query, shown, outdated, showLatest: () => setShown(latest) };
}

function Snapshot({ shown }: { shown: SubmittedList }) {
  const { displayName, submission, lastReviewed, eventPointsLimit } = shown;
  if (!submission) {
    return <EmptyState icon={ScrollText} title={t("review.noList", { name: displayName })} />;
  }
  return (
    <>
      <ListProblems list={submission} eventLimit={eventPointsLimit} />
      <SnapshotFacts
        playerName={displayName}
        submission={submission}
        eventLimit={eventPointsLimit}
      />
      {lastReviewed && (
        <Section title={t(`review.since.${lastReviewed.verdict}`)}>
          {!!lastReviewed.note && (
            <Text quiet>{t("review.yourNote", { note: lastReviewed.note })}</Text>
          )}
          <ListDifferences
            before={lastReviewed}
            after={submission}
            eventLimit={eventPointsLimit}
            withoutText={listAsText(submission).originalOutdated}
          />
        </Section>
      )}
      <SnapshotText list={submission} />
    </>
  );
}

interface Props {
  tournament: Tournament;
  queue: ReviewItem[];
  item: ReviewItem;
}

export function ListUnderReview({ tournament, queue, item }: Props) {
  const { registration } = item;
  const { query, shown, outdated, showLatest } = useVersionOnScreen(registration);
  const { closed } = useListDeadline(tournament, registration);
  const next = nextToReview(queue, registration.id)?.registration.id;
  usePrefetchSubmittedList(next);

  const parent = queuePath(tournament.id);
  const moveOn = () => (next ? router.setParams({ registrationId: next }) : goBack(parent));
  const isOwn = registration.id === tournament.myRegistration?.id && !may(tournament, "ownCase");
  const mayJudge = !isOver(tournament) && !isOwn;
  const isAsking = registration.reopenRequested;
  const buttons = isAsking
    ? shown && (
        <AnswerButtons
          item={item}
          wantedSubmissionId={shown.wanted?.id ?? null}
          disabled={outdated}
        />
      )
    : shown?.submission && (
        <VerdictButtons
          key={shown.submission.id}
          item={item}
          submissionId={shown.submission.id}
          closed={closed}
          disabled={outdated}
          onJudged={moveOn}
        />
      );
  return (
    <Screen
      scroll
      title={item.displayName}
      subtitle={t("review.left", { count: filterQueue(queue, "toReview").length })}
      parent={parent}
      actions={
        next && <IconButton icon={ChevronsRight} label={t("review.skip")} onPress={moveOn} />
      }
      pinned={
        outdated && (
          <Notice
            title={t("review.newerTitle")}
            message={t("review.newerMessage")}
            actions={[{ title: t("review.showNewer"), onPress: showLatest }]}
          />
        )
      }
      footer={mayJudge && buttons}
    >
      <Row wrap gap="small">
        <ReviewBadges registration={registration} />
      </Row>
      {registration.listChanged && !isAsking && <Text quiet>{t("review.changedMessage")}</Text>}
      {!!registration.reviewNote && (
        <Text quiet>{t("review.yourNote", { note: registration.reviewNote })}</Text>
      )}
      {isOwn && <Notice message={t("review.ownList")} />}
      {mayJudge && !isAsking && <ReopenControl item={item} closed={closed} />}
      {!shown && <Pending query={query} />}
      {shown && !isAsking && <Snapshot shown={shown} />}
      {shown && isAsking && <LateRequest item={item} shown={shown} mayAnswer={mayJudge} />}
      {shown?.submission && isAsking && (
        <Section title={t("review.standing")}>
          <Snapshot shown={shown} />
        </Section>
      )}
    </Screen>
  );
}
