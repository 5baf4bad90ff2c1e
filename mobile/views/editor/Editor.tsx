import { router } from "expo-router";
import Undo from "lucide-react-native/icons/undo-2";
import { memo, useRef, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import type { ScrollView } from "react-native";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Tournament, TournamentInput } from "../../../core/contracts/tournaments";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { Button, ConfirmSheet, Notice, Screen, goBack } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { pageHeader } from "../shared/EventFrame";
import { BasicFields } from "./BasicFields";
import { CallOff } from "./CallOff";
import { FormatChangeSheet } from "./FormatChangeSheet";
import { PlayFields } from "./PlayFields";
import { PriceFields } from "./PriceFields";
import { ScheduleFields } from "./ScheduleFields";
import { type Setting, type SettingsForm, useSettingsForm } from "./settingsForm";
import { useLeaveGuard } from "./useLeaveGuard";

const labelOf = (name: Setting) => t(`events.editor.${name}`);

/** Each field follows its own value, so that a keystroke doesn't redraw them all. */
const Fields = memo(function Fields({ form }: { form: SettingsForm }) {
  return (
    <>
      <BasicFields form={form} />
      <ScheduleFields form={form} />
      <PlayFields form={form} />
      <PriceFields form={form} />
    </>
  );
});

interface Props {
  /** The one to edit. Without it, the form makes a new one. */
  tournament?: Tournament;
  /** What the new one is a duplicate of. */
  original?: Tournament;
}

export function Editor({ tournament, original }: Props) {
  const { form, changes, wasRestored, forget } = useSettingsForm(tournament, original);
  const { errors } = form.formState;
  const create = useAction(api.createTournament);
  const duplicate = useAction(api.duplicateTournament);
  const edit = useAction(api.editTournament, { replaces: tournament });
  const guard = useLeaveGuard(!!changes, forget);
  const scroller = useRef<ScrollView>(null);
  const [reformatted, setReformatted] = useState<TournamentInput>();

  function onError(error: Error) {
    if (error instanceof Refusal && error.field) {
      form.setError(error.field as Setting, { message: error.message });
    }
  }

  function save(settings: TournamentInput) {
    if (!tournament) {
      const onSuccess = ({ id }: Tournament) =>
        guard.leave(() => router.replace(screenPaths.event(id)));
      return original
        ? duplicate.mutate({ params: { id: original.id }, body: settings }, { onSuccess, onError })
        : create.mutate({ body: settings }, { onSuccess, onError });
    }
    // Only what was changed here, so that a change made meanwhile on another device stays.
    const body = Object.fromEntries(
      Object.entries(settings).filter(([name]) => changes && name in changes),
    );
    const onSuccess = () => guard.leave(() => goBack(screenPaths.event(tournament.id)));
    edit.mutate({ params: { id: tournament.id }, body }, { onSuccess, onError });
  }

  function submit(settings: TournamentInput) {
    const hasResults = tournament?.state === "running" || tournament?.state === "completed";
    const reranks = !!changes && ("ranking" in changes || "battleScale" in changes);
    if (hasResults && reranks) setReformatted(settings);
    else save(settings);
  }

  function showTopFields({ name, description, venue }: FieldErrors<TournamentInput>) {
    if (name ?? description ?? venue) scroller.current?.scrollTo({ y: 0 });
  }

  const saving = tournament ? edit : original ? duplicate : create;
  const subject = tournament ?? original;
  const faulty = (Object.keys(errors) as Setting[]).map(labelOf).join(", ");
  const isAboutField = saving.error instanceof Refusal && !!saving.error.field;
  const problem = faulty
    ? t("events.editor.check", { fields: faulty })
    : !isAboutField && saving.error?.message;

  return (
    <Screen
      scroll
      scrollRef={scroller}
      {...(subject
        ? pageHeader(subject, t(`events.editor.${original ? "duplicateTitle" : "editTitle"}`))
        : { title: t("events.editor.newTitle") })}
      footer={
        <>
          {!!problem && <Notice tone="bad" message={problem} />}
          <Button
            title={t("common.save")}
            loading={saving.isPending}
            onPress={() => void form.handleSubmit(submit, showTopFields)()}
          />
        </>
      }
    >
      {wasRestored && <Notice message={t("events.editor.restored")} />}
      {original && <Notice message={t("events.editor.duplicateHint")} />}
      <Fields form={form} />
      {tournament && tournament.state !== "completed" && may(tournament, "cancel") && (
        <CallOff tournament={tournament} leave={guard.leave} />
      )}
      {tournament && (
        <FormatChangeSheet
          tournamentId={tournament.id}
          rules={reformatted}
          onClose={() => setReformatted(undefined)}
          onConfirm={() => {
            setReformatted(undefined);
            if (reformatted) save(reformatted);
          }}
        />
      )}
      <ConfirmSheet
        danger
        visible={guard.asking}
        icon={Undo}
        title={t("events.editor.discardTitle")}
        confirmTitle={t("events.editor.discard")}
        cancelTitle={t("events.editor.keepEditing")}
        onConfirm={() => guard.leave()}
        onClose={guard.stay}
      />
    </Screen>
  );
}
