import withDebugInternetPermission from '@/plugins/withDebugInternetPermission';
import { createNativeProject } from '@/test/support/nativeProject';

let project;

beforeEach(() => {
  project = createNativeProject();
});

afterEach(() => project.removeDirectory());

function readManifest(sourceSet) {
  return project.readFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

test.each(['debug', 'debugOptimized'])('adds INTERNET to the %s manifest', async (sourceSet) => {
  await project.applyPlugin(withDebugInternetPermission);

  expect(readManifest(sourceSet)).toContain('<uses-permission android:name="android.permission.INTERNET"/>');
});

test('leaves the main manifest, which release builds use, unchanged', async () => {
  const originalManifest = readManifest('main');

  await project.applyPlugin(withDebugInternetPermission);

  expect(readManifest('main')).toBe(originalManifest);
});

test('adds the permission once when prebuild runs twice', async () => {
  await project.applyPlugin(withDebugInternetPermission);
  await project.applyPlugin(withDebugInternetPermission);

  expect(readManifest('debug').match(/permission\.INTERNET/g)).toHaveLength(1);
});
