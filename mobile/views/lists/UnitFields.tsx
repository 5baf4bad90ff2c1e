import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { listLimits } from "../../../core/contracts/lists";
import { Button, Group, Section, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { UnitEditor } from "./UnitEditor";
import { isBlankUnit, useListFields } from "./useListForm";

export function UnitFields() {
  const announce = useAnnounce();
  const { control, getValues } = useListFields();
  const { fields, append, insert, remove } = useFieldArray({ control, name: "units" });
  const [openIndex, setOpenIndex] = useState<number>();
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
    if (isBlankUnit(unit)) return;
    announce({
      message: t("lists.builder.unitRemoved", { unit: unit.name }),
      action: {
        title: t("lists.alert.undo"),
        onPress: () => insert(index, unit, { shouldFocus: false }),
      },
    });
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
