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
  // Looking up a global is slow in Jest's sandbox, and React looks up these for each element.
  sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
  testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$": `${lucide}/icons/$1.js`,
    // The source, which Metro takes. The router's test library loads it in any case.
    "^react-native-reanimated$": require.resolve("react-native-reanimated/src/index.ts"),
  },
  transform: { "\\.[jt]sx?$": ["<rootDir>/testing/transform.js", { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
});

module.exports = {
  projects: [project("ios"), project("android")],
  // Failures and the counts. With --reporters=default, Jest lists every file.
  reporters: [["summary", { summaryThreshold: 0 }]],
  // Generous, since the checks share the machine. A passing test never waits it out.
  testTimeout: 120_000,
};
