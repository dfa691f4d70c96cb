import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import app from '../../app.json';
import pkg from '../../package.json';

const project = mkdtempSync(join(tmpdir(), 'gate-pass-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const manifest = (build = 'main') => read(`android/app/src/${build}/AndroidManifest.xml`);

const permissions = (xml: string) =>
  (xml.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
    name: /android:name="([^"]+)"/.exec(tag)![1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));

function prebuild(folder: string, config: typeof app) {
  for (const path of ['package.json', 'app.config.js', 'plugins', 'assets'])
    cpSync(path, join(folder, path), { recursive: true });
  writeFileSync(join(folder, 'app.json'), JSON.stringify(config));
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(process.execPath, [resolve('scripts/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1' },
    stdio: 'pipe',
  });
}

beforeAll(() => prebuild(project, app));

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('Android', () => {
  test('a release build asks for no permission', () => {
    expect(permissions(manifest()).filter(({ isRemoved }) => !isRemoved)).toEqual([]);
  });

  test("every permission in a library's manifest is removed when the manifests merge", () => {
    const libraries = [
      ...Object.keys(pkg.dependencies),
      ...readdirSync('node_modules').filter((name) => name.startsWith('expo')),
    ];
    const asked = libraries
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path))
      .flatMap((path) => permissions(readFileSync(path, 'utf8')).map(({ name }) => name));
    expect(asked).toContain('android.permission.INTERNET');
    expect(permissions(manifest()).map(({ name }) => name)).toEqual(expect.arrayContaining(asked));
  });

  test('a debug build can reach Metro', () => {
    expect(permissions(manifest('debug'))).toContainEqual({
      name: 'android.permission.INTERNET',
      isRemoved: false,
    });
  });

  test('nothing is copied to Google Drive or to another phone', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const route of ['cloud-backup', 'device-transfer'])
      expect(rules).toMatch(new RegExp(`<${route}>[^]*<exclude domain="file" path="\\." />[^]*</${route}>`));
  });

  test('a scanner that connects or dozes does not restart the screen', () => {
    const handled = /android:configChanges="([^"]+)"/.exec(manifest())![1]!.split('|');
    expect(handled).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
  });

  test('the app turns with the device and mirrors for right-to-left languages', () => {
    expect(manifest()).not.toMatch(/screenOrientation="(portrait|landscape)"/);
    expect(manifest()).toContain('android:supportsRtl="true"');
  });
});

describe('iOS', () => {
  test('Documents is excluded from iCloud at launch', () => {
    expect(read('ios/GatePass/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*\.documentDirectory[^]*isExcludedFromBackup = true\s+try\? documents\.setResourceValues[^]*return super\.application/,
    );
  });

  test('the photo library is the only thing it may ask for, and Documents is not shared', () => {
    const plist = read('ios/GatePass/Info.plist');
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
    expect(plist).not.toContain('UIFileSharingEnabled');
    expect(read('ios/GatePass/GatePass.entitlements')).not.toMatch(/icloud|ubiquity/i);
  });

  test('it runs on iPads, both ways up', () => {
    expect(read('ios/GatePass.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(read('ios/GatePass/Info.plist')).toMatch(/Orientations~ipad<\/key>[^]*?Portrait[^]*?Landscape/);
  });

  test('it declares Urdu and Arabic, without which iOS does not mirror it', () => {
    expect(read('ios/GatePass/Info.plist')).toMatch(/CFBundleLocalizations[^]*<string>ur<[^]*<string>ar</);
  });
});

describe('with liveCamera set', () => {
  beforeAll(() => prebuild(join(project, 'live'), { expo: { ...app.expo, extra: { liveCamera: true } } }));

  test('Android asks for the camera alone, and installs without one', () => {
    const live = read('live/android/app/src/main/AndroidManifest.xml');
    const allowed = (xml: string) =>
      permissions(xml)
        .map(({ name, isRemoved }) => `${name} ${!isRemoved}`)
        .sort();
    expect(allowed(live)).toContain('android.permission.CAMERA true');
    expect(allowed(live)).toEqual(
      allowed(manifest()).map((line) => line.replace('CAMERA false', 'CAMERA true')),
    );
    expect(live).toContain('android:name="android.hardware.camera" android:required="false"');
  });

  test('iOS may ask for the camera, and for nothing else that is new', () => {
    expect(
      read('live/ios/GatePass/Info.plist')
        .match(/NS\w+UsageDescription/g)!
        .sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });
});

test('the package and both phones carry the same version and build number', () => {
  expect(app.expo.version).toBe(pkg.version);
  expect(read('android/app/build.gradle')).toContain(`versionCode ${app.expo.ios.buildNumber}`);
  expect(read('ios/GatePass/Info.plist')).toContain(`<string>${pkg.version}</string>`);
});
