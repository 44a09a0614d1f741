// Builds both phones' Hermes bundles and native projects, and checks what a store build needs of them.
// None of it needs an SDK, and none of it runs the app.
import assert from 'node:assert/strict';
import { globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { build, translations } from './build-steps.ts';
import { root, run } from './run.ts';

const SERVER_URL = 'https://dealer.example';
const APP_ID = 'example.dealer.app';

const cwd = 'apps/mobile';
const env = { CI: '1', APP_ID, EXPO_PUBLIC_API_URL: SERVER_URL };

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture registers for screenshots as it starts, which Android 14 refuses without this.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  // The photo picker asks for it on Android 10 and older.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'];

function read(pattern: string): Buffer {
  const [file] = globSync(path.join(root, cwd, pattern));
  assert(file, `${pattern} was not generated`);
  return readFileSync(file);
}

function found(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, part = '']) => part);
}

/** Expo falls back to pictures of its own, which have none of the hallmark's gold. */
async function checkPicture(pattern: string): Promise<void> {
  const pixels = await sharp(read(pattern)).removeAlpha().raw().toBuffer();
  assert(pixels.includes(Buffer.from('E2B13C', 'hex')), `${pattern} is not the app's mark`);
}

async function checkBundles(): Promise<void> {
  await assert.rejects(
    run('expo export -p android --output-dir .expo/native', {
      cwd,
      env: { ...env, EXPO_PUBLIC_API_URL: '' },
      quiet: true,
    }),
    /Set EXPO_PUBLIC_API_URL/,
  );
  // Hermes' compiler is not built for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  await run(`expo export -p android -p ios --output-dir .expo/native ${bytecode}`, { cwd, env });
  for (const os of ['android', 'ios'])
    assert(read(`.expo/native/**/${os}/entry-*`).includes(SERVER_URL), `The ${os} bundle lacks the server's address`);
}

/** Gradle adds each linked package's manifest to the app's. */
async function linkedManifests(): Promise<string> {
  const ask = (command: string): Promise<string> =>
    run(`expo-modules-autolinking ${command} --platform android --json`, { cwd, quiet: true });
  const folders = found((await ask('resolve')) + (await ask('react-native-config')), /"sourceDir":("[^"]+")/g);
  return globSync(folders.map((folder) => path.join(JSON.parse(folder), 'src/main/AndroidManifest*.xml')))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
}

async function checkAndroid(): Promise<void> {
  const main = 'android/app/src/main';
  const manifest = String(read(`${main}/AndroidManifest.xml`));
  const asked = found(manifest + (await linkedManifests()), /<uses-permission[^>]*android:name="[\w.]+\.(\w+)"/g);
  const removed = found(manifest, /\.(\w+)"[^>]*tools:node="remove"/g);
  assert.deepEqual([...new Set(asked)].filter((name) => !removed.includes(name)).sort(), ANDROID_PERMISSIONS);

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /category\.BROWSABLE"\/>\s*<data android:scheme="goldsilver"/);
  assert.match(String(read('android/app/build.gradle')), new RegExp(`applicationId\\W+${APP_ID}`));
  assert.match(String(read(`${main}/res/values-b+fa/strings.xml`)), /"app_name">\p{Script=Arabic}/u);
  assert.match(String(read(`${main}/res/values-b+en/strings.xml`)), /"app_name">\p{Script=Latin}/u);
  await checkPicture(`${main}/res/mipmap-xxxhdpi/ic_launcher_foreground.*`);
  await checkPicture(`${main}/res/drawable-xxxhdpi/splashscreen_logo.png`);
}

async function checkIos(): Promise<void> {
  const info = String(read('ios/*/Info.plist')).replace(/>\s+</g, '><');
  assert.deepEqual(found(info, /<key>(\w+UsageDescription)</g).sort(), IOS_PERMISSIONS);
  for (const key of IOS_PERMISSIONS) {
    const [fa = '', en] = ['fa', 'en'].map(
      (language) =>
        found(String(read(`ios/**/${language}.lproj/InfoPlist.strings`)), new RegExp(`"${key}" = "(.+)"`, 'g'))[0],
    );
    assert.match(fa, /^\p{Script=Arabic}/u, `${key} has no Persian text`);
    assert(info.includes(`<key>${key}</key><string>${en}</string>`), `Info.plist lacks the English text of ${key}`);
  }

  assert.match(info, /RCTAsyncStorageExcludeFromBackup<\/key><true/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key><false/);
  assert.match(info, /CFBundleURLSchemes<\/key><array><string>goldsilver</);
  assert.match(String(read('ios/*.xcodeproj/project.pbxproj')), new RegExp(`PRODUCT_BUNDLE_IDENTIFIER\\W+${APP_ID}`));
  const icon = 'ios/**/AppIcon.appiconset/*1024*.png';
  await checkPicture(icon);
  assert((await sharp(read(icon)).stats()).isOpaque, 'The App Store refuses an icon with transparency');
  await checkPicture('ios/**/SplashScreenLogo.imageset/image@3x.png');
}

async function checkProjects(): Promise<void> {
  const before = read('package.json');
  try {
    await run('expo prebuild --no-install', { cwd, env });
    await checkAndroid();
    await checkIos();
  } finally {
    writeFileSync(path.join(root, cwd, 'package.json'), before);
    for (const project of ['android', 'ios']) rmSync(path.join(root, cwd, project), { recursive: true, force: true });
  }
}

await build(translations);
await checkProjects();
await checkBundles();
console.log('Both bundles and both native projects are as a store build needs them.');
