export function isTimeZone(name: string) {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    // Newer engines also take offsets such as +02:00, which older phones would choke on.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format costs far more than using it, and a list asks for one a row. */
export function dateFormat(locale: string | undefined, options: Intl.DateTimeFormatOptions) {
  const key = JSON.stringify([locale, options]);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formats.set(key, format);
  return format;
}

/** How far the zone's clocks are ahead of UTC at this moment, in milliseconds. */
export function zoneOffset(ms: number, timeZone: string) {
  const parts = dateFormat("en-US", {
    timeZone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  }).formatToParts(ms);
  const part = (name: string) => Number(parts.find(({ type }) => type === name)?.value);
  const clock = Date.UTC(
    part("year"),
    part("month") - 1,
    part("day"),
    part("hour"),
    part("minute"),
  );
  return clock - new Date(ms).setUTCSeconds(0, 0);
}

/** The instant at which clocks in `to` show what clocks in `from` show at this one. */
export function keepClockTime(instant: string, from: string, to: string) {
  const clock = Date.parse(instant) + zoneOffset(Date.parse(instant), from);
  // The second step corrects a first guess that fell on the other side of a clock change.
  const guess = clock - zoneOffset(clock, to);
  return new Date(clock - zoneOffset(guess, to)).toISOString();
}
