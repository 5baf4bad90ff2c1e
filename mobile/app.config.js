// The development variant has its own name and identifier, so it installs beside the release.
const development = process.env.APP_VARIANT === "development";
const identifier = development ? "app.tournamentmanager.dev" : "app.tournamentmanager";

module.exports = {
  name: development ? "Tournaments Dev" : "Tournaments",
  slug: "tournament-manager",
  version: require("./package.json").version,
  scheme: development ? "tournaments-dev" : "tournaments",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Connects to the organizer's laptop at the venue.",
    },
  },
  android: {
    package: identifier,
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#4457d6",
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png", lang: "en" },
  plugins: [
    "expo-router",
    // The app speaks English only, and its terrain map must not be mirrored.
    ["expo-localization", { supportsRTL: false }],
    "@react-native-community/datetimepicker",
    "./plugins/withoutPush",
    ["expo-notifications", { color: "#6b84f5" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: "#fafafa",
        dark: { backgroundColor: "#18181b" },
      },
    ],
    [
      "expo-build-properties",
      {
        // Built with Xcode 27, an app that has no scenes dies at launch.
        ios: { enableSceneSupport: true },
        // A laptop at a venue serves plain http.
        android: { usesCleartextTraffic: true },
      },
    ],
  ],
};
