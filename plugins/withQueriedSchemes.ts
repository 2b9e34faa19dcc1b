import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withIosSchemes: ConfigPlugin<string[]> = (config, schemes) =>
  withInfoPlist(config, (modConfig) => {
    const declaredSchemes = modConfig.modResults.LSApplicationQueriesSchemes ?? [];
    modConfig.modResults.LSApplicationQueriesSchemes = [
      ...new Set([...declaredSchemes, ...schemes]),
    ];
    return modConfig;
  });

const withAndroidSchemes: ConfigPlugin<string[]> = (config, schemes) =>
  withAndroidManifest(config, (modConfig) => {
    const { queries } = modConfig.modResults.manifest;
    // A second prebuild starts from the manifest that the first one wrote.
    const declaredSchemes = queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? [])
      .map((data) => data.$['android:scheme']);
    const intents = schemes
      .filter((scheme) => !declaredSchemes.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));
    if (intents.length > 0) queries.push({ intent: intents });
    return modConfig;
  });

/** Declares the URL schemes for which `canOpenURL` may answer true. */
export const withQueriedSchemes: ConfigPlugin<{ ios: string[]; android: string[] }> = (
  config,
  { ios, android },
) => withAndroidSchemes(withIosSchemes(config, ios), android);
