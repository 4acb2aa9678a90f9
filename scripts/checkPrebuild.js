// Generates both native projects in a temporary copy and checks their store-facing configuration.
// Library manifests are merged later, by Gradle; docs/releasing.md covers the merged result.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {test} = require('node:test');
const plist = require('@expo/plist').default;
const {AndroidConfig} = require('expo/config-plugins');

const {runExpoTool} = require('./runExpoTool');

const PROJECT_ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins', 'src/assets'];

function prebuildCopy(directory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), {recursive: true});
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpoTool('cli', ['prebuild', '--no-install'], directory);
}

const copyRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'twistling-prebuild-'));
process.on('exit', () => fs.rmSync(copyRoot, {recursive: true, force: true}));
prebuildCopy(copyRoot);

function readOutput(relativePath) {
  return fs.readFileSync(path.join(copyRoot, relativePath), 'utf8');
}

function readPlist(fileName) {
  return plist.parse(readOutput(`ios/Twistling/${fileName}`));
}

async function readManifest() {
  const manifestPath = path.join(copyRoot, 'android/app/src/main/AndroidManifest.xml');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return {
    permissions: document.manifest['uses-permission'],
    features: document.manifest['uses-feature'] ?? [],
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(document),
    activity: AndroidConfig.Manifest.getMainActivityOrThrow(document),
  };
}

function resolveAutolinking(platform) {
  return JSON.parse(runExpoTool('autolinking', ['resolve', '-p', platform, '--json'], copyRoot));
}

function getNames(elements) {
  return elements.map(element => element.$['android:name']).sort();
}

function isRemovalRule(element) {
  return element.$['tools:node'] === 'remove';
}

function assertIncludesAll(actualValues, expectedValues) {
  const missingValues = expectedValues.filter(value => !actualValues.includes(value));
  assert.deepEqual(missingValues, []);
}

test('Android: the camera is the only runtime permission', async () => {
  const {permissions} = await readManifest();
  assert.deepEqual(getNames(permissions.filter(permission => !isRemovalRule(permission))), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
  ]);
});

test('Android: no library can add the microphone, storage or the advertising id', async () => {
  const {permissions} = await readManifest();
  assertIncludesAll(getNames(permissions.filter(isRemovalRule)), [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.gms.permission.AD_ID',
  ]);
});

test('Android: the camera is optional hardware', async () => {
  const {features} = await readManifest();
  assert.deepEqual(
    features.map(feature => [feature.$['android:name'], feature.$['android:required']]),
    [
      ['android.hardware.camera', 'false'],
      ['android.hardware.camera.autofocus', 'false'],
    ],
  );
});

test('Android: backup is off', async () => {
  const {application} = await readManifest();
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Android: the app declares no background service', async () => {
  const {application} = await readManifest();
  assert.equal(application.service, undefined);
});

test('Android: expo-camera is built from source without ML Kit', () => {
  assert.match(
    readOutput('android/gradle.properties'),
    /^expo\.camera\.barcode-scanner-enabled=false$/m,
  );
  assertIncludesAll(resolveAutolinking('android').configuration?.buildFromSource ?? [], [
    'expo-camera',
  ]);
});

test('Android: the ML Kit download request is removed', async () => {
  const {application} = await readManifest();
  assertIncludesAll(getNames(application['meta-data'].filter(isRemovalRule)), [
    'com.google.mlkit.vision.DEPENDENCIES',
  ]);
});

test('Android: every orientation and split screen are allowed', async () => {
  const {application, activity} = await readManifest();
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  assert.notEqual(activity.$['android:resizeableActivity'], 'false');
  assert.notEqual(application.$['android:resizeableActivity'], 'false');
});

test('Android: rotating, folding and resizing keep the activity', async () => {
  const {activity} = await readManifest();
  assertIncludesAll(activity.$['android:configChanges'].split('|'), [
    'orientation',
    'screenLayout',
    'screenSize',
    'smallestScreenSize',
  ]);
});

test('Android: autolinking resolves the tip store and hinge modules', () => {
  const classNames = resolveAutolinking('android')
    .modules.flatMap(({projects = []}) => projects)
    .flatMap(project => project.modules.map(({classifier}) => classifier));
  assertIncludesAll(classNames, [
    'expo.modules.foldhinge.FoldHingeModule',
    'expo.modules.tipstore.TipStoreModule',
  ]);
});

test('iOS: purpose strings cover only the camera, the unused microphone and Metro', () => {
  const purposeKeys = Object.keys(readPlist('Info.plist')).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(purposeKeys.sort(), [
    'NSCameraUsageDescription',
    // A build phase of expo-dev-launcher removes this one from release builds.
    'NSLocalNetworkUsageDescription',
    // App Store Connect requires this one because expo-camera and expo-audio link recording APIs.
    'NSMicrophoneUsageDescription',
  ]);
});

test('iOS: the microphone purpose string says that it is unused', () => {
  assert.match(readPlist('Info.plist').NSMicrophoneUsageDescription, /does not use the microphone/);
});

test('iOS: the app declares no background mode', () => {
  assert.equal(readPlist('Info.plist').UIBackgroundModes, undefined);
});

test('iOS: the privacy manifest declares no tracking or collection', () => {
  const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, []);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
});

test('iOS: phones and tablets have all four orientations', () => {
  const infoPlist = readPlist('Info.plist');
  assert.equal(new Set(infoPlist.UISupportedInterfaceOrientations).size, 4);
  assert.equal(new Set(infoPlist['UISupportedInterfaceOrientations~ipad']).size, 4);
});

test('iOS: iPad and its multitasking are supported', () => {
  assert.match(
    readOutput('ios/Twistling.xcodeproj/project.pbxproj'),
    /TARGETED_DEVICE_FAMILY = "1,2"/,
  );
  assert.equal(readPlist('Info.plist').UIRequiresFullScreen, false);
});

test('iOS: the app adopts the scene lifecycle', () => {
  assert.ok(readPlist('Info.plist').UIApplicationSceneManifest);
});

test('iOS: autolinking resolves the tip store module', () => {
  const classNames = resolveAutolinking('apple')
    .modules.flatMap(({modules}) => modules)
    .map(nativeModule => nativeModule.class);
  assertIncludesAll(classNames, ['TipStoreModule']);
});
