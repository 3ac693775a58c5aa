const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Notifications are local, yet expo-notifications asks for push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** The background task is a processing task, yet expo-task-manager also asks for fetch. */
const withoutFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    const { UIBackgroundModes = [] } = mod.modResults;
    mod.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

/** Listed first in app.json, so that it runs after the libraries' plugins. */
module.exports = (config) => withoutPush(withoutFetchMode(config));
