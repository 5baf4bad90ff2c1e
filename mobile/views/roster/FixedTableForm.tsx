import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Button, NumberField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";

export function FixedTableForm({ player, onDone }: { player: RosterPlayer; onDone: () => void }) {
  const fix = useAction(api.fixTable, { replaces: { table: player.fixedTable } });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(api.fixTable.body),
    defaultValues: { table: player.fixedTable },
  });
  const save = handleSubmit((body) =>
    fix.mutate({ params: { id: player.registrationId }, body }, { onSuccess: onDone }),
  );
  return (
    <>
      <FormField control={control} name="table">
        {(field) => (
          <NumberField
            {...field}
            label={t("roster.player.fixedTable")}
            hint={t("roster.player.fixedHint")}
            placeholder={t("roster.player.anyTable")}
            onSubmitEditing={() => save()}
          />
        )}
      </FormField>
      <ActionError error={fix.error} />
      {formState.isDirty && (
        <Button title={t("roster.player.saveTable")} loading={fix.isPending} onPress={save} />
      )}
    </>
  );
}
