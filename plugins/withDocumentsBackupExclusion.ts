import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_STATEMENTS = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding the documents directory from backup failed: %@", error.localizedDescription)
    }`;

/** Throws when `appDelegateSource` does not have the launch method of Expo's template. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: SWIFT_STATEMENTS,
    tag: 'gilmok-backup-exclusion',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    comment: '//',
  }).contents;
}

/** Keeps covers and posters out of iCloud backups; expo-file-system has no API for the flag. */
export const withDocumentsBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
