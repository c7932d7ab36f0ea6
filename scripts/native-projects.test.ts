import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import plist from 'plist';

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

  const NEEDS = {
    LOCATION_WHEN_IN_USE: {
      handler: 'LocationWhenInUse',
      texts: ['NSLocationWhenInUseUsageDescription'],
    },
    PHOTO_LIBRARY: {
      handler: 'PhotoLibrary',
      texts: [
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    },
  };

  test('declares exactly the permissions that the code requests, in both languages', () => {
    const requested = captured(deviceCode, /\bIOS\.([A-Z_]+)/g);
    expect(requested).toEqual(Object.keys(NEEDS));
    const handlers = /setup_permissions\(\[([^\]]*)/.exec(
      read('ios/Podfile'),
    )[1];
    expect(captured(handlers, /'(\w+)'/g)).toEqual(
      requested.map(name => NEEDS[name].handler),
    );

    const keys = requested.flatMap(name => NEEDS[name].texts);
    expect(
      Object.keys(info)
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(keys);
    for (const key of [...keys, 'CFBundleDisplayName']) {
      expect(textsIn('en')[key]).toBe(info[key]);
      expect(textsIn('ja')[key]).toMatch(JAPANESE);
    }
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
