import type { Context } from "../../context";

export async function removeExpiredSecrets({ db, clock }: Context) {
  const now = clock.now().toISOString();
  await db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("allowances").where("resetsAt", "<=", now).execute();
}
