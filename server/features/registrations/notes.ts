import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { MAX_NOTES_PER_PLAYER } from "../../../core/contracts/playerNotes";
import { assertOnRoster } from "../../../core/registrations/transitions";
import type { Db } from "../../db/database";
import { record } from "../../happenings";
import type { CallerChange, Write } from "../access/calls";
import { assertNotOwnCase } from "../access/rights";
import { noSuchPart } from "../access/subjects";
import { findRegistration, theRegistration } from "./queries";

export const loadNotes = (db: Db, registrationId: string) =>
  db
    .selectFrom("playerNotes")
    .innerJoin("users", "users.id", "authorId")
    .selectAll("playerNotes")
    .select("displayName as authorName")
    .where("registrationId", "=", registrationId)
    .orderBy("playerNotes.createdAt")
    .orderBy("playerNotes.id")
    .execute();

export async function addNote(change: Write<typeof api.addPlayerNote>) {
  const { work, user, body } = change;
  const registration = await theRegistration(change);
  assertOnRoster(registration);
  if ((await loadNotes(work.db, registration.id)).length >= MAX_NOTES_PER_PLAYER) {
    throw new Refusal(
      "conflict",
      `A player can have ${MAX_NOTES_PER_PLAYER} notes. Erase one first.`,
    );
  }
  const note = {
    id: randomUUID(),
    registrationId: registration.id,
    authorId: user.id,
    text: body.text,
    createdAt: work.now,
  };
  await work.db.insertInto("playerNotes").values(note).execute();
  record(change, { type: "note", registration }, "noteAdded");
  return { ...note, authorName: user.displayName };
}

export async function removeNote(change: CallerChange) {
  const {
    work: { db },
    params,
  } = change;
  const { registrationId } = await db
    .deleteFrom("playerNotes")
    .where("id", "=", params.id)
    .returning("registrationId")
    .executeTakeFirstOrThrow(() => noSuchPart("notes"));
  const registration = await findRegistration(db, registrationId);
  assertNotOwnCase(change, registration.userId);
  record(change, { type: "note", registration }, "noteRemoved");
}

export async function eraseNotesOn(db: Db, userId: string) {
  const seats = db.selectFrom("registrations").select("id").where("userId", "=", userId);
  await db.deleteFrom("playerNotes").where("registrationId", "in", seats).execute();
}
