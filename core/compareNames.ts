/** Alphabetical order. Hermes would build a new collator for every call of `localeCompare`. */
export const compareNames = new Intl.Collator("en").compare;
