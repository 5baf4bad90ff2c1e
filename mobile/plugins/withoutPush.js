const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications always asks for push, which this app doesn't use and a free Apple team can't
 * sign. Mods run in reverse, so this plugin is listed before that one.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults["aps-environment"];
    return ios;
  });
