import { Redirect } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { api } from "../../../core/contracts/api";
import type { ReplyOf } from "../../../core/contracts/endpoint";
import { Button, goBack } from "../../components";
import { t } from "../../i18n";
import { useCodePreview, useEntry } from "../../models/door";
import { useSession } from "../../utils/session";
import { StepIntro } from "../account/StepIntro";
import { ActionError } from "../shared/ActionError";
import { AsGuest } from "./AsGuest";
import { CodePreview } from "./CodePreview";
import { CodeScreen, goToSeat, seatPath } from "./CodeScreen";

/** Waits for a tap, since some link previews run the page. */
function Offer({ code, pass }: { code: string; pass: ReplyOf<typeof api.previewPass> }) {
  const { user, hasAccount } = useSession();
  const redeem = useEntry(api.redeemPass, () => goToSeat(pass.tournamentId));
  const words = { name: pass.displayName, event: pass.eventName, email: user?.email ?? "" };
  const action = (
    <>
      <ActionError error={redeem.error} />
      <Button
        title={t(hasAccount ? "door.pass.take" : "door.pass.use", words)}
        loading={redeem.isPending}
        onPress={() => redeem.mutate({ body: { code } })}
      />
    </>
  );
  return hasAccount ? (
    <>
      <StepIntro
        icon={Ticket}
        tone="attention"
        title={t("door.pass.takeTitle", words)}
        message={t("door.pass.takeMessage", words)}
      />
      {action}
      <Button variant="plain" title={t("appLink.notNow")} onPress={() => goBack()} />
    </>
  ) : (
    <>
      <StepIntro
        icon={Ticket}
        title={t("door.pass.of", words)}
        message={t("door.pass.welcome", words)}
      />
      <AsGuest>{action}</AsGuest>
    </>
  );
}

function Pass({ code }: { code: string }) {
  return (
    <CodePreview query={useCodePreview(api.previewPass, code)}>
      {(pass) =>
        pass.isOwn ? (
          <Redirect href={seatPath(pass.tournamentId)} />
        ) : (
          <Offer code={code} pass={pass} />
        )
      }
    </CodePreview>
  );
}

export function PassScreen() {
  return (
    <CodeScreen title={t("door.pass.title")}>
      {(code) => <Pass key={code} code={code} />}
    </CodeScreen>
  );
}
