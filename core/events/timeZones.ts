export function isTimeZone(name: string) {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    // Newer engines also take offsets such as +02:00, which older phones would choke on.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}
