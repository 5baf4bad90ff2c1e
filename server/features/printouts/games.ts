import type { Match } from "../../../core/contracts/matches";
import type { Player } from "../../../core/contracts/registrations";
import { SIDES, type Side, seatOf, vpOf } from "../../../core/matches/sides";
import { type RankingRules, battlePointsOf, outcomeOf, wasPlayed } from "../../../core/standings";
import { type Cell, type Printout, tableOf } from "./tables";

function resultOf(match: Match, side: Side) {
  if (match.playerBId === null) return "Bye";
  const outcome = outcomeOf(match, side);
  if (match.forfeit) return outcome === "win" ? "Win by forfeit" : "Forfeit";
  return { win: "Win", draw: "Draw", loss: "Loss" }[outcome];
}

/** Every game of the published rounds, as ranking sites take them. Only played games have VP. */
export function gamesTable(matches: Match[], roster: Player[], rules: RankingRules): Printout {
  const players = new Map(roster.map((player) => [player.playerId, player]));
  const countsBattlePoints = rules.ranking.includes("battlePoints");
  const titles = [
    ...["Player", "Faction", "Detachments", "Disposition", "Result", "VP"],
    ...(countsBattlePoints ? ["Battle points"] : []),
  ];

  function cellsOf(match: Match, side: Side): Cell[] {
    const { playerId, name, faction } = seatOf(match, side);
    if (playerId === null) return titles.map(() => null);
    const { detachments = [], disposition = null } = players.get(playerId) ?? {};
    const isFinal = match.state === "confirmed";
    return [
      ...[name, faction, detachments.join(" + ") || null, disposition],
      isFinal ? resultOf(match, side) : null,
      isFinal && wasPlayed(match) ? vpOf(match, side) : null,
      isFinal ? battlePointsOf(match, side, rules.battleScale) : null,
    ].slice(0, titles.length);
  }

  return {
    title: "Games",
    columns: [
      "Round",
      "Table",
      ...["A", "B"].flatMap((side) => titles.map((title) => `${title} ${side}`)),
    ],
    rows: matches.map((match) => [
      match.roundNumber,
      tableOf(match),
      ...SIDES.flatMap((side) => cellsOf(match, side)),
    ]),
  };
}
