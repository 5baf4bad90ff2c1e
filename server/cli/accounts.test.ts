import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { readSignInCode } from "../../core/signInCode";
import { runCommand } from "../testing/serverProcess";
import { useProcess, useStorage } from "../testing/useProcess";

test("the operator prints a code that signs in on the running server", async (t) => {
  const storage = await useStorage(t);
  const server = await useProcess(t, storage);
  const { id, email } = await server.signUp();
  const { output } = await runCommand(["sign-in-code", ` ${email.toUpperCase()}`], storage);
  const body = { email, code: readSignInCode(output, email) ?? "" };
  assert.equal((await server.visitor.call(api.signIn, { body })).user.id, id);
  assert.deepEqual(await runCommand(["sign-in-code", "ada"], storage), {
    status: 1,
    output: "ada is not an e-mail address.\n",
  });
});
