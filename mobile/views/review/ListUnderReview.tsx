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
import { SnapshotFacts } from "../armies/SnapshotFacts";
import { SnapshotText } from "../armies/SnapshotText";
import { useListDeadline } from "../armies/useListDeadline";
import { Pending } from "../shared/Loaded";
import { ReopenControl } from "./ReopenControl";
import { ReviewBadges } from "./ReviewBadges";
import { VerdictButtons } from "./VerdictButtons";
import { queuePath } from "./reviewPaths";

/** Holds on to the version that was opened, so that another never slips under a verdict. */
function useVersionOnScreen({ id, submissionId }: ReviewItem["registration"]) {
  const query = useSubmittedList(id);
  const [shown, setShown] = useState<SubmittedList>();
  const latest = query.data;
  const idOf = (list: SubmittedList) => list.submission?.id ?? null;
  const isCurrent = latest && (idOf(latest) === submissionId || !query.isFetching);
  if (isCurrent && !shown?.submission && shown !== latest) setShown(latest);
  return {
    query,
    shown,
    outdated: !!shown && !!latest && idOf(shown) !== idOf(latest),
    showLatest: () => setShown(latest),
  };
}

function Snapshot({ shown: { displayName, submission, lastReviewed } }: { shown: SubmittedList }) {
  if (!submission) {
    return <EmptyState icon={ScrollText} title={t("review.noList", { name: displayName })} />;
  }
  return (
    <>
      <SnapshotFacts playerName={displayName} submission={submission} />
      {lastReviewed && (
        <Section title={t(`review.since.${lastReviewed.verdict}`)}>
          {!!lastReviewed.note && (
            <Text quiet>{t("review.yourNote", { note: lastReviewed.note })}</Text>
          )}
          <ListDifferences
            before={lastReviewed}
            after={submission}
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
      footer={
        shown?.submission &&
        mayJudge && (
          <VerdictButtons
            key={shown.submission.id}
            item={item}
            submissionId={shown.submission.id}
            closed={closed}
            disabled={outdated}
            onJudged={moveOn}
          />
        )
      }
    >
      <Row wrap gap="small">
        <ReviewBadges registration={registration} />
      </Row>
      {registration.listChanged && <Text quiet>{t("review.changedMessage")}</Text>}
      {!!registration.reviewNote && (
        <Text quiet>{t("review.yourNote", { note: registration.reviewNote })}</Text>
      )}
      {isOwn && <Notice message={t("review.ownList")} />}
      {mayJudge && <ReopenControl item={item} closed={closed} />}
      {shown ? <Snapshot shown={shown} /> : <Pending query={query} />}
    </Screen>
  );
}
