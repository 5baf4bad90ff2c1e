import type { Match } from "../contracts/matches";
import { listInWords } from "./wording";

const TABLES_NAMED = 12;

/** Names the tables that keep a round open, or returns null if it can close. */
export function whatBlocksClosing(matches: readonly Pick<Match, "state" | "table">[]) {
  const tables = matches.filter(({ state }) => state !== "confirmed").map(({ table }) => table);
  if (tables.length === 0) return null;
  const numbers = listInWords(tables, TABLES_NAMED);
  const subject = tables.length === 1 ? `Table ${numbers} has` : `Tables ${numbers} have`;
  return `${subject} no confirmed result yet.`;
}
