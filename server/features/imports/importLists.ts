import { Refusal } from "../../../core/contracts/errors";
import type { ImportChoices, ImportedList } from "../../../core/contracts/imports";
import { type ArmyList, listInputSchema } from "../../../core/contracts/lists";
import { canonicalFaction, hashList } from "../../../core/lists";
import type { Context } from "../../context";
import type { ExternalList } from "../../gateways/listImport";
import { type Work, transact } from "../../work";
import { lockAccount } from "../accounts/users";
import { findOwnList } from "../lists/queries";
import { createList, updateList } from "../lists/save";
import { askSource, findAccount } from "./connection";

function readExternalList({ id, faction, rawText = "", ...rest }: ExternalList) {
  const parsed = listInputSchema.safeParse({
    ...rest,
    faction,
    rawText,
    source: "import",
    externalId: id,
  });
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new Refusal("invalid", `It can't be read. ${issue?.path.join(".")}: ${issue?.message}`);
  }
  const input = parsed.data;
  return { ...input, faction: canonicalFaction(input.faction), rawText: input.rawText ?? "" };
}

async function markImported({ db }: Work, list: ArmyList, externalId: string) {
  const importedHash = list.contentHash;
  await db
    .insertInto("importedLists")
    .values({ listId: list.id, ownerId: list.ownerId, externalId, importedHash })
    .onConflict((conflict) => conflict.column("listId").doUpdateSet({ importedHash }))
    .execute();
  return list;
}

async function importList(
  work: Work,
  ownerId: string,
  external: ExternalList,
  { unsent, replace }: ImportChoices,
): Promise<Pick<ImportedList, "outcome" | "list">> {
  const input = readExternalList(external);
  const taken = (list: ArmyList) => markImported(work, list, external.id);

  await lockAccount(work, ownerId);
  const earlier = await work.db
    .selectFrom("importedLists")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("externalId", "=", external.id)
    .executeTakeFirst();
  if (!earlier) {
    return { outcome: "created", list: await taken(await createList(work, ownerId, input)) };
  }

  const list = await findOwnList(work.db, ownerId, earlier.listId);
  const { id, contentHash } = list;
  if (unsent.includes(id)) return { outcome: "unsent", list };
  if (contentHash === hashList(input)) return { outcome: "unchanged", list: await taken(list) };
  const mayReplace =
    contentHash === earlier.importedHash ||
    replace.some((asked) => asked.listId === id && asked.contentHash === contentHash);
  if (!mayReplace) return { outcome: "edited", list };
  return { outcome: "updated", list: await taken(await updateList(work, ownerId, id, input)) };
}

/** Each list has a transaction of its own, so that one refusal costs none of the others. */
export async function importLists(context: Context, ownerId: string, choices: ImportChoices) {
  const { accountRef } = await findAccount(context.db, ownerId);
  const offered = await askSource(context, () => context.listImports.fetchLists(accountRef));
  const report: ImportedList[] = [];
  for (const external of offered) {
    const subject = { externalId: external.id, name: external.name };
    try {
      const result = await transact(context, (work) =>
        importList(work, ownerId, external, choices),
      );
      report.push({ ...subject, ...result, reason: null });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      report.push({ ...subject, outcome: "refused", reason: error.message, list: null });
    }
  }
  return report;
}
