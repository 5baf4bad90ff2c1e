/** Braille's blank is a symbol to Unicode, but shows nothing either. */
const invisible = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

/** Equal for two names that would look like one player on a pairing sheet. */
export const personKey = (name: string) =>
  name.normalize("NFKC").replace(invisible, "").toLowerCase().trim().replace(/\s+/g, " ");

/** What stands for an account that is gone. Nobody else can take it. */
export const DELETED_PLAYER = "Deleted player";

export const isVisibleName = (name: string) => /[\p{L}\p{N}\p{S}\p{P}]/u.test(personKey(name));

const lettersOf = (name: string) => personKey(name).replace(/[^\p{L}\p{N}]/gu, "");

export const isReservedName = (name: string) => lettersOf(name) === lettersOf(DELETED_PLAYER);
