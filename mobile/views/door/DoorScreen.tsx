import { Redirect } from "expo-router";
import DoorOpen from "lucide-react-native/icons/door-open";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { ReplyOf } from "../../../core/contracts/endpoint";
import { formatMoney } from "../../../core/tickets/money";
import { hasSeat } from "../../../core/tickets/price";
import { Button, Notice, TextField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useCodePreview, useEntry } from "../../models/door";
import { useSession } from "../../utils/session";
import { StepIntro } from "../account/StepIntro";
import { FactionField } from "../roster/FactionField";
import { ActionError } from "../shared/ActionError";
import { useSignInGate } from "../shared/useSignInGate";
import { AsGuest } from "./AsGuest";
import { CodePreview } from "./CodePreview";
import { CodeScreen, goToSeat, seatPath } from "./CodeScreen";

interface Props {
  code: string;
  door: ReplyOf<typeof api.previewDoor>;
}

const PriceNotice = ({ door: { price } }: Pick<Props, "door">) =>
  price && <Notice message={t("door.arrival.price", { price: formatMoney(price) })} />;

/** Does without the form library, which a queue at the door would have to download first. */
function NewPlayer({ code, door }: Props) {
  const join = useEntry(api.joinAsGuest, () => goToSeat(door.tournamentId));
  const [displayName, setDisplayName] = useState("");
  const [faction, setFaction] = useState<string | null>(null);
  const [wasTried, setTried] = useState(false);
  const { data: body, error } = api.joinAsGuest.body.safeParse({ code, displayName, faction });
  const errorOf = (name: keyof NonNullable<typeof body>) =>
    wasTried ? error?.issues.find(({ path }) => path[0] === name)?.message : undefined;
  function submit() {
    setTried(true);
    if (body && !join.isPending) join.mutate({ body });
  }
  return (
    <>
      <StepIntro icon={DoorOpen} title={door.eventName} message={t("door.arrival.newPlayer")} />
      <TextField
        label={t("door.arrival.name")}
        value={displayName}
        onChange={setDisplayName}
        error={errorOf("displayName")}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FactionField
        value={faction}
        onChange={setFaction}
        error={errorOf("faction")}
        placeholder={t("door.arrival.noFaction")}
      />
      <PriceNotice door={door} />
      <AsGuest>
        <ActionError error={join.error} />
        <Button title={t("door.arrival.join")} loading={join.isPending} onPress={submit} />
      </AsGuest>
    </>
  );
}

/** An account, or a guest of this event. */
function KnownPlayer({ code, door, name }: Props & { name: string }) {
  const { gated } = useSignInGate();
  const arrive = useAction(api.arrive);
  const [faction, setFaction] = useState<string | null>(null);
  const isSeated = !!door.registration && hasSeat(door.registration);
  const onSuccess = () => goToSeat(door.tournamentId);
  return (
    <>
      <StepIntro icon={DoorOpen} title={door.eventName} message={t("door.arrival.as", { name })} />
      {!door.registration?.faction && (
        <FactionField
          value={faction}
          onChange={setFaction}
          placeholder={t("door.arrival.noFaction")}
        />
      )}
      {!isSeated && <PriceNotice door={door} />}
      <ActionError error={arrive.error} />
      <Button
        title={t(isSeated ? "door.arrival.checkIn" : "door.arrival.join")}
        loading={arrive.isPending}
        onPress={gated(() => arrive.mutate({ body: { code, faction } }, { onSuccess }))}
      />
    </>
  );
}

function Door({ code }: { code: string }) {
  const { user, hasAccount } = useSession();
  return (
    <CodePreview query={useCodePreview(api.previewDoor, code)}>
      {(door) => {
        const { registration } = door;
        if (registration?.checkedIn && !registration.dropped)
          return <Redirect href={seatPath(door.tournamentId)} />;
        if (!user || !(hasAccount || registration)) return <NewPlayer code={code} door={door} />;
        return <KnownPlayer code={code} door={door} name={user.displayName} />;
      }}
    </CodePreview>
  );
}

export function DoorScreen() {
  return (
    <CodeScreen title={t("door.title")}>{(code) => <Door key={code} code={code} />}</CodeScreen>
  );
}
