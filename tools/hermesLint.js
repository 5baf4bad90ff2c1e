// What browsers and Node have, and the phones' engine lacks. Neither Jest nor a browser test would
// notice a use of these.

const message = "Hermes, which runs the app on phones, doesn't have this.";

const missing = {
  Array: ["fromAsync"],
  Object: ["groupBy"],
  Map: ["groupBy"],
  Intl: [
    "DisplayNames",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
};

const ITERATOR_HELPER = "/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/";
const GIVES_ITERATOR = "/^(entries|keys|matchAll|values)$/";

export const hermesLimits = {
  files: ["core/**/*.ts", "mobile/**/*.{ts,tsx}"],
  ignores: ["**/*.test.{ts,tsx}", "**/testing/**"],
  rules: {
    "no-restricted-globals": ["error", { name: "Iterator", message }],
    "no-restricted-properties": [
      "error",
      ...Object.entries(missing).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      { property: "toSorted", message: `${message} Sort a copy.` },
      { property: "localeCompare", message: "It is slow on Hermes. Use core/compareNames." },
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector:
          `MemberExpression[property.name=${ITERATOR_HELPER}]` +
          `[object.callee.property.name=${GIVES_ITERATOR}][object.callee.object.name!="Object"]`,
        message: `${message} Spread the iterator into an array first.`,
      },
    ],
  },
};
