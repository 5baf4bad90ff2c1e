import { isDeepStrictEqual } from "node:util";
import { Refusal } from "../../core/contracts/errors";

type Fields = Record<string, unknown>;

/** Refuses to replace a value that is neither the one that the caller saw nor the one they want. */
export function assertSeen(was: Fields | undefined, held: object, wanted: object) {
  for (const [field, value] of Object.entries(wanted)) {
    if (!was || !Object.hasOwn(was, field)) continue;
    const current = (held as Fields)[field];
    if (isDeepStrictEqual(current, was[field]) || isDeepStrictEqual(current, value)) continue;
    const message = "This was changed elsewhere in the meantime. Check it, then try again.";
    throw new Refusal("stale", message, field);
  }
}
