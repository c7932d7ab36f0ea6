import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { pascalCase } from 'es-toolkit';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import plist from 'plist';

import { linkedPackages } from './linked-packages';

// The native projects are edited by hand, so these tests keep them in step with the code.

const read = (file: string) => readFileSync(file, 'utf8');
const captured = (text: string, pattern: RegExp) =>
  [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort();

const JAPANESE = /[ぁ-んァ-ン]/;
const FONTS = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);
const { version } = JSON.parse(read('package.json'));

const deviceCode = readdirSync('src/device', { recursive: true })
  .filter(name => /\.tsx?$/.test(name))
  .map(name => read(`src/device/${name}`))
  .join('\n');

const PERMISSION_HANDLERS = captured(
  /setup_permissions\(\[([^\]]*)/.exec(read('ios/Podfile'))[1],
  /'(\w+)'/g,
);

const PERMISSION_APIS = {
  AppleMusic: /MPMediaLibrary/,
  BluetoothAlways: /CB(Central|Peripheral)Manager/,
  CalendarsFullAccess: /EKEventStore/,
  Camera: /AVCaptureDevice|SourceTypeCamera/,
  Contacts: /CNContactStore/,
  FaceID: /LAContext/,
  LocationAlwaysAndWhenInUse: /requestAlwaysAuthorization/,
  LocationWhenInUse: /requestWhenInUseAuthorization/,
  Microphone: /requestRecordPermission|AVMediaTypeAudio|AVAudioRecorder/,
  Motion: /CM(Motion(Activity)?Manager|Pedometer)/,
  PhotoLibrary: /PHPhotoLibrary/,
  PhotoLibraryAdd: /PHAsset(Change|Creation)Request|WriteToSavedPhotosAlbum/,
  SpeechRecognition: /SFSpeechRecognizer/,
  UserTracking: /ATTrackingManager/,
};

function podSource(name: string): string {
  const folders =
    name === 'react-native-permissions'
      ? PERMISSION_HANDLERS.map(handler => `ios/${handler}`)
      : ['ios', 'apple'];
  return folders
    .map(folder => `node_modules/${name}/${folder}`)
    .filter(folder => existsSync(folder))
    .flatMap(folder =>
      readdirSync(folder, { recursive: true })
        .filter(file => /\.(mm?|swift)$/.test(file))
        .map(file => read(`${folder}/${file}`)),
    )
    .join('\n');
}

test('the app reports the version of package.json', () => {
  expect(deviceCode).toMatch(`APP_VERSION = '${version}'`);
});

describe('iOS', () => {
  const APP = 'ios/ArenaLogbook';
  const info = plist.parse(read(`${APP}/Info.plist`));
  const project = IOSConfig.XcodeUtils.getPbxproj('.');
  const textsIn = (language: string) =>
    Object.fromEntries(
      Array.from(
        read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`).matchAll(
          /^"(\w+)" = "([^"]+)";$/gm,
        ),
        ([, key, text]) => [key, text],
      ),
    );

  test('compiles a handler for exactly the permissions that the code requests', () => {
    expect(captured(deviceCode, /\bIOS\.([A-Z_]+)/g).map(pascalCase)).toEqual(
      PERMISSION_HANDLERS,
    );
  });

  // App Store Connect refuses a binary that contains one of these APIs without its text, called or not.
  test('has a purpose text, in both languages, for exactly the permission APIs in the linked pods', async () => {
    const pods = [...(await linkedPackages('ios'))].map(podSource).join('\n');
    const keys = Object.entries(PERMISSION_APIS)
      .filter(([, api]) => api.test(pods))
      .map(([name]) => `NS${name}UsageDescription`);
    expect(
      Object.keys(info)
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(keys.sort());
    for (const key of [...keys, 'CFBundleDisplayName']) {
      expect(textsIn('en')[key]).toBe(info[key]);
      expect(textsIn('ja')[key]).toMatch(JAPANESE);
    }
  });

  test("leaves the window to Expo's scene delegate, as iOS 27 requires", () => {
    const expoDelegate = read(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    );
    const [className] = captured(expoDelegate, /@objc\((\w+)\)/g);
    const [protocol] = captured(expoDelegate, /appDelegate as\? (\w+)/g);
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: className },
        ],
      },
    });
    const appDelegate = read(`${APP}/AppDelegate.swift`);
    expect(appDelegate).toMatch(`AppDelegate: ExpoAppDelegate, ${protocol} {`);
    expect(appDelegate).toMatch('var window: UIWindow?');
    expect(appDelegate).toMatch('reactNativeFactory = factory');
    expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('backs up settings along with records and photos, and refuses plain HTTP', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(deviceCode).not.toMatch('NSURLIsExcludedFromBackupKey');
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('ships every font, both languages and the privacy manifest, from files that exist', () => {
    expect([...info.UIAppFonts].sort()).toEqual(FONTS);
    const target = project.getFirstTarget().uuid;
    const resources = project
      .pbxResourcesBuildPhaseObj(target)
      .files.map(file => file.comment.split(' ')[0]);
    expect(resources).toEqual(
      expect.arrayContaining([
        ...FONTS,
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ]),
    );
    expect(project.getFirstProject().firstProject.knownRegions).toContain('ja');

    const missing = Object.values(project.pbxFileReferenceSection())
      .filter(file => file.sourceTree === '"<group>"')
      .map(file => file.path.replaceAll('"', ''))
      .filter(
        file =>
          !existsSync(
            path.join(
              file.includes('.lproj') ? `${APP}/Supporting` : 'ios',
              file,
            ),
          ),
      );
    expect(missing).toEqual([]);
    expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyTracking: false,
    });
  });

  test('has the version of package.json', () => {
    expect(
      captured(
        read(`${APP}.xcodeproj/project.pbxproj`),
        /MARKETING_VERSION = (.+);/g,
      ),
    ).toEqual([version]);
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const manifestIn = async (folder: string) =>
    (
      await AndroidConfig.Manifest.readAndroidManifestAsync(
        `${folder}/AndroidManifest.xml`,
      )
    ).manifest;
  const permissionsOf = (manifest, node?: 'remove') =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('declares exactly the permissions that the code requests', async () => {
    const GRANTED_AT_INSTALL = ['INTERNET', 'VIBRATE'];
    const requested = captured(deviceCode, /\bANDROID\.([A-Z_]+)/g);
    const manifest = await manifestIn(MAIN);
    expect(permissionsOf(manifest)).toEqual(
      [...requested, ...GRANTED_AT_INSTALL].sort(),
    );
    expect(permissionsOf(manifest, 'remove')).toEqual(['ACCESS_FINE_LOCATION']);
  });

  test("registers the app's own native module, with the method that the code calls", () => {
    const KOTLIN = `${MAIN}/java/app/arenalogbook`;
    const [, name, method] = /NativeModules\.(\w+)\.(\w+)/.exec(deviceCode);
    const source = read(`${KOTLIN}/${name}.kt`);
    expect(source).toMatch(`MODULE_NAME = "${name}"`);
    expect(source).toMatch(new RegExp(`@ReactMethod\\s+fun ${method}\\(`));
    expect(read(`${KOTLIN}/MainApplication.kt`)).toMatch(
      `add(${name}Package())`,
    );
  });

  test('lays text out as React Native measures it, which Android 15 would not', async () => {
    const { Resources, Styles } = AndroidConfig;
    const styles = await Resources.readResourcesXMLAsync({
      path: `${MAIN}/res/values/styles.xml`,
    });
    expect(
      Styles.getStylesGroupAsObject(styles, { name: 'AppTheme' }),
    ).toMatchObject({
      'android:useBoundsForWidth': 'false',
      'android:useLocalePreferredLineHeightForMinimum': 'false',
    });
  });

  test('without discovery, keeps no permission to read photos', async () => {
    const media = permissionsOf(await manifestIn(MAIN)).filter(name =>
      name.includes('MEDIA'),
    );
    expect(
      permissionsOf(
        await manifestIn('android/app/src/withoutDiscovery'),
        'remove',
      ),
    ).toEqual(media);
  });

  test('keeps data out of the cloud, refuses plain HTTP and has a Japanese name', async () => {
    expect((await manifestIn(MAIN)).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    });
    const [cloud, transfer] = read(
      `${MAIN}/res/xml/data_extraction_rules.xml`,
    ).split('<device-transfer>');
    expect(captured(transfer, /<include domain="(\w+)"/g)).toEqual([
      'database',
      'file',
    ]);
    expect(captured(cloud, /<exclude domain="(\w+)"/g)).toEqual(
      expect.arrayContaining(['database', 'file']),
    );
    expect(read(`${MAIN}/res/values-ja/strings.xml`)).toMatch(JAPANESE);
  });

  test('has the version of package.json, and never signs a release with the debug key', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle).toMatch(`versionName "${version}"`);
    expect(gradle).not.toMatch('signingConfigs.debug');
  });
});
