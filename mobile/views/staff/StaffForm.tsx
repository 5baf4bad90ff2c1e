import { zodResolver } from "@hookform/resolvers/zod";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { type StaffMember, staffInputSchema } from "../../../core/contracts/staff";
import { Button, Field, Segments, TextField, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";

const roleOptions = (["judge", "organizer"] as const).map((value) => ({
  value,
  label: t(`staff.roles.${value}`),
}));

export function StaffForm({ tournamentId }: { tournamentId: string }) {
  const announce = useAnnounce();
  const add = useAction(api.addStaff);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(staffInputSchema),
    defaultValues: { email: "", role: "judge" as const },
  });

  function onSuccess({ email, role }: StaffMember) {
    reset({ email: "", role });
    announce({ tone: "good", message: t("staff.added", { email }) });
  }
  const submit = handleSubmit((body) =>
    add.mutate({ params: { id: tournamentId }, body }, { onSuccess }),
  );

  return (
    <>
      <FormField control={control} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t("staff.email")}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={() => void submit()}
          />
        )}
      </FormField>
      <FormField control={control} name="role">
        {({ value, onChange }) => (
          <Field label={t("staff.role")} hint={t(`staff.rights.${value}`)}>
            <Segments
              label={t("staff.role")}
              options={roleOptions}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      <ActionError error={add.error} />
      <Button
        icon={UserPlus}
        title={t("staff.add")}
        loading={add.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}
