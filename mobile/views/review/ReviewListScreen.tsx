import { useLocalSearchParams } from "expo-router";
import UserX from "lucide-react-native/icons/user-x";
import { EmptyState, Screen } from "../../components";
import { t } from "../../i18n";
import { useFollowTournament } from "../../models/live";
import { useReviewQueue } from "../../models/review";
import { useTournament } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { Pending, usableData } from "../shared/Loaded";
import { SignInPrompt } from "../shared/SignInPrompt";
import { ListUnderReview } from "./ListUnderReview";
import { queuePath } from "./reviewPaths";

export function ReviewListScreen() {
  const { id, registrationId } = useLocalSearchParams<{ id: string; registrationId: string }>();
  const { signedIn } = useSession();
  const tournamentQuery = useTournament(id);
  const queueQuery = useReviewQueue(id);
  useFollowTournament(id);
  const tournament = usableData(tournamentQuery);
  const queue = usableData(queueQuery);
  const item = queue?.find(({ registration }) => registration.id === registrationId);
  if (tournament && queue && item) {
    return (
      <ListUnderReview key={registrationId} tournament={tournament} queue={queue} item={item} />
    );
  }

  const content =
    tournament && queue ? (
      <EmptyState icon={UserX} title={t("review.goneTitle")} message={t("review.goneMessage")} />
    ) : (
      <Pending query={queue ? tournamentQuery : queueQuery} />
    );
  return (
    <Screen title={t("review.title")} parent={queuePath(id)}>
      {signedIn ? content : <SignInPrompt />}
    </Screen>
  );
}
