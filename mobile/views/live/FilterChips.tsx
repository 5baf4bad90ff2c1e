import { memo } from "react";
import type { Match } from "../../../core/contracts/matches";
import { type TableFilter, countTables } from "../../../core/live/tables";
import { Chip, ChipBar, type Tone, tableTones } from "../../components";
import { t } from "../../i18n";

const dots: Partial<Record<TableFilter, Tone>> = {
  ...tableTones,
  finished: tableTones.confirmed,
  behind: "attention",
};

const everyonesFilters: TableFilter[] = ["all", "waiting", "inPlay", "finished"];
/** What holds the round up comes first. */
const staffFilters: TableFilter[] = [
  "all",
  "mismatch",
  "behind",
  "waiting",
  "inPlay",
  "unconfirmed",
  "finished",
];

interface Props {
  matches: Match[];
  behindIds: string[];
  isStaff: boolean;
  value: TableFilter;
  onChange(filter: TableFilter): void;
}

interface FilterChipProps extends Pick<Props, "onChange"> {
  filter: TableFilter;
  count: number;
  selected: boolean;
}

const FilterChip = memo(function FilterChip({ filter, onChange, ...chip }: FilterChipProps) {
  return (
    <Chip
      {...chip}
      title={t(`live.filter.${filter}`)}
      dot={dots[filter]}
      onPress={() => onChange(chip.selected ? "all" : filter)}
    />
  );
});

export function FilterChips({ matches, behindIds, isStaff, value, onChange }: Props) {
  return (
    <ChipBar>
      {(isStaff ? staffFilters : everyonesFilters).map((filter) => (
        <FilterChip
          key={filter}
          filter={filter}
          count={countTables(matches, filter, behindIds)}
          selected={filter === value}
          onChange={onChange}
        />
      ))}
    </ChipBar>
  );
}
