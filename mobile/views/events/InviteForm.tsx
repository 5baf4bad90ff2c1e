import { zodResolver } from "@hookform/resolvers/zod";
import Send from "lucide-react-native/icons/send";
import { useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { type InvitationOutcome, inviteSchema } from "../../../core/contracts/invitations";
import { Button, Notice, TextField } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";

const MOST_QUOTED = 5;

function describeUnreadable(lines: string[]) {
  const quoted = lines.slice(0, MOST_QUOTED).map((line) => `“${line}”`);
  return t("events.invite.unreadable", {
    lines: [...quoted, ...(lines.length > MOST_QUOTED ? ["…"] : [])].join(", "),
  });
}

function Outcome({ invited, alreadyInvited }: InvitationOutcome) {
  const sentences = [
    invited.length > 0 && t("events.invite.invited", { count: invited.length }),
    alreadyInvited.length > 0 && t("events.invite.already", { count: alreadyInvited.length }),
  ].filter(Boolean);
  return sentences.length > 0 && <Notice tone="good" message={sentences.join(" ")} />;
}

export function InviteForm({ tournamentId }: { tournamentId: string }) {
  const invite = useAction(api.invite);
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { addresses: "" },
  });

  /** The lines that weren't sent stay in the field, to be put right. */
  function onSuccess({ unreadable }: InvitationOutcome) {
    reset({ addresses: unreadable.join("\n") });
    if (unreadable.length > 0) setError("addresses", { message: describeUnreadable(unreadable) });
  }
  const send = handleSubmit((body) =>
    invite.mutate({ params: { id: tournamentId }, body }, { onSuccess }),
  );

  return (
    <>
      <FormField control={control} name="addresses">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t("events.invite.addresses")}
            hint={t("events.invite.hint")}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      <ActionError error={invite.error} />
      {invite.data && <Outcome {...invite.data} />}
      <Button
        icon={Send}
        title={t("events.invite.send")}
        loading={invite.isPending}
        onPress={send}
      />
    </>
  );
}
