import { Controller } from "react-hook-form";
import { compareNames } from "../../../core/compareNames";
import { BATTLE_SIZES, DISPOSITIONS, FACTIONS } from "../../../core/lists";
import { Chip, ChipBar, Column, NumberField, SearchSelectField, TextField } from "../../components";
import { t } from "../../i18n";
import { figure } from "../armies/wording";
import { DetachmentFields } from "./DetachmentFields";
import { useListFields } from "./useListForm";

const optionsOf = (known: typeof DISPOSITIONS) =>
  known.map(({ name, otherNames }) => ({
    value: name,
    label: name,
    keywords: otherNames.join(" "),
  }));

const choices = {
  faction: optionsOf(FACTIONS).sort((a, b) => compareNames(a.label, b.label)),
  disposition: optionsOf(DISPOSITIONS),
};

function ChoiceField({ name }: { name: keyof typeof choices }) {
  const { control } = useListFields();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) => (
        <SearchSelectField
          allowTyped
          label={t(`lists.field.${name}`)}
          options={[...choices[name], ...(value ? [{ value: "", label: t("lists.notSet") }] : [])]}
          value={value || null}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    />
  );
}

export function HeaderFields() {
  const { control } = useListFields();
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField {...field} label={t("lists.field.name")} error={fieldState.error?.message} />
        )}
      />
      <ChoiceField name="faction" />
      <DetachmentFields />
      <ChoiceField name="disposition" />
      <Controller
        control={control}
        name="pointsLimit"
        render={({ field, fieldState }) => (
          <Column gap="tiny">
            <NumberField
              {...field}
              label={t("lists.field.pointsLimit")}
              error={fieldState.error?.message}
            />
            <ChipBar>
              {BATTLE_SIZES.map(({ name, points }) => (
                <Chip
                  key={name}
                  title={name}
                  label={t("lists.builder.battleSize", { name, points: figure(points) })}
                  selected={field.value === points}
                  onPress={() => field.onChange(points)}
                />
              ))}
            </ChipBar>
          </Column>
        )}
      />
    </>
  );
}
