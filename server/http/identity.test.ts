import assert from "node:assert/strict";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { SESSION_HINT_LENGTH, hashOfToken, signClaim } from "../../core/serverProof";
import { backUp } from "../db/backUp";
import { sqliteFileIn } from "../db/files";
import { replaceData, withBackup } from "../db/restore";
import type { TestServer } from "../testing/testServer";
import { useFolder } from "../testing/useProcess";
import { useServer } from "../testing/useServer";

const nonce = "5".repeat(32);

async function ask(server: TestServer, more: object = {}, address = server.url) {
  const reply = await server.visitor.call(api.proveIdentity, {
    query: { nonce, address, ...more },
  });
  return {
    ...reply,
    signedWith: (secret: string) => signClaim(secret, { nonce, address, ...reply }),
  };
}

test("a server proves itself with a device's key or token, and no other server can", async (t) => {
  const [ours, other] = [await useServer(t), await useServer(t)];
  const tokenHash = hashOfToken((await ours.signUp()).token ?? "");
  await other.signUp();
  const { newKey } = await ask(ours);
  const hints = { keyId: newKey.id, sessionHint: tokenHash.slice(0, SESSION_HINT_LENGTH) };

  const proof = await ask(ours, hints);
  assert.equal(proof.keyProof, proof.signedWith(newKey.secret));
  assert.equal(proof.sessionProof, proof.signedWith(tokenHash));
  // Else anyone who has seen a device's question could fetch its key.
  assert.notEqual(proof.newKey.secret, newKey.secret);

  const pretence = await ask(other, hints);
  assert.notEqual(pretence.keyProof, pretence.signedWith(newKey.secret));
  assert.equal(pretence.sessionProof, null);
});

test("a server owns only the addresses that lead straight to it", async (t) => {
  const server = await useServer(t);
  const { port } = new URL(server.url);
  const own = [server.url, "http://localhost:1"];
  const foreign = [
    "http://127.0.0.1:1",
    `http://192.0.2.9:${port}`,
    `https://127.0.0.1:${port}`,
    "",
    "no address",
  ];
  for (const address of [...own, ...foreign]) {
    assert.equal((await ask(server, {}, address)).ownAddress, own.includes(address), address);
  }
});

test("a backup carries the identity, and its data has a new epoch however it is put in place", async (t) => {
  const location = { kind: "sqlite", folder: useFolder(t) } as const;
  const first = await useServer(t, { location });
  const { newKey, epoch } = await ask(first);
  const file = join(useFolder(t), "backup.sqlite");
  await backUp(first.context.db, file);
  assert.equal((await ask(await useServer(t, { location }))).epoch, epoch);

  const restored = await useServer(t);
  await withBackup(file, (backup) => replaceData(restored.context, backup));
  const folder = useFolder(t);
  copyFileSync(file, sqliteFileIn(folder));
  const copiedByHand = await useServer(t, { location: { kind: "sqlite", folder } });
  for (const spare of [restored, copiedByHand]) {
    const proof = await ask(spare, { keyId: newKey.id });
    assert.equal(proof.keyProof, proof.signedWith(newKey.secret));
    assert.notEqual(proof.epoch, epoch);
  }
});
