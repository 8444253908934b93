const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications claims Apple's push service, which the app does not use. Listed before it, this runs after. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
