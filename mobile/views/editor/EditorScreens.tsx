import { Screen } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { EventFrame } from "../shared/EventFrame";
import { SignInPrompt } from "../shared/SignInPrompt";
import { Editor } from "./Editor";

export function NewEventScreen() {
  if (useSession().hasAccount) return <Editor />;
  return (
    <Screen scroll title={t("events.editor.newTitle")}>
      <SignInPrompt />
    </Screen>
  );
}

export function EditEventScreen() {
  return (
    <EventFrame audience="settings" title={t("events.editor.editTitle")}>
      {(tournament) => <Editor tournament={tournament} />}
    </EventFrame>
  );
}

export function DuplicateEventScreen() {
  return (
    <EventFrame audience="settings" title={t("events.editor.duplicateTitle")}>
      {(tournament) => <Editor original={tournament} />}
    </EventFrame>
  );
}
