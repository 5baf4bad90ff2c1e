import { buildApp } from "../app";
import type { Context } from "../context";
import type { Store } from "../db/store";
import { describeAccount, removeAccount, removeTournament } from "../features/moderation/remove";
import { terminalMailer } from "../gateways/mail";
import { OperatorError } from "../operatorError";
import { readAddress } from "./accounts";
import { existingLocation } from "./data";
import { withStore } from "./openConfigured";
import type { Settings } from "./settings";

export interface RemoveFlags {
  yes?: boolean;
}

/** A spammer chose these names, and a terminal obeys the control characters in what it prints. */
const quoted = (name: string) => `“${name.replace(/\p{C}/gu, "")}”`;

/** This app never listens, so mail and refunds wait as jobs for the server. */
async function carryOut(
  store: Store,
  { yes }: RemoveFlags,
  remove: (context: Context) => Promise<void>,
) {
  if (!yes) throw new OperatorError("Nothing was removed. Add --yes to remove this for good.");
  const { app, context } = await buildApp({
    store,
    mailer: terminalMailer,
    publicUrl: () => "",
    logger: { level: "error" },
  });
  await remove(context).finally(() => app.close());
  console.log("Removed.");
}

export function removeAccountCommand(settings: Settings, address: string, flags: RemoveFlags) {
  const email = readAddress(address);
  return withStore(existingLocation(settings), async (store) => {
    const { user, tournaments } = await describeAccount(store.db, email);
    console.log(`The account of ${quoted(user.displayName)}, ${email}`);
    for (const { name, state } of tournaments)
      console.log(`  and its event ${quoted(name)} (${state})`);
    await carryOut(store, flags, (context) => removeAccount(context, email));
  });
}

export function removeEventCommand(settings: Settings, link: string, flags: RemoveFlags) {
  const id = /\/events\/([\w-]+)/.exec(link)?.[1] ?? link.trim();
  return withStore(existingLocation(settings), async (store) => {
    const { name, state, email } = await store.db
      .selectFrom("tournaments")
      .innerJoin("users", "users.id", "tournaments.organizerId")
      .select(["tournaments.name", "tournaments.state", "users.email"])
      .where("tournaments.id", "=", id)
      .executeTakeFirstOrThrow(() => new OperatorError(`No event has the id ${id}.`));
    console.log(
      `The event ${quoted(name)} (${state}), organized by ${email ?? "a deleted account"}`,
    );
    await carryOut(store, flags, (context) => removeTournament(context, id));
  });
}
