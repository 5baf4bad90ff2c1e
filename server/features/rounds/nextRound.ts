import type { User } from "../../../core/contracts/accounts";
import type { Context } from "../../context";
import { createRound, generateRound } from "./generate";
import { getPreview } from "./preview";

/** Three steps in one call, because every round trip counts on a hall's Wi-Fi. */
export async function pairNextRound(
  context: Context,
  user: User,
  tournamentId: string,
  replaces?: number,
) {
  const { id } = await createRound(context, user, tournamentId);
  const { matches: _matches, ...round } = await generateRound(context, user, id, replaces);
  return { round, preview: await getPreview(context.db, user, id) };
}
