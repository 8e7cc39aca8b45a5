import withIosBackupExclusion from '@/plugins/withIosBackupExclusion';
import { createNativeProject } from '@/test/support/nativeProject';

const APP_DELEGATE_PATH = 'ios/HelloWorld/AppDelegate.swift';

let project;

beforeEach(() => {
  project = createNativeProject();
});

afterEach(() => project.removeDirectory());

test('excludes the document directory from backup at launch, before React Native starts', async () => {
  await project.applyPlugin(withIosBackupExclusion);

  expect(project.readFile(APP_DELEGATE_PATH)).toMatch(
    /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});

test('inserts the code once when prebuild runs twice', async () => {
  await project.applyPlugin(withIosBackupExclusion);
  await project.applyPlugin(withIosBackupExclusion);

  expect(project.readFile(APP_DELEGATE_PATH).match(/isExcludedFromBackup/g)).toHaveLength(1);
});

test('fails the prebuild when the app delegate has no insertion point', async () => {
  project.writeFile(APP_DELEGATE_PATH, 'class AppDelegate: ExpoAppDelegate {}');

  await expect(project.applyPlugin(withIosBackupExclusion)).rejects.toThrow('Failed to match');
});
