import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import UserMinus from "lucide-react-native/icons/user-minus";
import { api } from "../../../core/contracts/api";
import type { StaffMember } from "../../../core/contracts/staff";
import { Button, Sheet, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";

interface Props {
  tournamentId: string;
  member: StaffMember;
  onClose: () => void;
}

/** Either step is undone by adding the address again, so neither asks first. */
function MemberTools({ tournamentId, member: { id, email, role }, onClose }: Props) {
  const announce = useAnnounce();
  const change = useAction(api.addStaff);
  const remove = useAction(api.removeStaff);
  const other = role === "judge" ? "organizer" : "judge";
  function onRemoved() {
    onClose();
    announce({ tone: "good", message: t("staff.removed", { email }) });
  }
  return (
    <>
      <Text>{t(`staff.rights.${role}`)}</Text>
      <ActionError error={change.error ?? remove.error} />
      <Button
        variant="tinted"
        icon={ArrowLeftRight}
        title={t(`staff.become.${other}`)}
        loading={change.isPending}
        onPress={() =>
          change.mutate(
            { params: { id: tournamentId }, body: { email, role: other } },
            { onSuccess: onClose },
          )
        }
      />
      <Button
        variant="tinted"
        tone="bad"
        icon={UserMinus}
        title={t("staff.remove")}
        loading={remove.isPending}
        onPress={() => remove.mutate({ params: { id } }, { onSuccess: onRemoved })}
      />
    </>
  );
}

/** Closed while there is no member. */
export function MemberSheet({
  member,
  ...props
}: Omit<Props, "member"> & { member?: StaffMember }) {
  return (
    <Sheet
      visible={!!member}
      onClose={props.onClose}
      title={member?.email ?? ""}
      subtitle={member && t(`staff.roles.${member.role}`)}
    >
      {member && <MemberTools {...props} member={member} />}
    </Sheet>
  );
}
