import { randomBytes } from "node:crypto";
import os from "node:os";
import { api } from "../../core/contracts/api";
import { signClaim, signText } from "../../core/serverProof";
import type { Db } from "../db/database";
import { handle } from "./route";

const HASH_LENGTH = 64;

/** The address that the server gives out, or the same port on another of this machine's. */
function isOwn(address: string, publicUrl: string) {
  if (address === publicUrl) return true;
  if (!URL.canParse(address) || !URL.canParse(publicUrl)) return false;
  const [dialled, own] = [new URL(address), new URL(publicUrl)];
  // No other machine answers to this name, whatever PUBLIC_URL says.
  if (dialled.hostname === "localhost") return true;
  if (dialled.protocol !== own.protocol || dialled.port !== own.port) return false;
  const interfaces = Object.values(os.networkInterfaces()).flatMap((each) => each ?? []);
  const names = [own.hostname, ...interfaces.map((each) => each.address)];
  return names.includes(dialled.hostname.replace(/^\[(.*)\]$/, "$1"));
}

async function tokenHashStarting(db: Db, hint: string) {
  const found = await db
    .selectFrom("sessions")
    .select("tokenHash")
    .where("tokenHash", ">=", hint.padEnd(HASH_LENGTH, "0"))
    .where("tokenHash", "<=", hint.padEnd(HASH_LENGTH, "f"))
    .limit(1)
    .executeTakeFirst();
  return found?.tokenHash;
}

/**
 * Each device has a key of its own, so none can pose as the server to another. The server stores
 * none of them: it derives each from its one secret, which every backup holds.
 */
export const identityRoute = handle(api.proveIdentity, async ({ context, query }) => {
  const { nonce, address, keyId, sessionHint } = query;
  const { secret, epoch } = await context.db
    .selectFrom("installation")
    .select(["secret", "epoch"])
    .executeTakeFirstOrThrow();
  const keyOf = (id: string) => ({ id, secret: signText(secret, `device key ${id}`) });
  const tokenHash = sessionHint && (await tokenHashStarting(context.db, sessionHint));
  const claim = { nonce, address, epoch, ownAddress: isOwn(address, context.publicUrl()) };
  return {
    epoch,
    ownAddress: claim.ownAddress,
    demo: context.demo,
    keyProof: keyId ? signClaim(keyOf(keyId).secret, claim) : null,
    sessionProof: tokenHash ? signClaim(tokenHash, claim) : null,
    newKey: keyOf(randomBytes(16).toString("hex")),
  };
});
