import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo } from "react";
import { type Resolver, useForm, useFormContext } from "react-hook-form";
import { type ListInput, listInputSchema } from "../../../core/contracts/lists";
import { USUAL_POINTS_LIMIT, asStored, withUnitLines } from "../../../core/lists";
import { type DeviceList, saveList } from "../../models/lists";
import {
  type ListValues,
  discardUnsaved,
  findUnsaved,
  keepUnsaved,
} from "../../models/unsavedLists";
import { useDeviceWriter } from "../shared/useDeviceWriter";

const blankList: ListValues = {
  name: "",
  faction: "",
  detachments: [""],
  disposition: "",
  pointsLimit: USUAL_POINTS_LIMIT,
  units: [],
  rawText: "",
  source: "builder",
};

export const isBlankUnit = ({ name, points }: ListValues["units"][number]) =>
  name.trim() === "" && points === null;

/** The builder's fields alone, in one order, without the rows that were added and left empty. */
const filledIn = (list: ListValues): ListValues => ({
  name: list.name,
  faction: list.faction,
  detachments: list.detachments.filter((name) => name.trim() !== ""),
  disposition: list.disposition,
  pointsLimit: list.pointsLimit,
  units: list.units
    .filter((unit) => !isBlankUnit(unit))
    .map(({ name, count, points, lines }) => ({ name, count, points, ...(lines && { lines }) })),
  rawText: list.rawText,
  source: list.source,
});

const resolver = zodResolver(listInputSchema) as Resolver<ListValues, unknown, ListInput>;

/** The builder's form. Whatever differs from the saved list is kept on the device while it is typed. */
export function useListForm(listId: string, list: DeviceList | undefined) {
  const write = useDeviceWriter();
  const savedHash = list?.contentHash ?? null;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the hash stands for the content
  const saved = useMemo(() => (list ? filledIn(withUnitLines(list)) : blankList), [savedHash]);
  const form = useForm({ resolver, defaultValues: findUnsaved(listId)?.values ?? saved });

  useEffect(() => {
    const savedText = JSON.stringify(filledIn(saved));
    const stop = form.subscribe({
      formState: { values: true },
      callback() {
        const values = filledIn(form.getValues());
        const unsaved = findUnsaved(listId);
        if (JSON.stringify(values) !== savedText) {
          void write(() =>
            keepUnsaved({ listId, values, baseHash: unsaved ? unsaved.baseHash : savedHash }),
          );
        } else if (unsaved) void write(() => discardUnsaved(listId));
      },
    });
    // An untouched form follows the list, which a restore or another device may change.
    if (!findUnsaved(listId)) form.reset(saved);
    return stop;
  }, [form, listId, saved, savedHash, write]);

  /** Resolves to the saved list, or to nothing if a field is at fault. */
  async function save() {
    form.reset(filledIn(form.getValues()), { keepDefaultValues: true });
    let input: ListInput | undefined;
    await form.handleSubmit((valid) => void (input = valid))();
    if (!input) return undefined;
    const unsaved = findUnsaved(listId);
    const version = await saveList(
      listId,
      asStored({ ...input, rawText: input.rawText ?? "" }),
      unsaved ? unsaved.baseHash : savedHash,
    );
    await discardUnsaved(listId);
    return version;
  }

  return { form, save, discard: () => form.reset(saved) };
}

export const useListFields = () => useFormContext<ListValues, unknown, ListInput>();
