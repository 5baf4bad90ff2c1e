/** Equal for two names that would look like one player on a pairing sheet. */
export const personKey = (name: string) =>
  name.normalize("NFKC").toLowerCase().trim().replace(/\s+/g, " ");
