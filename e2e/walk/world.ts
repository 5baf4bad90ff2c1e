import { api } from "../../core/contracts/api";
import type { Score } from "../../core/contracts/matches";
import { type EventPage, screenPaths } from "../../core/screenPaths";
import { byId, eventWithPlayers } from "../../server/testing/events";
import { listBody, submitNewList } from "../../server/testing/lists";
import { publishNextRound } from "../../server/testing/rounds";
import type { TestServer } from "../../server/testing/testServer";

export type Start = "before round 1" | "in round 1";

export type World = Awaited<ReturnType<typeof stageWorld>>;
export type Scene = Awaited<ReturnType<World["look"]>>;

/** Values that occur once in a walk, so that each can be traced to the tap that entered it. */
function uniqueValues() {
  let count = 0;
  const letters = (number: number) =>
    [...String(number + 100)].map((digit) => "aeioubcdfg"[Number(digit)]).join("");
  return {
    number: () => ++count,
    /** Without digits, which a reader of scores would trip over. */
    name: (stem: string) => `${stem} ${letters(++count)}`,
    score: (): Score => ({ vpA: 11 + (++count % 89), vpB: 11 + ((count * 37) % 83) }),
  };
}

/** An event of two players with accounts and two walk-ins. */
export async function stageWorld(server: TestServer, start: Start) {
  const event = await eventWithPlayers(server, ["Ada", "Ben"]);
  const { organizer, players } = event;
  const { id } = event.tournament;
  const walkIns = [{ displayName: "Cleo" }, { displayName: "Dov" }];
  await organizer.call(api.addWalkIns, { ...byId(id), body: { walkIns } });
  await submitNewList(event.player("Ada"));
  await event.player("Ben").call(api.createList, { body: listBody({ name: "Night Shift" }) });
  if (start === "in round 1") await publishNextRound(event);

  /** What the server holds now. Steps are chosen by it, whatever the devices show. */
  async function look() {
    const { items } = await organizer.call(api.listRounds, byId(id));
    const latest = items.at(-1);
    const shown = items.findLast(({ state }) => state !== "draft");
    const entries = players.map(async (player) => {
      const { myRegistration } = await player.call(api.getTournament, byId(id));
      const { items: lists } = await player.call(api.listLists);
      return [player.id, { registration: myRegistration, lists }] as const;
    });
    return {
      tournament: await organizer.call(api.getTournament, byId(id)),
      roster: (await organizer.call(api.getRoster, byId(id))).players,
      draft: latest?.state === "draft" ? latest : undefined,
      /** The latest round that players can see. */
      round: shown && (await organizer.call(api.getRound, byId(shown.id))),
      entries: new Map(await Promise.all(entries)),
    };
  }

  return {
    id,
    organizer,
    players,
    look,
    unique: uniqueValues(),
    path: (page?: EventPage) => (page ? screenPaths.eventPage(id, page) : screenPaths.event(id)),
    log: async () =>
      (await organizer.call(api.listLog, { ...byId(id), query: { limit: 100 } })).items,
  };
}
