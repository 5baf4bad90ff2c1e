import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";
import { en } from "./en";

type Phrase = string | { one: string; other: string };

type Paths<Table> = {
  [Key in keyof Table & string]: Table[Key] extends Phrase ? Key : `${Key}.${Paths<Table[Key]>}`;
}[keyof Table & string];

export type TextKey = Paths<typeof en>;

type Params = Record<string, string | number>;

const i18n = new I18n(
  {},
  { locale: getLocales()[0]?.languageTag ?? "en", defaultLocale: "en", enableFallback: true },
);

// Given to the constructor, the table would be copied phrase by phrase at each start.
i18n.translations = { en };

// The library's own rule for English comes with those of 200 other languages.
i18n.pluralization.register("default", (_i18n, count) => [count === 1 ? "one" : "other"]);

// The library fills placeholders one after another, so it would expand a name such as "%{count}".
i18n.interpolate = (_i18n, phrase, { params }) =>
  phrase.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(params[name] ?? placeholder));

/** The phrase for `key`, with each `%{name}` filled in. `count` picks among plural forms. */
export function t(key: TextKey, params: Params = {}): string {
  return i18n.t(key, { params, ...(typeof params.count === "number" && { count: params.count }) });
}
