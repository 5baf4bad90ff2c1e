import { Refusal } from "../../core/contracts/errors";
import type { Topic } from "../../core/contracts/live";
import type { Context } from "../context";
import { findAccess } from "../features/access/rights";
import { authenticate, signInRequired } from "../features/accounts/sessions";

export interface Admission {
  userId?: string;
  tournamentId?: string;
  /** The tournament's latest broadcast at this moment. */
  sequence?: number;
}

/** A follower needs the same right as a reader of the same thing over HTTP. */
export async function admit(
  context: Context,
  topic: Topic,
  token: string | null | undefined,
): Promise<Admission> {
  const user = token ? await authenticate(context, token) : null;
  if (topic.account) {
    if (!user) throw signInRequired();
    return { userId: user.id };
  }
  const id = topic.roundId ?? topic.tournamentId;
  if (!id) throw new Refusal("invalid", "Name a roundId, a tournamentId or the account.");
  const kind = topic.roundId ? "rounds" : "tournaments";
  const { tournament } = await findAccess(context.db, { kind, id }, user, ["viewer"]);
  return { userId: user?.id, tournamentId: tournament.id, sequence: tournament.sequence };
}
