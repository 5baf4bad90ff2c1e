import { useLocalSearchParams } from "expo-router";
import UserX from "lucide-react-native/icons/user-x";
import type { Tournament } from "../../../core/contracts/tournaments";
import { EmptyState, Screen } from "../../components";
import { t } from "../../i18n";
import { useReviewQueue } from "../../models/review";
import { EventFrame } from "../shared/EventFrame";
import { Loaded, usableData } from "../shared/Loaded";
import { ListUnderReview } from "./ListUnderReview";
import { queuePath } from "./reviewPaths";

function ChosenList({ tournament }: { tournament: Tournament }) {
  const { registrationId } = useLocalSearchParams<{ registrationId: string }>();
  const query = useReviewQueue(tournament.id);
  const queue = usableData(query);
  const item = queue?.find(({ registration }) => registration.id === registrationId);
  if (queue && item) {
    return (
      <ListUnderReview key={registrationId} tournament={tournament} queue={queue} item={item} />
    );
  }
  return (
    <Screen title={t("review.title")} parent={queuePath(tournament.id)}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={UserX}
            title={t("review.goneTitle")}
            message={t("review.goneMessage")}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function ReviewListScreen() {
  return (
    <EventFrame audience="listReview" title={t("review.title")}>
      {(tournament) => <ChosenList tournament={tournament} />}
    </EventFrame>
  );
}
