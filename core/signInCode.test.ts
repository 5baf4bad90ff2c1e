import assert from "node:assert/strict";
import { test } from "node:test";
import { inGroups, readSignInCode, readSignInLink, signInLink } from "./signInCode";

const email = "ada2+123456@40k.example";
const long = "01234567890123456789";
const link = signInLink("http://192.168.100.200:3000", email, long);

const readings: [text: string, code: string | undefined][] = [
  ["", ""],
  ["092", "092"],
  [" 092 422\n", "092422"],
  ["092\u00a0422\u200b", "092422"],
  ["092‑422", "092422"],
  ["０９２４２２", "092422"],
  ["092422.", "092422"],
  [`Sign-in code for ${email}: 092422`, "092422"],
  [`10:42:07 Sign-in code for ${email}: 092422`, "092422"],
  ["2+123456@40k.example: 092422", "092422"],
  [`for ${email}: 111111 Sign-in code for ${email}: 092422 for b${email}: 333333`, "092422"],
  ["Your sign-in code is 092422 It works once, for 10 minutes.", "092422"],
  [link, long],
  [inGroups(long), long],
  [`Your code is 092422. Or enter ${inGroups(long)}`, long],
  [`Sign-in code for ${email}: ${long}`, long],
  [email, undefined],
  ["092422 or 111111", undefined],
];

test("a code is found in what people paste, and never pieced together from other digits", () => {
  for (const [text, code] of readings) assert.equal(readSignInCode(text, email), code, text);
});

test("a link keeps its code and its address from every server", () => {
  const { pathname, search, hash } = new URL(link);
  assert.equal(pathname + search, "/sign-in");
  assert.deepEqual(readSignInLink(hash.slice(1)), { code: long, email });
  assert.equal(readSignInLink(hash.slice(1, hash.indexOf("%") + 1)), undefined);
});
