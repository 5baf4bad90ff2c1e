import type { RosterPlayer } from "../../../core/contracts/roster";
import { Chip, ChipBar } from "../../components";
import { t } from "../../i18n";

export type RosterFilter = "present" | "absent" | "namesakes";

export function sortIntoFilters(
  players: RosterPlayer[],
  hasNamesake: (player: RosterPlayer) => boolean,
) {
  const active = players.filter(({ dropped }) => !dropped);
  const present = active.filter(({ checkedIn }) => checkedIn);
  const absent = active.filter(({ checkedIn }) => !checkedIn);
  return { present, absent, namesakes: players.filter(hasNamesake) };
}

const chips = [
  { name: "present", dot: "good", title: "door.checkIn.present" },
  { name: "absent", dot: "neutral", title: "door.checkIn.absent" },
  { name: "namesakes", dot: "attention", title: "door.namesakes.badge" },
] as const;

interface Props {
  groups: Record<RosterFilter, RosterPlayer[]>;
  value: RosterFilter | undefined;
  onChange: (filter: RosterFilter | undefined) => void;
}

/** Always there, so that the first tick doesn't move the rows under a thumb. */
export function RosterFilters({ groups, value, onChange }: Props) {
  const shown = chips.filter(({ name }) => name !== "namesakes" || groups.namesakes.length > 0);
  return (
    <ChipBar>
      {shown.map(({ name, dot, title }) => (
        <Chip
          key={name}
          dot={dot}
          title={t(title)}
          count={groups[name].length}
          selected={name === value}
          onPress={() => onChange(name === value ? undefined : name)}
        />
      ))}
    </ChipBar>
  );
}
