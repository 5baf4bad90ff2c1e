import { Refusal } from "../../../core/contracts/errors";
import type { Context } from "../../context";
import type { Db } from "../../db/database";

const lookUpAccount = (db: Db, userId: string) =>
  db.selectFrom("listAccounts").selectAll().where("userId", "=", userId).executeTakeFirst();

export async function findAccount(db: Db, userId: string) {
  const account = await lookUpAccount(db, userId);
  if (!account) throw new Refusal("conflict", "Connect a list account first.");
  return account;
}

/** Whatever went wrong at the source, the player can only try again or paste. */
export async function askSource<Answer>({ log }: Context, question: () => Promise<Answer>) {
  try {
    return await question();
  } catch (error) {
    log.warn(error, "The list source failed");
    throw new Refusal("unavailable", "The list account didn't answer. Try again, or paste a list.");
  }
}

export async function describeConnection({ db, listImports }: Context, userId: string) {
  const account = await lookUpAccount(db, userId);
  return { account: account ? { ...account, sample: listImports.sample } : null };
}

export async function connect(context: Context, userId: string) {
  if (await lookUpAccount(context.db, userId)) return;
  const account = await askSource(context, () => context.listImports.connect(userId));
  await context.db
    .insertInto("listAccounts")
    .values({ userId, ...account })
    .onConflict((conflict) => conflict.column("userId").doNothing())
    .execute();
}

export async function disconnect(db: Db, userId: string) {
  await db.deleteFrom("listAccounts").where("userId", "=", userId).execute();
  await db.deleteFrom("syncedResults").where("userId", "=", userId).execute();
}
