import { execFileSync } from 'node:child_process';
import { join, sep } from 'node:path';

import { listFiles, PROJECT_ROOT, readPlist, readXml } from './projectFiles';

/** Returns the `uses-permission` and `uses-permission-sdk-23` elements of a manifest. */
function readPermissionElements(manifestPath) {
  return Object.entries(readXml(manifestPath).manifest)
    .filter(([tagName]) => tagName.startsWith('uses-permission'))
    .flatMap(([, elements]) => elements);
}

/** Returns the permissions that the non-debug manifests under `sourceDirectory` add. */
function listReleasePermissions(sourceDirectory) {
  return listFiles(join(sourceDirectory, 'src'), /AndroidManifest\w*\.xml$/)
    .filter(path => !path.includes(`${sep}src${sep}debug${sep}`))
    .flatMap(readPermissionElements)
    .filter(element => element['tools:node'] !== 'remove')
    .map(element => element['android:name']);
}

function listAutolinkedLibraries() {
  const configJson = execFileSync(
    process.execPath,
    [require.resolve('@react-native-community/cli/build/bin.js'), 'config'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return Object.values(JSON.parse(configJson).dependencies)
    .filter(({ platforms }) => platforms.android)
    .map(({ name, platforms }) => [name, platforms.android.sourceDir]);
}

test('the Android release declares only VIBRATE', () => {
  expect(listReleasePermissions('android/app')).toEqual([
    'android.permission.VIBRATE',
  ]);
});

test.each([
  ['react-native', 'node_modules/react-native/ReactAndroid'],
  ...listAutolinkedLibraries(),
])('%s adds no Android permission', (_name, sourceDirectory) => {
  expect(listReleasePermissions(sourceDirectory)).toEqual([]);
});

test('the Android release removes INTERNET from the merged manifest', () => {
  expect(
    readPermissionElements('android/app/src/release/AndroidManifest.xml'),
  ).toContainEqual({
    'android:name': 'android.permission.INTERNET',
    'tools:node': 'remove',
  });
});

test('the Android debug build declares INTERNET, for Metro', () => {
  expect(
    readPermissionElements('android/app/src/debug/AndroidManifest.xml'),
  ).toEqual([{ 'android:name': 'android.permission.INTERNET' }]);
});

test('iOS declares no purpose string and no background mode', () => {
  const keys = Object.keys(readPlist('ios/Pachi/Info.plist'));

  expect(
    keys.filter(key => /UsageDescription$|^UIBackgroundModes$/.test(key)),
  ).toEqual([]);
});
