import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { type Verdict, verdictSchema } from "../../../core/contracts/review";
import { Button, Sheet, SwitchRow, TextField } from "../../components";
import { t } from "../../i18n";
import { rejectionNotes } from "../../models/typed";
import { ActionError } from "../shared/ActionError";
import { useDeviceWriter } from "../shared/useDeviceWriter";

interface Props {
  visible: boolean;
  onClose: () => void;
  playerName: string;
  registrationId: string;
  submissionId: string;
  /** The player could not fix the list without being let in again. */
  closed: boolean;
  loading: boolean;
  error: Error | null;
  onReject: (verdict: Verdict) => void;
}

/** The note stays until it is sent, through a look at the list or at a newer version of it. */
function RejectForm({ registrationId, submissionId, closed, loading, error, onReject }: Props) {
  const write = useDeviceWriter();
  const note = rejectionNotes.get(registrationId) ?? "";
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verdictSchema),
    defaultValues: { submissionId, verdict: "rejected", note, reopen: closed },
  });
  return (
    <>
      <Controller
        control={control}
        name="note"
        rules={{
          onChange: ({ target }) => write(() => rejectionNotes.keep(registrationId, target.value)),
        }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            multiline
            autoFocus
            label={t("review.note")}
            placeholder={t("review.notePlaceholder")}
            error={fieldState.error?.message}
          />
        )}
      />
      {closed && (
        <Controller
          control={control}
          name="reopen"
          render={({ field }) => (
            <SwitchRow
              first
              last
              title={t("review.reopenToo")}
              subtitle={t("review.reopenHint")}
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <ActionError error={error} />
      <Button
        variant="danger"
        title={t("review.rejectConfirm")}
        loading={loading}
        onPress={handleSubmit((verdict) => onReject(verdict))}
      />
    </>
  );
}

export function RejectSheet(props: Props) {
  return (
    <Sheet
      visible={props.visible}
      onClose={props.onClose}
      title={t("review.rejectTitle", { name: props.playerName })}
    >
      <RejectForm {...props} />
    </Sheet>
  );
}
