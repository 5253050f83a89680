import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { colors, fonts } from '@/config/theme';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';

function readBytes(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath));
}

/** Omits XML comments and line comments, so a setting that is commented out does not count. */
function readSource(filePath) {
  return String(readBytes(filePath)).replace(/<!--.*?-->|^\s*\/\/[^\n]*/gms, '');
}

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const manifest = readSource(`${ANDROID_MAIN}/AndroidManifest.xml`);
const infoPlist = readSource('ios/Backplane/Info.plist');
const xcodeProject = readSource('ios/Backplane.xcodeproj/project.pbxproj');

/** Returns the value of `key`, a string or an array of strings, as an array. */
function getPlistStrings(key) {
  const [valueXml = ''] = findCaptures(
    infoPlist,
    new RegExp(`<key>${key}</key>\\s*(<string>.*?</string>|<array>.*?</array>)`, 'gs')
  );
  return findCaptures(valueXml, /<string>(.*?)<\/string>/g);
}

describe('permissions', () => {
  it('declares none in the main Android manifest', () => {
    expect(manifest).not.toContain('<uses-permission');
  });

  it('only removes INTERNET in the release manifest', () => {
    const releaseManifest = readSource('android/app/src/release/AndroidManifest.xml');
    expect(findCaptures(releaseManifest, /<uses-permission\s+(.*?)\s*\/>/gs)).toEqual([
      'android:name="android.permission.INTERNET" tools:node="remove"',
    ]);
  });

  it('declares no usage description on iOS', () => {
    expect(infoPlist).not.toContain('UsageDescription');
  });
});

describe('backup', () => {
  it('is disabled in the Android manifest', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every domain from Android %s', section => {
    const [rulesName] = findCaptures(manifest, /android:dataExtractionRules="@xml\/(\w+)"/g);
    const rules = readSource(`${ANDROID_MAIN}/res/xml/${rulesName}.xml`);
    const [sectionXml] = findCaptures(rules, new RegExp(`<${section}>(.*)</${section}>`, 'gs'));
    expect(findCaptures(sectionXml, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external'])
    );
  });

  it('excludes Application Support/<bundle id> at iOS launch', () => {
    const appDelegate = readSource('ios/Backplane/AppDelegate.swift');
    expect(appDelegate).toContain('try excludeStorageFromBackup()');
    expect(appDelegate).toMatch(
      /applicationSupportDirectory.*bundleIdentifier.*isExcludedFromBackup = true.*setResourceValues/s
    );
  });
});

describe('orientation', () => {
  it('is not locked on Android', () => {
    expect(manifest).not.toContain('screenOrientation');
  });

  it('keeps the Android activity through a rotation, a resize or a hardware keyboard', () => {
    const [configChanges] = findCaptures(manifest, /android:configChanges="(.*?)"/g);
    expect(configChanges.split('|')).toEqual(
      expect.arrayContaining([
        'orientation',
        'screenLayout',
        'screenSize',
        'smallestScreenSize',
        'keyboard',
        'navigation',
      ])
    );
  });

  it.each([
    ['iPhone', '', ['LandscapeLeft', 'LandscapeRight', 'Portrait']],
    ['iPad', '~ipad', ['LandscapeLeft', 'LandscapeRight', 'Portrait', 'PortraitUpsideDown']],
  ])('allows portrait and landscape on %s', (_device, keySuffix, expectedNames) => {
    expect(getPlistStrings(`UISupportedInterfaceOrientations${keySuffix}`).sort()).toEqual(
      expectedNames.map(name => `UIInterfaceOrientation${name}`)
    );
  });
});

describe('appearance', () => {
  it('is dark on Android', () => {
    expect(readSource(`${ANDROID_MAIN}/java/app/backplane/MainApplication.kt`)).toContain(
      'setDefaultNightMode(AppCompatDelegate.MODE_NIGHT_YES)'
    );
  });

  it('is dark on iOS', () => {
    expect(getPlistStrings('UIUserInterfaceStyle')).toEqual(['Dark']);
  });

  it('uses the theme background for the Android window', () => {
    expect(readSource(`${ANDROID_MAIN}/res/values/colors.xml`)).toContain(
      `<color name="background">${colors.background}</color>`
    );
  });

  it('uses the theme background for the iOS window', () => {
    const colorSet = readSource('ios/Backplane/Images.xcassets/Background.colorset/Contents.json');
    const { red, green, blue } = JSON.parse(colorSet).colors[0].color.components;
    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.background);
  });
});

describe.each(Object.values(fonts))('the font %s', fontFamily => {
  const fileName = `${fontFamily}.ttf`;

  it('is copied to the Android assets', () => {
    const linkedFont = readBytes(`${ANDROID_MAIN}/assets/fonts/${fileName}`);
    expect(linkedFont.equals(readBytes(`assets/fonts/${fileName}`))).toBe(true);
  });

  it('is bundled and registered on iOS', () => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    expect(getPlistStrings('UIAppFonts')).toContain(fileName);
  });
});

describe('signing', () => {
  it('has no keystore or certificate that Git would commit', () => {
    const keyFiles = execFileSync(
      'git',
      ['ls-files', '--cached', '--others', '--exclude-standard', '*.keystore', '*.jks', '*.p12'],
      { cwd: ROOT_DIRECTORY, encoding: 'utf8' }
    );
    expect(keyFiles).toBe('');
  });

  it('takes the release passwords from Gradle properties', () => {
    const buildScript = readSource('android/app/build.gradle');
    expect(findCaptures(buildScript, /(?:store|key)Password (.*)/g)).toEqual([
      'BACKPLANE_STORE_PASSWORD',
      'BACKPLANE_KEY_PASSWORD',
    ]);
  });

  it('never signs a release with the debug key', () => {
    expect(readSource('android/app/build.gradle')).not.toContain('signingConfigs.debug');
  });
});
