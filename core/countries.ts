import english from "i18n-iso-countries/langs/en.json" with { type: "json" };

/** ISO 3166-1 codes with their English names, the usual one first. */
export const countries = Object.entries(english.countries).map(([code, names]) => ({
  code,
  names: [names].flat(),
}));

const namesByCode = new Map(countries.map(({ code, names }) => [code, names]));

export const countryName = (code: string) => namesByCode.get(code)?.[0] ?? code;

export const isCountryCode = (code: string) => namesByCode.has(code);
