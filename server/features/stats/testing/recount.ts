import assert from "node:assert/strict";
import { api } from "../../../../core/contracts/api";
import type { Performance } from "../../../../core/contracts/stats";
import type { Person } from "../../../testing/client";
import { byId } from "../../../testing/events";
import { readLeaderboard } from "./seasons";

// Counts the stats from the rounds that the API shows, sharing no code with the server's tallies.

interface Appearance {
  seasonId: string;
  playerId: string;
  faction: string | null;
  vp: number;
  /** Above 0 for a win, and below for a loss. */
  lead: number;
}

async function appearancesIn(reader: Person, tournamentId: string): Promise<Appearance[]> {
  const { seasonId, state, scoring } = await reader.call(api.getTournament, byId(tournamentId));
  if (state === "cancelled") return [];
  const { items } = await reader.call(api.listRounds, byId(tournamentId));
  const rounds = await Promise.all(items.map(({ id }) => reader.call(api.getRound, byId(id))));
  const unplayed = (playerId: string, won: boolean) => ({
    ...{ seasonId, playerId, faction: null },
    ...(won ? { vp: scoring.byeVp, lead: 1 } : { vp: 0, lead: -1 }),
  });
  return rounds
    .flatMap((round) => (round.state === "draft" ? [] : round.matches))
    .filter((match) => match.state === "confirmed")
    .flatMap(({ playerAId, playerBId, factionA, factionB, vpA, vpB, forfeit }) => {
      if (!playerBId) return [unplayed(playerAId, true)];
      if (forfeit) {
        return [unplayed(playerAId, forfeit === "b"), unplayed(playerBId, forfeit === "a")];
      }
      return [
        { seasonId, playerId: playerAId, faction: factionA, vp: vpA!, lead: vpA! - vpB! },
        { seasonId, playerId: playerBId, faction: factionB, vp: vpB!, lead: vpB! - vpA! },
      ];
    });
}

function performanceIn(appearances: Appearance[]): Performance {
  const games = appearances.length;
  const wins = appearances.filter(({ lead }) => lead > 0).length;
  const draws = appearances.filter(({ lead }) => lead === 0).length;
  const totalVp = appearances.reduce((sum, { vp }) => sum + vp, 0);
  return {
    ...{ games, wins, draws, losses: games - wins - draws, points: 3 * wins + draws },
    ...{ winRate: games && wins / games, averageVp: games && totalVp / games },
  };
}

/** `people` are all who have an account. Returns how many leaderboard rows were compared. */
export async function assertStatsMatchRecount(people: Person[], tournamentIds: string[]) {
  const reader = people[0]!;
  const all = (await Promise.all(tournamentIds.map((id) => appearancesIn(reader, id)))).flat();
  const { seasons } = await reader.call(api.getStats, { query: {} });
  let compared = 0;

  for (const seasonId of new Set([...seasons.map(({ id }) => id), ...all.map((a) => a.seasonId)])) {
    const season = all.filter((each) => each.seasonId === seasonId);
    const of = (person: Person) => performanceIn(season.filter((a) => a.playerId === person.id));
    const ranked = people.filter((person) => of(person).games >= 3);
    const rankOf = (person: Person) =>
      1 + ranked.filter((other) => of(other).points > of(person).points).length;

    const leaders = await readLeaderboard(reader, seasonId);
    assert.equal(leaders.length, ranked.length);
    assert.ok(leaders.every(({ rank }, index) => rank >= (leaders[index - 1]?.rank ?? 1)));
    for (const person of ranked) {
      assert.deepEqual(
        leaders.find(({ playerId }) => playerId === person.id),
        { ...of(person), playerId: person.id, displayName: person.name, rank: rankOf(person) },
      );
      compared++;
    }

    const { player, factions } = await reader.call(api.getStats, { query: { seasonId } });
    const rank = ranked.includes(reader) ? rankOf(reader) : null;
    assert.deepEqual(player, { ...of(reader), rank });
    const names = new Set(season.flatMap(({ faction }) => faction ?? []));
    const byFaction = (name: string) => performanceIn(season.filter((a) => a.faction === name));
    assert.deepEqual(
      new Map(factions.map(({ faction, ...performance }) => [faction, performance])),
      new Map([...names].map((name) => [name, byFaction(name)])),
    );
  }
  const { overall } = await reader.call(api.getCareer);
  assert.deepEqual(overall, performanceIn(all.filter(({ playerId }) => playerId === reader.id)));
  return compared;
}
