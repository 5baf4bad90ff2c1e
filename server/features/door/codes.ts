import { randomBytes, timingSafeEqual } from "node:crypto";
import type { CodeLink } from "../../../core/contracts/door";
import { screenPaths } from "../../../core/screenPaths";
import { signText } from "../../../core/serverProof";
import type { Db } from "../../db/database";

// A code is its subject's id and a signature. So staff can show or print it again at any time,
// and no table holds one.

interface Subject {
  kind: "pass" | "door";
  /** Of the registration or the tournament. */
  id: string;
  /** A new one ends the earlier code. */
  salt: string;
}

const SIGNATURE_LENGTH = 32;

export const newSalt = () => randomBytes(16).toString("hex");

/** Whoever types or pastes a code may add spaces, or change its case. */
const tidied = (code: string) => code.replace(/[\s-]/g, "").toLowerCase();

/** Unchecked: it only tells where to look for the salt. */
export const subjectIdOf = (code: string) =>
  tidied(code).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

export async function loadCodes(db: Db) {
  const { secret } = await db.selectFrom("installation").select("secret").executeTakeFirstOrThrow();
  const codeOf = ({ kind, id, salt }: Subject) =>
    tidied(id) + signText(secret, `${kind} ${id} ${salt}`).slice(0, SIGNATURE_LENGTH);
  return {
    /** Browsers keep what follows `#` to themselves, so no server, proxy or link preview sees it. */
    linkTo(publicUrl: string, subject: Subject): CodeLink {
      const code = codeOf(subject);
      return { code, url: `${publicUrl}${screenPaths[subject.kind]}#${code}` };
    },
    fits(code: string, subject: Subject) {
      const [given, right] = [Buffer.from(tidied(code)), Buffer.from(codeOf(subject))];
      return given.length === right.length && timingSafeEqual(given, right);
    },
    /**
     * A call that is repeated under its key arrives at the same token, and finds its sign-in open.
     * So a lost reply locks nobody out, and the code still serves no second device.
     */
    tokenFor: (code: string, repeatKey = newSalt()) =>
      signText(secret, JSON.stringify(["guest", tidied(code), repeatKey])),
  };
}
