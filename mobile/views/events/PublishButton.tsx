import Megaphone from "lucide-react-native/icons/megaphone";
import { api } from "../../../core/contracts/api";
import { isRegistrationOpen } from "../../../core/events/entry";
import { Button, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { ActionError } from "../shared/ActionError";
import { useNow } from "../shared/useNow";

export function PublishButton({ tournamentId }: { tournamentId: string }) {
  const announce = useAnnounce();
  const now = useNow();
  const publish = useAction(api.publishTournament, {
    onSuccess: (published) =>
      announce(
        isRegistrationOpen(published, now)
          ? { tone: "good", message: t("events.detail.published") }
          : { tone: "attention", message: t("events.detail.publishedClosed") },
      ),
  });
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
        onPress={() => publish.mutate(byId(tournamentId))}
      />
    </>
  );
}
