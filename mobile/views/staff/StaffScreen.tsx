import Gavel from "lucide-react-native/icons/gavel";
import ShieldUser from "lucide-react-native/icons/shield-user";
import { useState } from "react";
import { type StaffMember, staffRoleSchema } from "../../../core/contracts/staff";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Emblem, EmptyState, GroupedList, ListRow, Screen } from "../../components";
import { t } from "../../i18n";
import { useStaff } from "../../models/staff";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Pending, usableData } from "../shared/Loaded";
import { MemberSheet } from "./MemberSheet";
import { StaffForm } from "./StaffForm";

const icons = { organizer: ShieldUser, judge: Gavel };

function Staff({ tournament }: { tournament: Tournament }) {
  const query = useStaff(tournament.id);
  const members = usableData(query)?.items;
  const [open, setOpen] = useState<StaffMember>();
  return (
    <Screen {...pageHeader(tournament, t("staff.title"))}>
      <GroupedList
        items={staffRoleSchema.options.flatMap(
          (role) => members?.filter((member) => member.role === role) ?? [],
        )}
        keyOf={({ id }) => id}
        sectionOf={({ role }) => t(`staff.groups.${role}`)}
        header={<StaffForm tournamentId={tournament.id} />}
        empty={
          members ? (
            <EmptyState icon={Gavel} title={t("staff.emptyTitle")} message={t("staff.empty")} />
          ) : (
            <Pending query={query} />
          )
        }
        onRefresh={query.refetch}
        renderItem={(member, position) => (
          <ListRow
            {...position}
            chevron
            title={member.email}
            leading={<Emblem icon={icons[member.role]} size={40} />}
            onPress={() => setOpen(member)}
          />
        )}
      />
      <MemberSheet tournamentId={tournament.id} member={open} onClose={() => setOpen(undefined)} />
    </Screen>
  );
}

export function StaffScreen() {
  return (
    <EventFrame audience="staff" title={t("staff.title")}>
      {(tournament) => <Staff tournament={tournament} />}
    </EventFrame>
  );
}
