import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const { application } = readXml(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
).manifest;
const buildScript = readText('android/app/build.gradle');
const [releaseBuildType] = buildScript
  .slice(buildScript.indexOf('buildTypes {'))
  .match(/release \{[^}]*\}/);

test('the application id is app.pachi.soroban', () => {
  expect(buildScript).toContain('applicationId "app.pachi.soroban"');
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the label equals the display name in app.json', () => {
  expect(readText(`${MAIN_DIRECTORY}/res/values/strings.xml`)).toContain(
    `<string name="app_name">${displayName}</string>`,
  );
});

test('MainActivity starts the registered component', () => {
  expect(
    readText(`${MAIN_DIRECTORY}/java/app/pachi/soroban/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${name}"`);
});

test('the orientation is not locked', () => {
  expect(application.activity).not.toHaveProperty('android:screenOrientation');
});

test('backup is disabled', () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  section => {
    const rules = readXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    )['data-extraction-rules'];
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

    expect(rules[section]).toEqual({
      exclude: domains.map(domain => ({ domain, path: '.' })),
    });
  },
);

test('the release build type uses only the release signing config', () => {
  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test.each(['minifyEnabled', 'shrinkResources'])(
  'the release build type sets %s',
  option => {
    expect(releaseBuildType).toContain(`${option} true`);
  },
);

test.each([
  'edgeToEdgeEnabled',
  'disableAudioapiFFmpeg',
  'disableAudioapiStaticExternalLibs',
])('gradle.properties sets %s', property => {
  expect(readText('android/gradle.properties')).toContain(`${property}=true`);
});

test.each(['keystore.properties', '*.jks', '*.keystore'])(
  'Git ignores %s',
  pattern => {
    expect(readText('.gitignore').split(/\r?\n/)).toContain(pattern);
  },
);
