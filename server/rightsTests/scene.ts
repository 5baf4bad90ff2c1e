import type { TestContext } from "node:test";
import { api } from "../../core/contracts/api";
import type { ArmyList } from "../../core/contracts/lists";
import type { StaffRole } from "../../core/contracts/staff";
import type { TournamentChange } from "../../core/contracts/tournaments";
import type { Client } from "../testing/client";
import { Person } from "../testing/client";
import { byId, tournamentBody } from "../testing/events";
import { listBody } from "../testing/lists";
import { finishRound, generateNextRound, publishSeating } from "../testing/rounds";
import { readRows, replaceRows } from "../testing/rows";
import type { TestServer } from "../testing/testServer";
import { useServer } from "../testing/useServer";
import type { Access, Role } from "./roles";
import { emptyTablesOf, withNewIds } from "./rows";

/** An event's life, in order. */
export const stages = [
  "none",
  "draft",
  "published",
  "joined",
  "paired",
  "playing",
  "between",
] as const;
export type Stage = (typeof stages)[number];

/** Words that occur nowhere else, so that a leak can be searched for. */
export const marks = {
  eventName: "Quillon Cup",
  unit: "Veiled Reaver",
  detachment: "Hidden Host",
  disposition: "Priority Assets",
  wantedList: "Eleventh Hour",
  lateReason: "A model broke",
  listText: "Tricks for turn one",
  coupon: "HUSH50",
  reviewNote: "Check the warlord",
  staffNote: "Yellow card for slow play",
};

export const secretList = listBody({
  units: [{ name: marks.unit, count: 5, points: 100 }],
  detachments: [marks.detachment],
  disposition: marks.disposition,
  rawText: marks.listText,
});

const names = [
  "outsider",
  "invitee",
  "otherPlayer",
  "fourth",
  "opponent",
  "player",
  "formerJudge",
  "judge",
  "organizer",
  "owner",
] as const;
type Cast = Record<(typeof names)[number], Person>;

/** One event and a person for each role. An id is empty until a stage or a test makes its subject. */
export class Scene {
  stage: Stage = "none";
  tournament = { id: "" };
  registrationId = "";
  list = { id: "" } as ArmyList;
  submissionId = "";
  couponId = "";
  noteId = "";
  roundId = "";
  matchId = "";
  /** The ids of the round that is a draft now, and of its matches. */
  draftIds: string[] = [];

  constructor(
    readonly server: TestServer,
    readonly access: Access,
    readonly cast: Cast,
  ) {}

  /** Whoever runs the event for the shared test helpers. */
  get organizer() {
    return this.cast.owner;
  }

  as(role: Role): Client {
    return role === "visitor" ? this.server.visitor : this.cast[role];
  }

  has(stage: Stage) {
    return stages.indexOf(this.stage) >= stages.indexOf(stage);
  }

  async advanceTo(stage: Stage) {
    for (const next of stages.slice(stages.indexOf(this.stage) + 1, stages.indexOf(stage) + 1)) {
      await steps[next](this);
      this.stage = next;
    }
    await this.settled();
    return this;
  }

  edit(body: TournamentChange) {
    return this.organizer.call(api.editTournament, { ...byId(this.tournament.id), body });
  }

  /** Waits for what the server does after answering, such as mail. */
  settled() {
    return this.server.settle();
  }
}

async function pairNextRound(scene: Scene) {
  const { id, matches } = await generateNextRound(scene);
  scene.draftIds = [id, ...matches.map((match) => match.id)];
  return id;
}

