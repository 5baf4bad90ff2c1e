import assert from "node:assert/strict";
import {
  type Audience,
  type Role,
  fieldAndStaff,
  onlookers,
  only,
  organizers,
  owner,
  playerAndOrganizers,
  playerAndStaff,
  roles,
  staff,
} from "./roles";
import type { Scene } from "./scene";
import { marks } from "./scene";

type Secret = [text: string, knownTo: Audience];

/** Who was told the event's name on being named its judge. */
const withFormerJudge = ({ open, invite }: Audience): Audience => ({
  open: [...open, "formerJudge"],
  invite: [...invite, "formerJudge"],
});

async function secretsOf(scene: Scene): Promise<Secret[]> {
  const invitations = await scene.server.context.db.selectFrom("invitations").selectAll().execute();
  const event = await scene.server.context.db
    .selectFrom("tournaments")
    .select("listsPublishedTo")
    .where("id", "=", scene.tournament.id)
    .executeTakeFirst();
  const audience = event?.listsPublishedTo ?? (scene.has("playing") ? "players" : "nobody");
  const listReaders = { nobody: playerAndStaff, players: fieldAndStaff, everyone: onlookers }[
    audience
  ];
  const armyReaders = scene.has("playing") ? onlookers : listReaders;
  const ofPeople = Object.entries(scene.cast).flatMap(([name, { email, session }]): Secret[] => {
    const self = roles.filter((role) => role === name);
    const typedByOrganizer = invitations.some((invitation) => invitation.email === email);
    const isStaff = name === "judge" || name === "organizer";
    return [
      [
        email,
        typedByOrganizer
          ? only(...self, ...organizers.open)
          : only(...self, ...(isStaff ? owner.open : [])),
      ],
      [session.token, only(...self)],
    ];
  });
  return [
    ...ofPeople,
    ...invitations.map(({ token }): Secret => [token, only()]),
    ...scene.draftIds.map((id): Secret => [id, organizers]),
    [marks.eventName, withFormerJudge(scene.has("published") ? onlookers : staff)],
    [marks.unit, listReaders],
    [marks.listText, listReaders],
    [marks.detachment, armyReaders],
    [marks.disposition, armyReaders],
    [marks.wantedList, playerAndStaff],
    [marks.lateReason, playerAndStaff],
    [marks.reviewNote, playerAndStaff],
    [marks.coupon, playerAndOrganizers],
    [marks.staffNote, staff],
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
