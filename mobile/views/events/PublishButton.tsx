import Megaphone from "lucide-react-native/icons/megaphone";
import { api } from "../../../core/contracts/api";
import { Button, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useTournamentAction } from "../../models/tournaments";
import { ActionError } from "../shared/ActionError";

export function PublishButton({ tournamentId }: { tournamentId: string }) {
  const publish = useTournamentAction(api.publishTournament);
  const announce = useAnnounce();
  // Success takes this button away, and with it any callback given to `mutate`.
  const onPress = () =>
    publish.mutateAsync({ params: { id: tournamentId } }).then(
      () => announce({ tone: "good", message: t("events.detail.published") }),
      () => {},
    );
  return (
    <>
      <ActionError error={publish.error} />
      <Text variant="caption" quiet center>
        {t("events.detail.draft")}
      </Text>
      <Button
        icon={Megaphone}
        title={t("events.detail.publish")}
        loading={publish.isPending}
        onPress={onPress}
      />
    </>
  );
}
