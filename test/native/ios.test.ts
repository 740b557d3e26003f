import { displayName, name } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { listFiles, readBytes, readPlist, readText } from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Pachi/Info.plist');
const privacyManifest = readPlist('ios/Pachi/PrivacyInfo.xcprivacy');
const xcodeProject = readText('ios/Pachi.xcodeproj/project.pbxproj');

function listApiReasons(manifest) {
  return manifest.NSPrivacyAccessedAPITypes.flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', '"app.pachi.soroban"'],
  ['MARKETING_VERSION', version],
])('%s is %s in Debug and Release', (setting, expectedValue) => {
  const matches = xcodeProject.matchAll(new RegExp(`${setting} = (.*);`, 'g'));

  expect(Array.from(matches, match => match[1])).toEqual([
    expectedValue,
    expectedValue,
  ]);
});

test('the display name equals the one in app.json', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(displayName);
});

test('SceneDelegate starts the registered component', () => {
  expect(readText('ios/Pachi/SceneDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('%s has portrait and both landscapes', key => {
  expect(infoPlist[key]).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('stored data is excluded from backup', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test("the privacy manifest has the API reasons of every dependency's manifest", () => {
  const dependencyReasons = Object.keys(dependencies)
    .flatMap(packageName =>
      listFiles(`node_modules/${packageName}`, /\.xcprivacy$/),
    )
    .flatMap(path => listApiReasons(readPlist(path)));

  expect(new Set(listApiReasons(privacyManifest))).toEqual(
    new Set(dependencyReasons),
  );
});

test('the privacy manifest is a bundled resource', () => {
  expect(xcodeProject).toContain('PrivacyInfo.xcprivacy in Resources */,');
});

test('the app icon has no alpha channel', () => {
  const icon = readBytes(
    'ios/Pachi/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test.each(['DISABLE_AUDIOAPI_FFMPEG', 'DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'])(
  'the Podfile sets %s',
  variable => {
    expect(readText('ios/Podfile')).toContain(`ENV['${variable}'] = '1'`);
  },
);