const steps: Record<Stage, (scene: Scene) => Promise<unknown>> = {
  async none() {},

  async draft(scene) {
    const body = tournamentBody({ name: marks.eventName, access: scene.access });
    scene.tournament = await scene.organizer.call(api.createTournament, { body });
    const appoint = (name: keyof Cast, role: StaffRole) =>
      scene.organizer.call(api.addStaff, {
        ...byId(scene.tournament.id),
        body: { email: scene.cast[name].email, role },
      });
    await appoint("organizer", "organizer");
    await appoint("judge", "judge");
    await scene.organizer.call(api.removeStaff, byId((await appoint("formerJudge", "judge")).id));
  },

  async published(scene) {
    const { organizer } = scene;
    const { invitee, otherPlayer, fourth, opponent, player } = scene.cast;
    const event = byId(scene.tournament.id);
    const addresses = [invitee, otherPlayer, fourth, opponent, player]
      .map(({ email }) => email)
      .join("\n");
    const coupon = { code: marks.coupon, percentOff: 50, maxUses: 5 };
    await organizer.call(api.publishTournament, event);
    await organizer.call(api.invite, { ...event, body: { addresses } });
    scene.couponId = (await organizer.call(api.createCoupon, { ...event, body: coupon })).id;
  },

  async joined(scene) {
    const { player, opponent, otherPlayer, fourth } = scene.cast;
    const event = byId(scene.tournament.id);
    for (const other of [opponent, otherPlayer, fourth]) await other.call(api.join, event);
    scene.registrationId = (await player.call(api.join, event)).id;
    scene.list = await player.call(api.createList, { body: secretList });
    const submission = { ...byId(scene.registrationId), body: { listId: scene.list.id } };
    scene.submissionId = (await player.call(api.submitList, submission)).submissionId ?? "";
    const note = { ...byId(scene.registrationId), body: { text: marks.staffNote } };
    scene.noteId = (await scene.cast.judge.call(api.addPlayerNote, note)).id;
  },

  async paired(scene) {
    scene.roundId = await pairNextRound(scene);
    scene.matchId = scene.draftIds[1] ?? "";
  },

  async playing(scene) {
    const { matches } = await publishSeating(scene, [["player", "opponent"]]);
    scene.matchId = matches.find(({ nameA }) => nameA === "player")?.id ?? "";
    scene.draftIds = [];
  },

  async between(scene) {
    await finishRound(scene, await scene.organizer.call(api.getRound, byId(scene.roundId)));
    await pairNextRound(scene);
  },
};

async function signUpCast(server: TestServer) {
  const cast: Partial<Cast> = {};
  for (const displayName of names) {
    const email = `the.${displayName.toLowerCase()}@example.com`;
    cast[displayName] = await server.openAccount(email, { displayName });
  }
  return cast as Cast;
}

/** The scene as it stands now, to be set again in place of whatever came after it. */
async function keep({ server, access, cast, ...subjects }: Scene, tables: string[]) {
  const sessions = Object.values(cast).map(({ session }) => session);
  const rows = await readRows(server.context.db, tables);

  return async () => {
    const tokens = sessions.map(({ token }) => token);
    const copy = withNewIds({ rows, sessions, subjects }, tokens);
    await replaceRows(server.context.db, copy.rows);
    const people = copy.sessions.map((session) => [
      session.user.displayName,
      new Person(server.url, session),
    ]);
    return Object.assign(new Scene(server, access, Object.fromEntries(people)), copy.subjects);
  };
}

/**
 * Gives a function that sets a scene on one server, in place of the scene before it. Each stage is
 * played through the API once, and copied from then on.
 */
export async function useScenes(test: TestContext, access: Access) {
  const server = await useServer(test);
  const tables = await emptyTablesOf(server.context.db);
  const kept = new Map<Stage, () => Promise<Scene>>();

  async function setScene(stage: Stage): Promise<Scene> {
    await server.settle();
    const setAgain = kept.get(stage);
    if (setAgain) return setAgain();
    const earlier = stages[stages.indexOf(stage) - 1];
    const scene = earlier
      ? await setScene(earlier)
      : new Scene(server, access, await signUpCast(server));
    kept.set(stage, await keep(await scene.advanceTo(stage), tables));
    return scene;
  }
  return setScene;
}
