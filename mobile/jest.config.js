const path = require("node:path");

const lucide = path.dirname(require.resolve("lucide-react-native"));

const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@noble",
  "@shopify",
  "its-fine",
  "standard-navigation",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  clearMocks: true,
  testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  moduleNameMapper: { "^lucide-react-native/icons/(.*)$": `${lucide}/icons/$1.js` },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
});

// Generous, since the checks share the machine. A passing test never waits it out.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
