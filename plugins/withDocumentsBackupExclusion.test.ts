import { addBackupExclusion } from './withDocumentsBackupExclusion';

const APP_DELEGATE = `class AppDelegate: ExpoAppDelegate {
  public override func application() -> Bool {
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}`;

it('sets the backup flag before the launch method returns', () => {
  expect(addBackupExclusion(APP_DELEGATE)).toMatch(
    /-> Bool \{.*isExcludedFromBackup = true.*return super/s,
  );
});

it('changes nothing in a second prebuild', () => {
  const modifiedSource = addBackupExclusion(APP_DELEGATE);
  expect(addBackupExclusion(modifiedSource)).toBe(modifiedSource);
});

it('throws when the launch method is missing', () => {
  expect(() => addBackupExclusion('class AppDelegate {}')).toThrow('Failed to match');
});
