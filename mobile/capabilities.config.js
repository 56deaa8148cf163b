const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** The libraries ask iOS for remote pushes and background fetch, and the app uses neither. Listed first, it runs last. */
module.exports = (config) =>
  withEntitlementsPlist(
    withInfoPlist(config, (info) => {
      info.modResults.UIBackgroundModes = info.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
      return info;
    }),
    (entitlements) => {
      delete entitlements.modResults['aps-environment'];
      return entitlements;
    },
  );
