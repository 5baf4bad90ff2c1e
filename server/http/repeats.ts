import { createHash } from "node:crypto";
import type { Endpoint } from "../../core/contracts/endpoint";
import { Refusal } from "../../core/contracts/errors";
import type { Context } from "../context";
import type { Db, Row } from "../db/database";
import { prepared } from "../db/prepared";
import { invalidInput } from "./errors";

/** A repeat follows its original closely, so an account's latest keys are enough. */
const KEYS_PER_ACCOUNT = 100;

interface KeyedWrite {
  endpoint: Endpoint;
  userId: string;
  key: string;
  request: unknown;
}

const rowOf = ({ userId, key }: KeyedWrite) => ({ userId, key });

const hashOf = ({ endpoint, request }: KeyedWrite) =>
  createHash("sha256")
    .update(JSON.stringify([endpoint.method, endpoint.path, request]))
    .digest("base64url");

/** Null for a result that isn't the call's reply, such as that of a first step of several. */
function replyText({ reply }: Endpoint, result: unknown) {
  const parsed = reply ? reply.safeParse(result) : { success: true, data: null };
  return parsed.success ? JSON.stringify(parsed.data) : null;
}

const selectKey = prepared((db, key: ReturnType<typeof rowOf>) =>
  db
    .selectFrom("idempotencyKeys")
    .selectAll()
    .where((eb) => eb.and(key)),
);

async function earlierReply(db: Db, write: KeyedWrite) {
  const [row] = await selectKey(db, rowOf(write));
  if (!row) return undefined;
  if (row.requestHash !== hashOf(write)) {
    throw invalidInput("Idempotency-Key", "This key was used for a different call.");
  }
  if (row.reply === null) {
    throw new Refusal("conflict", "This has already been sent. Check before you try it again.");
  }
  return { reply: JSON.parse(row.reply) as unknown };
}

const deleteOldKeys = prepared((db, userId: string) => {
  const oldestKept = db
    .selectFrom("idempotencyKeys")
    .select("createdAt")
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .limit(1)
    .offset(KEYS_PER_ACCOUNT - 1);
  return db
    .deleteFrom("idempotencyKeys")
    .where("userId", "=", userId)
    .where("createdAt", "<", oldestKept);
});

const insertKey = prepared((db, row: Row<"idempotencyKeys">) =>
  db.insertInto("idempotencyKeys").values(row),
);

/** Fails, and takes the transaction with it, if a twin of this call has committed first. */
async function claimKey(db: Db, write: KeyedWrite, reply: string | null, createdAt: string) {
  await deleteOldKeys(db, write.userId);
  await insertKey(db, { ...rowOf(write), requestHash: hashOf(write), reply, createdAt });
}

/**
 * Runs a write at most once for its `Idempotency-Key`, and answers a repeat as it did the first.
 * The key commits with the write's first transaction, so no crash can come between the two.
 */
export async function runOnce(
  context: Context,
  write: KeyedWrite,
  run: (context: Context) => Promise<unknown>,
) {
  const { db, clock } = context;
  if (!/^[\x20-\x7e]{1,255}$/.test(write.key)) {
    throw invalidInput("Idempotency-Key", "Use 1 to 255 printable ASCII characters.");
  }
  const earlier = await earlierReply(db, write);
  if (earlier) return earlier.reply;

  let claim: { reply: string | null } | undefined;
  async function beforeCommit(transaction: Db, result: unknown) {
    if (claim) return;
    const reply = replyText(write.endpoint, result);
    await claimKey(transaction, write, reply, clock.now().toISOString());
    claim = { reply };
  }

  try {
    const result = await run({ ...context, beforeCommit });
    const reply = claim && replyText(write.endpoint, result);
    if (reply !== claim?.reply) {
      await db
        .updateTable("idempotencyKeys")
        .set({ reply })
        .where((eb) => eb.and(rowOf(write)))
        .execute();
    }
    return result;
  } catch (error) {
    const twin = claim ? undefined : await earlierReply(db, write);
    if (twin) return twin.reply;
    // A call that a later step refused may be tried again.
    if (claim && error instanceof Refusal) {
      await db
        .deleteFrom("idempotencyKeys")
        .where((eb) => eb.and(rowOf(write)))
        .execute();
    }
    throw error;
  }
}
