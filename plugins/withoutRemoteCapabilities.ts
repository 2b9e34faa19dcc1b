import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { UIBackgroundModes } = modConfig.modResults;
    modConfig.modResults.UIBackgroundModes = UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** Removes what expo-notifications and expo-task-manager add on iOS and the app does not use. */
export const withoutRemoteCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));
