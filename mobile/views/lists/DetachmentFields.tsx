import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { listLimits } from "../../../core/contracts/lists";
import { Button, Column, IconButton, Row, TextField, space } from "../../components";
import { t } from "../../i18n";
import { useListFields } from "./useListForm";

export function DetachmentFields() {
  const { control } = useListFields();
  const { field, formState } = useController({ control, name: "detachments" });
  const names = field.value.length > 0 ? field.value : [""];
  const several = names.length > 1;
  return (
    <Column gap="small">
      {names.map((name, index) => (
        <Row key={index} gap="tiny" align="flex-start">
          <TextField
            label={t(several ? "lists.builder.nthDetachment" : "lists.builder.detachment", {
              number: index + 1,
            })}
            value={name}
            autoCapitalize="words"
            maxLength={listLimits.nameLength}
            error={formState.errors.detachments?.[index]?.message}
            onChange={(typed) =>
              field.onChange(names.map((old, at) => (at === index ? typed : old)))
            }
            style={styles.field}
          />
          {several && (
            <IconButton
              icon={X}
              tone="neutral"
              label={t("lists.builder.removeDetachment", { number: index + 1 })}
              onPress={() => field.onChange(names.filter((_, at) => at !== index))}
              style={styles.remove}
            />
          )}
        </Row>
      ))}
      {names.length < listLimits.detachments && names.at(-1) !== "" && (
        <Button
          compact
          variant="plain"
          icon={Plus}
          title={t("lists.builder.addDetachment")}
          onPress={() => field.onChange([...names, ""])}
          style={styles.add}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  remove: { marginTop: space.huge },
  add: { alignSelf: "flex-start", paddingHorizontal: 0, marginVertical: -space.tiny },
});
