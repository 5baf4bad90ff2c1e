import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { Controller, useForm } from "react-hook-form";
import { type Verdict, verdictSchema } from "../../../core/contracts/review";
import { Button, Sheet, SwitchRow, TextField } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";

interface Props {
  visible: boolean;
  onClose: () => void;
  playerName: string;
  submissionId: string;
  /** The player could not fix the list without being let in again. */
  closed: boolean;
  loading: boolean;
  error: Error | null;
  onReject: (verdict: Verdict) => void;
}

type FormProps = Props & { note: string; onNote: (note: string) => void };

function RejectForm({ submissionId, closed, loading, error, onReject, note, onNote }: FormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(verdictSchema),
    defaultValues: { submissionId, verdict: "rejected", note, reopen: closed },
  });
  return (
    <>
      <Controller
        control={control}
        name="note"
        rules={{ onChange: ({ target }) => onNote(target.value) }}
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
  // The organizer may close the sheet to look at the list again, and finds the note as it was.
  const note = useRef("");
  return (
    <Sheet
      visible={props.visible}
      onClose={props.onClose}
      title={t("review.rejectTitle", { name: props.playerName })}
    >
      <RejectForm {...props} note={note.current} onNote={(typed) => (note.current = typed)} />
    </Sheet>
  );
}
