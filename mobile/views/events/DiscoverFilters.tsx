import dayjs from "dayjs";
import { type Tournament, formatSchema } from "../../../core/contracts/tournaments";
import { Chip, ChipBar, Column, SearchField } from "../../components";
import { t } from "../../i18n";
import type { ListingFilters } from "../../models/tournaments";

const periods = ["week", "month", "recent", "finished"] as const;

export interface Filters {
  search: string;
  format?: Tournament["format"];
  period?: (typeof periods)[number];
}

export const noFilters: Filters = { search: "" };

export const isFiltered = ({ search, format, period }: Filters) =>
  !!(search.trim() || format || period);

export function toListingFilters({ search, format, period }: Filters, now: string): ListingFilters {
  // Whole days, so that the same filter stays the same query all day.
  const today = dayjs(now).startOf("day");
  const within = (days: number) => ({
    from: today.toISOString(),
    to: today.add(days, "day").endOf("day").toISOString(),
  });
  const ofPeriod = {
    week: within(7),
    month: within(30),
    recent: { order: "newest" },
    finished: { state: "completed" },
  } as const;
  return { format, search: search.trim() || undefined, ...(period && ofPeriod[period]) };
}

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export function DiscoverFilters({ value, onChange }: Props) {
  const toggle = <Name extends "format" | "period">(name: Name, choice: Filters[Name]) => ({
    selected: value[name] === choice,
    onPress: () => onChange({ ...value, [name]: value[name] === choice ? undefined : choice }),
  });
  return (
    <Column gap="tiny">
      <SearchField
        label={t("events.search")}
        maxLength={120}
        value={value.search}
        onChange={(search) => onChange({ ...value, search })}
      />
      <ChipBar>
        {formatSchema.options.map((format) => (
          <Chip key={format} title={t(`events.format.${format}`)} {...toggle("format", format)} />
        ))}
        {periods.map((period) => (
          <Chip key={period} title={t(`events.period.${period}`)} {...toggle("period", period)} />
        ))}
      </ChipBar>
    </Column>
  );
}
