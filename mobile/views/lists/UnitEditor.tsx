import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { Controller, useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  IconButton,
  ListRow,
  NumberField,
  Row,
  Text,
  TextField,
  space,
  useTheme,
} from "../../components";
import { t } from "../../i18n";
import { figure } from "../armies/wording";
import { useListFields } from "./useListForm";

interface Props {
  index: number;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onDuplicate?: () => void;
  onRemove: () => void;
  /** The keyboard's action in the last field. */
  onNext: () => void;
}

function UnitInputs({
  index,
  onOpenChange,
  onNext,
}: Pick<Props, "index" | "onOpenChange" | "onNext">) {
  const { control, setFocus } = useListFields();
  const { colors } = useTheme();
  const shared = {
    inputStyle: { backgroundColor: colors.page },
    enterKeyHint: "next",
    submitBehavior: "submit",
    // A row that a fault opened must not close under the thumb that mends it.
    onFocus: () => onOpenChange(true),
  } as const;
  const numbers = [
    { key: "count", label: "unitModels", next: () => setFocus(`units.${index}.points`) },
    { key: "points", label: "unitPoints", next: onNext },
  ] as const;
  return (
    <>
      <Controller
        control={control}
        name={`units.${index}.name`}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            {...shared}
            label={t("lists.builder.unitName")}
            autoCapitalize="words"
            autoFocus={field.value === ""}
            error={fieldState.error?.message}
            onSubmitEditing={() => setFocus(`units.${index}.count`)}
          />
        )}
      />
      <Row gap="small" align="flex-start">
        {numbers.map(({ key, label, next }) => (
          <Controller
            key={key}
            control={control}
            name={`units.${index}.${key}`}
            render={({ field, fieldState }) => (
              <NumberField
                {...field}
                {...shared}
                selectTextOnFocus
                label={t(`lists.builder.${label}`)}
                error={fieldState.error?.message}
                onSubmitEditing={next}
                style={styles.half}
              />
            )}
          />
        ))}
      </Row>
    </>
  );
}

/** One unit as a row, which opens in place to show its fields. */
export function UnitEditor({ index, open, onOpenChange, onDuplicate, onRemove, onNext }: Props) {
  const { control } = useListFields();
  const values = useWatch({ control, name: `units.${index}` });
  const { errors } = useFormState({ control, name: `units.${index}` });
  const atFault = errors.units?.[index] !== undefined;
  const unit = values?.name.trim() || t("lists.builder.newUnit");
  return (
    <ListRow
      title={unit}
      tone={atFault ? "bad" : undefined}
      subtitle={t("lists.models", { count: values?.count || 0 })}
      trailing={<Text variant="figure">{figure(values?.points || 0)}</Text>}
      onPress={() => onOpenChange(!open)}
      actions={
        <Row style={styles.actions}>
          <IconButton
            icon={Copy}
            tone="neutral"
            label={t("lists.builder.duplicateUnit", { unit })}
            disabled={!onDuplicate}
            onPress={onDuplicate}
          />
          <IconButton
            icon={Trash}
            tone="neutral"
            label={t("lists.builder.removeUnit", { unit })}
            onPress={onRemove}
          />
        </Row>
      }
    >
      {(open || atFault) && (
        <>
          <UnitInputs index={index} onOpenChange={onOpenChange} onNext={onNext} />
          {!!values?.lines?.length && (
            <Text variant="caption" quiet>
              {values.lines.join("\n")}
            </Text>
          )}
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  actions: { marginLeft: -space.small, marginRight: -space.tiny },
});
