import assert from "node:assert/strict";
import {
  type Audience,
  type Role,
  fieldAndOrganizer,
  onlookers,
  only,
  organizer,
  ownerAndOrganizer,
  roles,
} from "./roles";
import { type Scene, marks } from "./scene";

type Secret = [text: string, knownTo: Audience];

async function secretsOf(scene: Scene): Promise<Secret[]> {
  const invitations = await scene.server.context.db.selectFrom("invitations").selectAll().execute();
  const listReaders = scene.has("playing") ? fieldAndOrganizer : ownerAndOrganizer;
  const ofPeople = Object.entries(scene.cast).flatMap(([name, { email, session }]): Secret[] => {
    const self = roles.filter((role) => role === name);
    const typedByOrganizer = invitations.some((invitation) => invitation.email === email);
    return [
      [email, typedByOrganizer ? only(...self, "organizer") : only(...self)],
      [session.token, only()],
    ];
  });
  return [
    ...ofPeople,
    ...invitations.map(({ token }): Secret => [token, only()]),
    ...scene.draftIds.map((id): Secret => [id, organizer]),
    [marks.eventName, scene.has("published") ? onlookers : organizer],
    [marks.unit, listReaders],
    [marks.listText, listReaders],
    [marks.reviewNote, ownerAndOrganizer],
    [marks.coupon, ownerAndOrganizer],
  ];
}

/** Gives a check that a reply or message holds nothing that its reader may not know just now. */
export async function leakCheck(scene: Scene) {
  const secrets = await secretsOf(scene);
  return (reader: Role, text: string) => {
    const leaked = secrets
      .filter(
        ([secret, knownTo]) => text.includes(secret) && !knownTo[scene.access].includes(reader),
      )
      .map(([secret]) => secret);
    assert.deepEqual(leaked, [], `${reader} learns ${leaked.join(", ")} from ${text}`);
  };
}
