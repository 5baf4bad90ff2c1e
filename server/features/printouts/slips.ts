import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { SIDES, type Side, seatOf } from "../../../core/matches/sides";
import { toDocument, toText } from "./page";

// Five fit a sheet of A4 or Letter, and each cut runs straight across it.
const STYLE = `
section { box-sizing: border-box; min-height: 49mm; padding: 4mm 0; border-bottom: 0.5pt dashed #000; break-inside: avoid }
header { display: flex; gap: 6mm; align-items: baseline; margin-bottom: 2mm }
h2 { margin: 0; font-size: 16pt; white-space: nowrap }
header span { white-space: nowrap }
header small { flex: 1; overflow: hidden; text-align: right; text-overflow: ellipsis; white-space: nowrap }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th { padding: 0 2mm; font-size: 8pt; font-weight: 400; text-align: left }
td { height: 12mm; padding: 0 2mm; border: 0.5pt solid #000 }
b { display: block; font-size: 12pt }`;

function toRow(match: Match, side: Side) {
  const { name, faction } = seatOf(match, side);
  const mission = side === "a" ? match.missionA : match.missionB;
  const facts = [faction, mission && `Mission: ${mission}`].filter(Boolean).join(" · ");
  return `<tr><td><b>${toText(name)}</b>${toText(facts)}</td><td></td><td></td></tr>`;
}

export const slipsTitle = ({ number, state }: Round) =>
  `Round ${number} ${state === "draft" ? "draft " : ""}result slips`;

/** A slip to cut out for each table, with room for the scores and two signatures. */
export function toSlips(eventName: string, round: Round) {
  const when = [
    `Round ${round.number}`,
    round.layout && `Layout ${round.layout}`,
    round.state === "draft" && "Draft",
  ];
  const toSlip = (match: Match) => `<section>
<header><h2>Table ${match.table}</h2><span>${when.filter(Boolean).join(" · ")}</span><small>${toText(eventName)}</small></header>
<table>
<tr><th>Player</th><th style="width: 13%">VP</th><th style="width: 27%">Signature</th></tr>
${SIDES.map((side) => toRow(match, side)).join("\n")}
</table>
</section>`;
  const slips = round.matches.filter(({ playerBId }) => playerBId).map(toSlip);
  return toDocument(`${eventName}: ${slipsTitle(round)}`, STYLE, slips.join("\n"));
}
