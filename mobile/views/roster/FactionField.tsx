import type { ComponentProps } from "react";
import { compareNames } from "../../../core/compareNames";
import { FACTIONS } from "../../../core/lists/facts";
import { SearchSelectField } from "../../components";
import { t } from "../../i18n";

const factions = FACTIONS.map(({ name, otherNames }) => ({
  value: name,
  label: name,
  keywords: otherNames.join(" "),
})).sort((a, b) => compareNames(a.label, b.label));

/** For a player who names a faction without a list. */
export function FactionField(
  props: Omit<ComponentProps<typeof SearchSelectField>, "label" | "options">,
) {
  return (
    <SearchSelectField
      allowTyped
      label={t("roster.walkIn.faction")}
      options={factions}
      {...props}
    />
  );
}
