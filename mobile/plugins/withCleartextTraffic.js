const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** A laptop at a venue serves plain http, which Android refuses by default. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$["android:usesCleartextTraffic"] = "true";
    return android;
  });
