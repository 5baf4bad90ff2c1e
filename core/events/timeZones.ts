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
  const text = (name: string) => parts.find(({ type }) => type === name)?.value;
  const part = (name: string) => Number(text(name));
  // An iPhone's own 12-hour setting can win over the cycle that was asked for.
  const half = text("dayPeriod");
  const hour = half ? (part("hour") % 12) + (/^p/i.test(half) ? 12 : 0) : part("hour") % 24;
  const clock = Date.UTC(part("year"), part("month") - 1, part("day"), hour, part("minute"));
  return clock - new Date(ms).setUTCSeconds(0, 0);
}

/** What the zone's clocks show at this instant, as `2027-03-28T09:00`. */
export function clockAt(instant: string, timeZone: string) {
  const ms = Date.parse(instant);
  return new Date(ms + zoneOffset(ms, timeZone)).toISOString().slice(0, 16);
}

const DAY = 86_400_000;

/**
 * The instant at which the zone's clocks show this. A time that they show twice is its first
 * coming, and one that they skip moves on with them.
 */
export function instantAt(clock: string, timeZone: string) {
  const asUtc = Date.parse(`${clock}Z`);
  const before = zoneOffset(asUtc - DAY, timeZone);
  const after = zoneOffset(asUtc + DAY, timeZone);
  const offset = [before, after].find((each) => zoneOffset(asUtc - each, timeZone) === each);
  return new Date(asUtc - (offset ?? before)).toISOString();
}

/** The instant at which clocks in `to` show what clocks in `from` show at this one. */
export const keepClockTime = (instant: string, from: string, to: string) =>
  instantAt(clockAt(instant, from), to);
