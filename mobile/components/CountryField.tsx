import type { ComponentProps } from "react";
import { compareNames } from "../../core/compareNames";
import { countries, countryName } from "../../core/countries";
import { SearchSelectField } from "./SearchSelectField";

/** Names that people search for, and that ISO 3166-1 leaves out. */
const otherNames: Record<string, string> = {
  GB: "England Scotland Wales Northern Ireland",
  NL: "Holland",
};

const options = countries
  .map(({ code, names }) => ({
    value: code,
    label: countryName(code),
    keywords: [code, ...names, otherNames[code]].join(" "),
  }))
  .sort((a, b) => compareNames(a.label, b.label));

/** Its value is a two-letter country code. */
export function CountryField(props: Omit<ComponentProps<typeof SearchSelectField>, "options">) {
  return <SearchSelectField {...props} options={options} />;
}
