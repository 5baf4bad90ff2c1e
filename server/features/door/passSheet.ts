import { setImmediate as yieldToCalls } from "node:timers/promises";
import QrCode from "qrcode";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { TextFile } from "../../../core/contracts/standings";
import { toFileName } from "../../fileName";
import type { Read } from "../access/calls";
import { toDocument, toText } from "../printouts/page";
import { isActive } from "../registrations/queries";
import { inOrderOfNames } from "../registrations/roster";
import { loadCodes } from "./codes";
import { findPassDeadline } from "./guests";

// Twelve fit a sheet of A4 or Letter.
const STYLE = `
main { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)) }
section { box-sizing: border-box; min-height: 61mm; padding: 3mm; border: 0.5pt dashed #000; text-align: center; break-inside: avoid }
h2 { margin: 0; font-size: 12pt }
svg { display: block; width: 40mm; margin: 0 auto }
small { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap }`;

export async function printPasses(call: Read<typeof api.printPasses>): Promise<TextFile> {
  const { context, db, tournament } = call;
  await findPassDeadline(db, tournament, context.clock.now().toISOString());
  const waiting = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .leftJoin("passes", "passes.registrationId", "registrations.id")
    .select(["registrations.id", "displayName", "salt"])
    .where("tournamentId", "=", tournament.id)
    .where("kind", "=", "walkIn")
    .where(isActive)
    .where((eb) => eb("used", "is", null).or("used", "=", 0))
    .execute();
  if (waiting.length === 0) throw new Refusal("conflict", "No walk-in is waiting for a pass.");

  // Many calls at once would each draw every code, and fill the memory.
  const publicUrl = context.publicUrl();
  const version = JSON.stringify([tournament.version, publicUrl, waiting]);
  return context.shared.get(api.printPasses, tournament.id, { version }, () =>
    drawSheet(call, publicUrl, waiting),
  );
}

async function drawSheet(
  { db, tournament }: Read<typeof api.printPasses>,
  publicUrl: string,
  waiting: { id: string; displayName: string; salt: string | null }[],
) {
  const codes = await loadCodes(db);
  const cards = [];
  for (const { id, displayName, salt } of inOrderOfNames(waiting)) {
    const { url } = codes.linkTo(publicUrl, { kind: "pass", id, salt: salt ?? "" });
    const picture = await QrCode.toString(url, { type: "svg" });
    cards.push(
      `<section><h2>${toText(displayName)}</h2>${picture}<small>Scan once, on your phone</small><small>${toText(tournament.name)}</small></section>`,
    );
    // A full hall's codes take the best part of a second to draw.
    await yieldToCalls();
  }
  return {
    fileName: `${[toFileName(tournament.name), "passes"].filter(Boolean).join("-")}.html`,
    content: toDocument(`${tournament.name}: Passes`, STYLE, `<main>${cards.join("\n")}</main>`),
  };
}
