import { router } from "expo-router";
import type { Tournament } from "../../../core/contracts/tournaments";
import { listInWords } from "../../../core/rounds/wording";
import { screenPaths } from "../../../core/screenPaths";
import { filterQueue } from "../../../core/submissions/review";
import { Column, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { useReviewQueue } from "../../models/review";

const MOST_NAMED = 6;

interface Props {
  tournament: Pick<Tournament, "id" | "state">;
}

function UnreadyLists({ tournament }: Props) {
  const { data: queue = [] } = useReviewQueue(tournament.id);
  const groups = (["missing", "rejected", "changed"] as const)
    .map((filter) => ({ filter, items: filterQueue(queue, filter) }))
    .filter(({ items }) => items.length > 0);
  if (groups.length === 0) return null;

  const openReview = () => router.navigate(screenPaths.eventPage(tournament.id, "review"));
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
              names: listInWords(
                items.map(({ displayName }) => displayName),
                MOST_NAMED,
              ),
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
