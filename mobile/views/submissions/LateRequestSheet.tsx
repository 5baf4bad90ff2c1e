import { zodResolver } from "@hookform/resolvers/zod";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { api } from "../../../core/contracts/api";
import { type EventEntry, reopenReason } from "../../../core/contracts/submissions";
import { isNewVersion } from "../../../core/submissions/rules";
import { Button, Notice, Sheet, Text, TextField, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { listOutbox } from "../../models/listOutbox";
import { useLists } from "../../models/lists";
import { takeBackSubmissions } from "../../models/submissions";
import { lateReasons } from "../../models/typed";
import { findUnsaved } from "../../models/unsavedLists";
import { ListProblems } from "../armies/ListProblems";
import { WaysToCreate } from "../armies/WaysToCreate";
import { ActionError } from "../shared/ActionError";
import { Pending } from "../shared/Loaded";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { ListChoice, chosenAmong } from "./ListChoice";

interface Props extends Pick<EventEntry, "tournament" | "registration"> {
  /** The list that is chosen at first, if not the submitted one. */
  listId?: string;
  onClose: () => void;
}

const resolver = zodResolver(z.object({ reason: reopenReason }));

function RequestForm({ tournament, registration, listId, onClose }: Props) {
  const { id } = registration;
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const query = useLists();
  const [chosenId, setChosenId] = useState(listId ?? registration.listId);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { reason: lateReasons.get(id) ?? "" },
  });
  const request = useAction(api.requestReopen, {
    onSuccess() {
      announce({ tone: "good", message: t("review.ask.sent") });
      onClose();
      void write(() => lateReasons.keep(id, ""));
      void write(() => takeBackSubmissions(({ registrationId }) => registrationId === id));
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

  const chosen = chosenAmong(lists, chosenId);
  const wanted = chosen && isNewVersion(registration, chosen) ? chosen : undefined;
  const send = handleSubmit(async ({ reason }) => {
    if (!wanted) return;
    // The server has to have the version before it can be asked for.
    await listOutbox.flush();
    const body = { reason, listId: wanted.id, expectedHash: wanted.contentHash };
    request.mutate({ params: { id }, body });
  });
  const eventLimit = tournament.pointsLimit;
  return (
    <>
      <Text quiet>{t("review.ask.message")}</Text>
      <ListChoice lists={lists} chosen={chosen} eventLimit={eventLimit} onChoose={setChosenId} />
      {chosen && !wanted && <Notice message={t("review.ask.same")} />}
      {wanted && <ListProblems own list={wanted} eventLimit={eventLimit} />}
      {chosen && findUnsaved(chosen.id) && (
        <Notice tone="attention" message={t("lists.submit.unsaved")} />
      )}
      <Controller
        control={control}
        name="reason"
        rules={{ onChange: ({ target }) => write(() => lateReasons.keep(id, target.value)) }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            multiline
            label={t("review.ask.reason")}
            placeholder={t("review.ask.reasonPlaceholder")}
            error={fieldState.error?.message}
          />
        )}
      />
      <ActionError error={request.error} />
      <Button
        title={t("review.ask.send")}
        icon={Send}
        disabled={!wanted}
        loading={formState.isSubmitting || request.isPending}
        onPress={() => send()}
      />
    </>
  );
}

export function LateRequestSheet({ visible, ...props }: Props & { visible: boolean }) {
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t("review.ask.title")}
      subtitle={props.tournament.name}
    >
      <RequestForm {...props} />
    </Sheet>
  );
}
