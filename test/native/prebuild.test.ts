import { existsSync } from 'node:fs';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { runPrebuild } from './runPrebuild';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

let project;
let manifest;

beforeAll(async () => {
  project = runPrebuild();
  const manifestPath = project.getPath('android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
}, 300_000);

afterAll(() => project.remove());

const readPlist = (path) => plist.parse(project.readFile(path));

const listPermissions = ({ isRemoved }) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

const getTarget = (name) =>
  XcodeProject.open(project.getPath('ios/Rondel.xcodeproj/project.pbxproj')).rootObject.props.targets.find(
    (target) => target.props.name === name,
  );

const listEmbeddedProducts = (targetName) =>
  getTarget(targetName)
    .props.buildPhases.filter((phase) => phase.props.isa === 'PBXCopyFilesBuildPhase')
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));

describe('Android', () => {
  test('the manifest requests only permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false }).sort()).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('the manifest removes the storage, media, microphone and overlay permissions of libraries', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('the manifest keeps DETECT_SCREEN_CAPTURE, without which expo-screen-capture throws on Android 14', () => {
    expect(listPermissions({ isRemoved: true })).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  test('system backups are off', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('a device transfer excludes the files directory, which holds the database', () => {
    const rules = project.readFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(rules.split('<device-transfer>')[1]).toContain('<exclude domain="file" path="." />');
    expect(rules).not.toContain('<include');
  });

  test('SQLite is built with SQLCipher', () => {
    expect(project.readFile('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });

  test('both widgets are registered and accept no intent from other apps', () => {
    const receivers = manifest.application[0].receiver.filter(({ $ }) =>
      $['android:name'].startsWith('.widget.'),
    );

    expect(receivers.map(({ $ }) => [$['android:name'], $['android:exported']])).toEqual([
      ['.widget.RondelSmall', 'false'],
      ['.widget.RondelMedium', 'false'],
    ]);
  });

  test('the Gradle project includes the Wear module', () => {
    expect(project.readFile('android/settings.gradle')).toContain("include ':wear'");
    expect(existsSync(project.getPath('android/wear/src/main/java/app/rondel/wear/MainActivity.kt'))).toBe(
      true,
    );
  });
});

describe('iOS', () => {
  test('the entitlements are the App Group, time-sensitive notifications and iCloud only', () => {
    const keys = Object.keys(readPlist('ios/Rondel/Rondel.entitlements'));

    expect(keys.filter((key) => !/icloud|ubiquity/.test(key)).sort()).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      APP_GROUPS_KEY,
    ]);
  });

  test('Info.plist asks only for the camera, photos and Face ID', () => {
    const keys = Object.keys(readPlist('ios/Rondel/Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['UIBackgroundModes', 'NSSupportsLiveActivities', 'UIFileSharingEnabled'])(
    'Info.plist does not declare %s',
    (key) => {
      expect(readPlist('ios/Rondel/Info.plist')).not.toHaveProperty(key);
    },
  );

  test('SQLite is built with SQLCipher', () => {
    const properties = JSON.parse(project.readFile('ios/Podfile.properties.json'));

    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('the app embeds the widget extension and the watch app', () => {
    expect(listEmbeddedProducts('Rondel').sort()).toEqual(['ExpoWidgetsTarget.appex', 'RondelWatch.app']);
  });

  test('the watch app embeds the complication', () => {
    expect(listEmbeddedProducts('RondelWatch')).toEqual(['RondelComplication.appex']);
  });

  test.each(['Rondel', 'ExpoWidgetsTarget', 'RondelWatch', 'RondelComplication'])(
    '%s is entitled to the App Group that the Swift code opens',
    (targetName) => {
      const entitlementsPath = getTarget(targetName).getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS');
      const identifier = readPlist('ios/Rondel/Info.plist').ExpoWidgetsAppGroupIdentifier;

      expect(readPlist(`ios/${entitlementsPath}`)[APP_GROUPS_KEY]).toEqual([identifier]);
      expect(project.readFile('targets/_shared/WatchState.swift')).toContain(`"${identifier}"`);
    },
  );
});
