import type { Match } from "../../../core/contracts/matches";
import { type TableFilter, countTables } from "../../../core/live/tables";
import { Chip, ChipBar, type Tone } from "../../components";
import { tableTones } from "../../components/tableLook";
import { t } from "../../i18n";

const dots: Partial<Record<TableFilter, Tone>> = { ...tableTones, finished: tableTones.confirmed };

const everyonesFilters: TableFilter[] = ["all", "waiting", "inPlay", "finished"];
/** What holds the round up comes first. */
const organizersFilters: TableFilter[] = [
  "all",
  "mismatch",
  "waiting",
  "inPlay",
  "unconfirmed",
  "finished",
];

interface Props {
  matches: Match[];
  organizing: boolean;
  value: TableFilter;
  onChange(filter: TableFilter): void;
}

export function FilterChips({ matches, organizing, value, onChange }: Props) {
  return (
    <ChipBar>
      {(organizing ? organizersFilters : everyonesFilters).map((filter) => (
        <Chip
          key={filter}
          title={t(`live.filter.${filter}`)}
          dot={dots[filter]}
          count={countTables(matches, filter)}
          selected={filter === value}
          onPress={() => onChange(filter === value ? "all" : filter)}
        />
      ))}
    </ChipBar>
  );
}
