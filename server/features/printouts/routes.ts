import { stringify } from "csv-stringify/sync";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { TextFile } from "../../../core/contracts/standings";
import { toFileName } from "../../fileName";
import { type Read, read } from "../access/calls";
import { findAccess } from "../access/rights";
import { noSuchPart } from "../access/subjects";
import { findRound, withMatches } from "../rounds/queries";
import { findLatestRound, readStandings } from "../standings/queries";
import { toPage } from "./page";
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

async function makePrintoutFile(call: PrintoutCall): Promise<TextFile> {
  const {
    context,
    tournament,
    query: { kind, format },
  } = call;
  const printout =
    kind === "standings"
      ? standingsTable(await readStandings(context, tournament))
      : pairings[kind](await loadRound(call));
  const name = [tournament.name, printout.title].map(toFileName).filter(Boolean).join("-");
  return {
    fileName: `${name}.${format}`,
    content: format === "csv" ? toCsv(printout) : toPage(tournament.name, printout),
  };
}

export const printoutRoutes = [read(api.getPrintout, makePrintoutFile)];
