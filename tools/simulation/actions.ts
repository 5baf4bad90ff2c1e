import { api } from "../../core/contracts/api";
import { byId } from "../../server/testing/events";
import { submitNewList } from "../../server/testing/lists";
import { takeBack } from "../../server/testing/rounds";
import { type SimulatedEvent, drawFormat, drawRules } from "./event";
import type { RecordedGame } from "./record";

// Few of each, and one far commoner, so that the rules can't always be kept.
const FACTIONS = ["Orks", "Orks", "Orks", "Necrons", "Aeldari", "Tyranids", null];
const NATIONS = ["GB", "GB", "GB", "GB", "DE", "PL", "US"];
const CLUBS = ["Owls", "OWLS", "Owls", "Wolves", "Wolves", null];

export async function addWalkIns(event: SimulatedEvent, count: number) {
  const { organizer, tournament, record, pick } = event;
  const walkIns = Array.from({ length: count }, (_, index) => ({
    displayName: `Walk-in ${record.players.length + index}`,
    faction: pick(FACTIONS) ?? null,
    nationality: pick([...NATIONS, null]) ?? null,
    club: pick(CLUBS) ?? null,
  }));
  const { items } = await organizer.call(api.addWalkIns, {
    ...byId(tournament.id),
    body: { walkIns },
  });
  items.forEach(({ id: registrationId, userId: id }, index) =>
    record.players.push({ ...walkIns[index]!, id, registrationId, dropped: false }),
  );
  await event.did(record.rounds.length > 0 ? "late walk-in" : "walk-ins");
}

export async function addAccount(event: SimulatedEvent) {
  const { server, organizer, tournament, record, pick } = event;
  const nationality = pick(NATIONS) ?? "GB";
  const person = await server.signUp(`Player ${record.players.length}`, nationality);
  const isLate = record.rounds.length > 0;
  const { id: registrationId } = await person.call(
    isLate ? api.requestLateEntry : api.join,
    byId(tournament.id),
  );
  if (isLate) await organizer.call(api.admitLateEntry, byId(registrationId));
  const faction = pick(FACTIONS) ?? null;
  if (faction) await submitNewList(Object.assign(person, { registrationId }), { faction });
  const club = pick(CLUBS) ?? null;
  await person.call(api.setClub, { ...byId(registrationId), body: { club } });
  event.accounts.set(person.id, person);
  record.players.push({
    id: person.id,
    registrationId,
    faction,
    nationality,
    club,
    dropped: false,
  });
  await event.did(isLate ? "late entry" : "join");
}

export async function drop(event: SimulatedEvent) {
  const player = event.pick(event.active);
  if (!player) return;
  const actor = event.accounts.get(player.id) ?? event.organizer;
  await actor.call(api.dropPlayer, byId(player.registrationId));
  player.dropped = true;
  await event.did("drop");
}

async function reinstate(event: SimulatedEvent) {
  const player = event.pick(event.record.players.filter(({ dropped }) => dropped));
  if (!player) return;
  await event.organizer.call(api.reinstatePlayer, byId(player.registrationId));
  player.dropped = false;
  await event.did("reinstate");
}

async function changeRules(event: SimulatedEvent) {
  const pairingRules = (event.record.rules = drawRules(event.draw));
  await event.organizer.call(api.setPairingRules, {
    ...byId(event.tournament.id),
    body: { pairingRules },
  });
  await event.did("rule change");
}

async function changeFormat(event: SimulatedEvent) {
  const body = {
    ...drawFormat(event.draw),
    scoring: { ...event.record.scoring, byeVp: event.draw(101) },
  };
  await event.organizer.call(api.editTournament, { ...byId(event.tournament.id), body });
  Object.assign(event.record, body);
  await event.did("format change");
}

async function fixTable(event: SimulatedEvent) {
  const player = event.pick(event.active);
  if (!player) return;
  const body = { table: 1 + event.draw(6) };
  await event.organizer.call(api.fixTable, { ...byId(player.registrationId), body });
  player.fixedTable = body.table;
  await event.did("fixed table");
}

/** Scores come in steps of 20, so that draws and shared ranks are common. */
export async function settle(event: SimulatedEvent, game: RecordedGame) {
  const { organizer, accounts, draw } = event;
  const isCorrection = game.result !== undefined;
  if (event.chance(8)) {
    const forfeit = event.pick(["a", "b", "both"] as const) ?? "both";
    await organizer.call(api.forfeitMatch, { ...byId(game.id), body: { forfeit } });
    game.result = forfeit;
    return "forfeit";
  }
  const body = { vpA: 20 * draw(6), vpB: 20 * draw(6) };
  const [a, b] = [accounts.get(game.a), accounts.get(game.b ?? "")];
  if (a && !isCorrection) {
    await a.call(api.scoreMatch, { ...byId(game.id), body });
    await event.did("report");
  }
  const confirmer = a && b && !isCorrection ? b : organizer;
  await confirmer.call(api.scoreMatch, { ...byId(game.id), body });
  game.result = body;
  return isCorrection ? "correction" : "result";
}

export async function correct(event: SimulatedEvent) {
  const games = event.record.rounds.flatMap((round) => round.games);
  const game = event.pick(games.filter(({ b, result }) => b && result));
  if (game) await event.did(await settle(event, game));
}

export async function takeBackLatest(event: SimulatedEvent) {
  const latest = event.record.rounds.pop();
  if (!latest) return;
  await takeBack(event, latest);
  await event.did("take-back");
}

/** Anything that may happen at any time in a hall. */
export async function incident(event: SimulatedEvent) {
  const addOne = (each: SimulatedEvent) => addWalkIns(each, 1);
  const kinds = [
    drop,
    drop,
    reinstate,
    correct,
    correct,
    addOne,
    addAccount,
    changeRules,
    changeFormat,
    fixTable,
  ];
  await event.pick(kinds)?.(event);
}
