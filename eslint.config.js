import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import { readdirSync } from "node:fs";
import { builtinModules } from "node:module";
import { basename } from "node:path";
import typescript from "typescript-eslint";
import { hermesLimits } from "./tools/hermesLint.js";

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

/** A server feature may import only those before it, so they can't form a cycle. */
const features = [
  "accounts",
  "access",
  "notifications",
  "log",
  "terrain",
  "lists",
  "staff",
  "matches",
  "invitations",
  "imports",
  "registrations",
  "tickets",
  "submissions",
  "standings",
  "stats",
  "tournaments",
  "rounds",
  "running",
  "printouts",
  "profile",
  "door",
  "moderation",
  "consequences",
];
for (const folder of readdirSync(new URL("server/features", import.meta.url))) {
  if (!features.includes(folder) && !folder.startsWith(".")) {
    throw new Error(
      `Give server/features/${folder} its place among the features of eslint.config.js.`,
    );
  }
}
const featureLayers = features.slice(0, -1).map((feature, index) =>
  forbid(`server/features/${feature}/**`, folders("mobile"), {
    regex: `^(\\.\\./)+(features/)?(${features.slice(index + 1).join("|")})(/|$)`,
    message: `${feature} may import only the features before it. To set something off in a later one, record what happened.`,
  }),
);

const FILE_NAME = /^([a-z\d][a-zA-Z\d]*\..+|[A-Z][a-zA-Z\d]*\.(.+\.)?tsx)$/;
const oneCase = {
  create: (context) => ({
    Program(node) {
      if (FILE_NAME.test(basename(context.filename))) return;
      context.report({ node, message: "Name a file in camelCase, or a component in PascalCase." });
    },
  }),
};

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
  {
    files: ["**/*.{ts,tsx}"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": [
        "error",
        {
          allowForKnownSafeCalls: [
            { from: "package", package: "node:test", name: ["test", "describe"] },
          ],
        },
      ],
      // Handlers in props and options may be async: React and Fastify's plugins ignore the result.
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      "@typescript-eslint/return-await": ["error", "error-handling-correctness-only"],
    },
  },
  hermesLimits,
  {
    // A route's file is named by its address.
    ignores: ["mobile/app/**"],
    plugins: { names: { rules: { "one-case": oneCase } } },
    rules: { "names/one-case": "error" },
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
  featureLayers,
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
