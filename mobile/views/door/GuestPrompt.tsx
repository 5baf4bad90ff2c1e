import Ticket from "lucide-react-native/icons/ticket";
import { PASS_DAYS } from "../../../core/guests";
import type { Action } from "../../components";
import { t } from "../../i18n";
import { StepIntro } from "../account/StepIntro";

/** What signing in does for a guest. */
export function GuestPrompt({ action }: { action?: Action }) {
  return (
    <StepIntro
      icon={Ticket}
      title={t("door.guest.title")}
      message={t("door.guest.message", { days: PASS_DAYS })}
      action={action}
    />
  );
}
