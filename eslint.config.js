import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import { builtinModules } from "node:module";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "**/testing/**"];

const folders = (...names) => ({
  regex: `^(\\.\\./)+(${names.join("|")})(/|$)`,
  message:
    "Imports go one way: mobile → core ← server, and app → views → models, components → utils.",
});
const packages = (message, ...names) => ({ regex: `^(${names.join("|")})(/|$)`, message });
const wholeIconSet = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import icons one by one: the root import adds 2.3 MB.",
};
const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: tests,
  rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
});
const forbidInApp = (folder, above, ...more) =>
  forbid(`mobile/${folder}/**`, folders("server", ...above), wholeIconSet, ...more);

export default typescript.config(
  { ignores: ["**/dist/", "**/.expo/", "data/", "test-results/", "playwright-report/"] },
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["mobile/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      // Metro finds assets, and Jest its mocks, through require().
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  forbid(
    "core/**",
    folders("server", "mobile"),
    packages("core/ has no I/O and no React.", "node:.*", "react.*", "expo.*", ...builtinModules),
  ),
  forbid("server/**", folders("mobile")),
  forbidInApp("app", ["models", "utils"]),
  forbidInApp("views", ["app"]),
  forbidInApp("models", ["app", "views", "components"]),
  forbidInApp(
    "components",
    ["app", "views", "models"],
    packages("Components have no data access.", "@tanstack", "axios"),
  ),
  forbidInApp("utils", ["app", "views", "models", "components"]),
);
