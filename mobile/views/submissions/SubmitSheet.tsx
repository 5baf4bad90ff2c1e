import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { canonicalFaction } from "../../../core/lists";
import { withEventLimit } from "../../../core/submissions/checks";
import { Button, Notice, Section, Sheet, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { listOutbox } from "../../models/listOutbox";
import { type DeviceList, useLists } from "../../models/lists";
import { findUnsaved } from "../../models/unsavedLists";
import { ListFacts } from "../armies/ListFacts";
import { ListProblems } from "../armies/ListProblems";
import { WaysToCreate } from "../armies/WaysToCreate";
import { listPaths } from "../armies/listPaths";
import { ActionError } from "../shared/ActionError";
import { Pending } from "../shared/Loaded";
import { ListChoice, chosenAmong } from "./ListChoice";
import { submitToEvents } from "./useSubmitToEvents";

interface Props {
  tournament: Tournament;
  registration: Registration;
  onClose: () => void;
}

function SubmitForm({ tournament, registration, onClose }: Props) {
  const eventLimit = tournament.pointsLimit;
  const announce = useAnnounce();
  const query = useLists();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const submit = useMutation({
    mutationFn: (list: DeviceList) => submitToEvents([{ tournament, registration, list }]),
    onSuccess({ refused, banner }) {
      if (refused) return;
      onClose();
      announce(banner);
    },
  });
  const send = (list: DeviceList) =>
    submit.mutate(list, {
      // Only an open sheet shows a refusal itself. Otherwise it stays on the device, as a notice.
      onSuccess: ({ refused }) => refused && listOutbox.remove(refused.attempt.id).catch(() => {}),
    });

  const lists = query.data;
  if (!lists) return <Pending query={query} />;
  if (lists.length === 0) {
    return (
      <>
        <Text quiet>{t("lists.submit.noLists")}</Text>
        <WaysToCreate event={tournament.id} onLeave={onClose} />
      </>
    );
  }

  const chosen = chosenAmong(lists, chosenId);
  return (
    <>
      <ListChoice lists={lists} chosen={chosen} eventLimit={eventLimit} onChoose={setChosenId} />
      <Button
        compact
        variant="plain"
        icon={ClipboardPaste}
        title={t("lists.ways.paste")}
        onPress={() => {
          onClose();
          router.push(listPaths.paste({ event: tournament.id }));
        }}
      />
      {chosen && (
        <Section title={t("lists.submit.fillsIn")}>
          <ListFacts
            list={{
              ...withEventLimit(chosen, eventLimit),
              faction: canonicalFaction(chosen.faction),
            }}
          />
          <ListProblems own list={chosen} eventLimit={eventLimit} />
          {findUnsaved(chosen.id) && (
            <Notice tone="attention" message={t("lists.submit.unsaved")} />
          )}
        </Section>
      )}
      <ActionError error={submit.error ?? submit.data?.refused} />
      <Button
        title={t("lists.submit.confirm")}
        icon={Send}
        disabled={!chosen}
        loading={submit.isPending}
        onPress={() => chosen && send(chosen)}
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
      subtitle={props.tournament.name}
    >
      <SubmitForm {...props} />
    </Sheet>
  );
}
