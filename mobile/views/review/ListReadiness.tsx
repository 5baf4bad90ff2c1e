import { router } from "expo-router";
import type { ReviewItem } from "../../../core/contracts/review";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { filterQueue } from "../../../core/submissions/review";
import { Column, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { useReviewQueue } from "../../models/review";

const MOST_NAMED = 6;

function namesOf(items: ReviewItem[]) {
  const names = items
    .slice(0, MOST_NAMED)
    .map(({ displayName }) => displayName)
    .join(", ");
  const count = items.length - MOST_NAMED;
  return count > 0 ? t("review.readiness.more", { names, count }) : names;
}

interface Props {
  tournament: Pick<Tournament, "id" | "state">;
  /** Called before the review opens, for a caller that has a sheet to close. */
  onLeave?: () => void;
}

function UnreadyLists({ tournament, onLeave }: Props) {
  const { data: queue = [] } = useReviewQueue(tournament.id);
  const groups = (["missing", "rejected", "changed"] as const)
    .map((filter) => ({ filter, items: filterQueue(queue, filter) }))
    .filter(({ items }) => items.length > 0);
  if (groups.length === 0) return null;

  const openReview = () => {
    onLeave?.();
    router.push(screenPaths.eventPage(tournament.id, "review"));
  };
  return (
    <Notice
      tone="attention"
      title={t("review.readiness.title")}
      message={t("review.readiness.message")}
      actions={[{ title: t("review.readiness.open"), onPress: openReview }]}
    >
      <Column>
        {groups.map(({ filter, items }) => (
          <Text key={filter}>
            {t("review.readiness.names", {
              state: t(`review.filter.${filter}`),
              count: items.length,
              names: namesOf(items),
            })}
          </Text>
        ))}
      </Column>
    </Notice>
  );
}

/** Tells the organizer whose lists are missing, rejected or changed, until round 1 is published. */
export function ListReadiness(props: Props) {
  return props.tournament.state === "published" && <UnreadyLists {...props} />;
}
