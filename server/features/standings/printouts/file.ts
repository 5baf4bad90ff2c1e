import { stringify } from "csv-stringify/sync";
import type { User } from "../../../../core/contracts/accounts";
import type { api } from "../../../../core/contracts/api";
import type { ParsedRequestOf } from "../../../../core/contracts/endpoint";
import { Refusal } from "../../../../core/contracts/errors";
import type { TextFile } from "../../../../core/contracts/standings";
import type { Context } from "../../../context";
import type { Db } from "../../../db/database";
import { findVisibleRound, withMatches } from "../../rounds/queries";
import { findVisibleTournament, noSuchPart } from "../../tournaments/access";
import { findLatestRound, readStandings } from "../queries";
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

/** Letters and digits alone, and short enough for any file system in any script. */
const toFileName = (text: string) =>
  [...(text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join("-")].slice(0, 40).join("");

async function loadRound(db: Db, user: User | null, tournamentId: string, roundId?: string) {
  const id = roundId ?? (await findLatestRound(db, tournamentId))?.id;
  if (!id) throw new Refusal("conflict", "No round has been published yet.");
  const { round } = await findVisibleRound(db, id, user);
  if (round.tournamentId !== tournamentId) throw noSuchPart("rounds");
  return withMatches(db, round);
}

export async function makePrintoutFile(
  context: Context,
  user: User | null,
  tournamentId: string,
  { kind, format, roundId }: ParsedRequestOf<typeof api.getPrintout>["query"],
): Promise<TextFile> {
  const { db } = context;
  const tournament = await findVisibleTournament(db, tournamentId, user);
  const printout =
    kind === "standings"
      ? standingsTable(await readStandings(context, tournament))
      : pairings[kind](await loadRound(db, user, tournamentId, roundId));
  const name = [tournament.name, printout.title].map(toFileName).filter(Boolean).join("-");
  return {
    fileName: `${name}.${format}`,
    content: format === "csv" ? toCsv(printout) : toPage(tournament.name, printout),
  };
}
