import type { Season } from "../contracts/stats";

export const calendarYear = (year: string): Season => ({
  id: year,
  name: year,
  startDate: `${year}-01-01`,
  endDate: `${year}-12-31`,
});

export const overlap = (one: Omit<Season, "id">, other: Omit<Season, "id">) =>
  one.startDate <= other.endDate && other.startDate <= one.endDate;

/** The defined season that holds this day, or else its calendar year. */
export const seasonOn = (date: string, defined: Season[]) =>
  defined.find(({ startDate, endDate }) => startDate <= date && date <= endDate) ??
  calendarYear(date.slice(0, 4));
