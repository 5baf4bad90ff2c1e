import { stringify } from "csv-stringify/sync";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Match } from "../../../core/contracts/matches";
import type { TextFile } from "../../../core/contracts/standings";
import { toFileName } from "../../fileName";
import { type Read, read } from "../access/calls";
import { findAccess } from "../access/rights";
import { noSuchPart } from "../access/subjects";
import { loadRoundMatches } from "../matches/queries";
import { loadEntrants } from "../registrations/queries";
import { findRound, loadRounds, withMatches } from "../rounds/queries";
import { findLatestRound, readStandings } from "../standings/queries";
import { gamesTable } from "./games";
import { toPage } from "./page";
import { slipsTitle, toSlips } from "./slips";
import { type Printout, pairingsByName, pairingsByTable, standingsTable } from "./tables";

const pairings = { pairingsByName, pairingsByTable };

/** Excel needs the byte order mark to read accents. No name can start a formula. */
const toCsv = ({ columns, rows }: Printout) =>
  stringify([columns, ...rows], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: "windows",
  });

type PrintoutCall = Read<typeof api.getPrintout>;

async function loadRound({ db, user, tournament, query }: PrintoutCall) {
  const id = query.roundId ?? (await findLatestRound(db, tournament.id))?.id;
  if (!id) throw new Refusal("conflict", "No round has been published yet.");
  const access = await findAccess(db, { kind: "rounds", id }, user, ["viewer"]);
  if (access.tournament.id !== tournament.id) throw noSuchPart("rounds");
  return withMatches(db, await findRound(db, id));
}

async function loadGames({ db, tournament }: PrintoutCall) {
  const matches: Match[] = [];
  for (const { id, state } of await loadRounds(db, tournament.id)) {
    if (state !== "draft") matches.push(...(await loadRoundMatches(db, id)));
  }
  return gamesTable(matches, await loadEntrants(db, tournament.id), tournament);
}

async function makePrintoutFile(call: PrintoutCall): Promise<TextFile> {
  const {
    context,
    tournament,
    query: { kind, format },
  } = call;
  const toFile = (title: string, content: string) => ({
    fileName: `${[tournament.name, title].map(toFileName).filter(Boolean).join("-")}.${format}`,
    content,
  });
  const ofTable = (printout: Printout) =>
    toFile(printout.title, format === "csv" ? toCsv(printout) : toPage(tournament.name, printout));

  if (kind === "standings")
    return ofTable(standingsTable(await readStandings(context, tournament)));
  if (kind === "games") return ofTable(await loadGames(call));
  const round = await loadRound(call);
  if (kind !== "slips") return ofTable(pairings[kind](round));
  if (format === "csv") throw new Refusal("invalid", "Slips are for printing.", "format");
  return toFile(slipsTitle(round), toSlips(tournament.name, round));
}

export const printoutRoutes = [read(api.getPrintout, makePrintoutFile)];
