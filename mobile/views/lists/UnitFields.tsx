import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { listLimits } from "../../../core/contracts/lists";
import { Button, Group, Notice, Section, Text } from "../../components";
import { t } from "../../i18n";
import type { ListValues } from "../../models/unsavedLists";
import { UnitEditor } from "./UnitEditor";
import { isBlankUnit, useListFields } from "./useListForm";

export function UnitFields() {
  const { control, getValues } = useListFields();
  const { fields, append, insert, remove } = useFieldArray({ control, name: "units" });
  const [openIndex, setOpenIndex] = useState<number>();
  const [removed, setRemoved] = useState<{ index: number; unit: ListValues["units"][number] }>();
  const hasRoom = fields.length < listLimits.units;
  const unitAt = (index: number) => ({ ...getValues(`units.${index}`) });

  function add() {
    const last = fields.length - 1;
    if (last >= 0 && isBlankUnit(unitAt(last))) return setOpenIndex(last);
    append({ name: "", count: 1, points: null }, { shouldFocus: false });
    setOpenIndex(fields.length);
  }

  function duplicate(index: number) {
    insert(index + 1, unitAt(index), { shouldFocus: false });
    setOpenIndex(undefined);
  }

  function removeWithUndo(index: number) {
    const unit = unitAt(index);
    remove(index);
    setOpenIndex(undefined);
    setRemoved(isBlankUnit(unit) ? undefined : { index, unit });
  }

  function undo() {
    if (removed)
      insert(Math.min(removed.index, fields.length), removed.unit, { shouldFocus: false });
    setRemoved(undefined);
  }

  return (
    <Section title={t("lists.field.units")} trailing={<Text quiet>{fields.length}</Text>}>
      {fields.length > 0 && (
        <Group>
          {fields.map(({ id }, index) => (
            <UnitEditor
              key={id}
              index={index}
              open={index === openIndex}
              onOpenChange={(open) => setOpenIndex(open ? index : undefined)}
              onDuplicate={hasRoom ? () => duplicate(index) : undefined}
              onRemove={() => removeWithUndo(index)}
              onNext={index === fields.length - 1 && hasRoom ? add : () => setOpenIndex(undefined)}
            />
          ))}
        </Group>
      )}
      {removed && (
        <Notice
          tone="neutral"
          message={t("lists.builder.unitRemoved", { unit: removed.unit.name })}
          actions={[{ title: t("lists.alert.undo"), onPress: undo }]}
        />
      )}
      <Button
        variant="tinted"
        icon={Plus}
        title={t("lists.builder.addUnit")}
        disabled={!hasRoom}
        onPress={add}
      />
    </Section>
  );
}
