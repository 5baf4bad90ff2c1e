import { useMutation } from "@tanstack/react-query";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import type { Registration } from "../../../core/contracts/registrations";
import { canonicalFaction, pointsOver, totalPoints } from "../../../core/lists";
import {
  Button,
  Group,
  Icon,
  ListRow,
  Notice,
  Section,
  Sheet,
  Text,
  useAnnounce,
} from "../../components";
import { t } from "../../i18n";
import { findDraft } from "../../models/listDrafts";
import { listOutbox } from "../../models/listOutbox";
import { type DeviceList, useLists } from "../../models/lists";
import { submitList } from "../../models/submissions";
import { ListFacts } from "../armies/ListFacts";
import { PointsFigure } from "../armies/PointsFigure";
import { WaysToCreate } from "../armies/WaysToCreate";
import { describeArmy, figure } from "../armies/wording";
import { ActionError } from "../shared/ActionError";
import { Pending } from "../shared/Loaded";

interface Props {
  eventName: string;
  registration: Registration;
  onClose: () => void;
}

/** With more lists than this, the choice folds away once it is made. */
const ALWAYS_SHOWN = 3;

function SubmitForm({ eventName, registration, onClose }: Props) {
  const announce = useAnnounce();
  const query = useLists();
  const [chosenId, setChosenId] = useState<string>();
  const submit = useMutation({
    async mutationFn(list: DeviceList) {
      const outcome = await submitList(eventName, registration, list);
      if (outcome.state !== "refused") return outcome.state;
      await listOutbox.remove(outcome.attempt.id);
      throw new Error(outcome.message);
    },
    onSuccess(state) {
      onClose();
      announce(
        state === "sent"
          ? { tone: "good", message: t("lists.submit.done", { event: eventName }) }
          : { tone: "attention", message: t("lists.alert.queued") },
      );
    },
  });

  const lists = query.data;
  if (!lists) return <Pending query={query} />;
  if (lists.length === 0) {
    return (
      <>
        <Text quiet>{t("lists.submit.noLists")}</Text>
        <WaysToCreate onLeave={onClose} />
      </>
    );
  }

  const chosen = lists.length === 1 ? lists[0] : lists.find(({ id }) => id === chosenId);
  const folded = chosen && lists.length > ALWAYS_SHOWN;
  const over = chosen ? pointsOver(chosen) : 0;
  return (
    <>
      <Group>
        {(folded ? [chosen] : lists).map((list) => (
          <ListRow
            key={list.id}
            selected={list === chosen}
            leading={
              list === chosen ? <Icon icon={CircleCheck} tone="accent" /> : <Icon icon={Circle} />
            }
            title={list.name}
            subtitle={describeArmy(list)}
            trailing={<PointsFigure total={totalPoints(list)} limit={list.pointsLimit} />}
            onPress={() => setChosenId(folded ? undefined : list.id)}
          />
        ))}
      </Group>
      {folded && (
        <Button
          compact
          variant="plain"
          title={t("lists.submit.chooseAnother")}
          onPress={() => setChosenId(undefined)}
        />
      )}
      {chosen && (
        <Section title={t("lists.submit.fillsIn")}>
          <ListFacts list={{ ...chosen, faction: canonicalFaction(chosen.faction) }} />
          {over > 0 && (
            <Notice tone="attention" message={t("lists.submit.over", { points: figure(over) })} />
          )}
          {findDraft(chosen.id) && <Notice tone="attention" message={t("lists.submit.unsaved")} />}
        </Section>
      )}
      <ActionError error={submit.error} />
      <Button
        title={t("lists.submit.confirm")}
        icon={Send}
        disabled={!chosen}
        loading={submit.isPending}
        onPress={() => chosen && submit.mutate(chosen)}
      />
    </>
  );
}

export function SubmitSheet({ visible, ...props }: Props & { visible: boolean }) {
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t("lists.submit.title")}
      subtitle={props.eventName}
    >
      <SubmitForm {...props} />
    </Sheet>
  );
}
