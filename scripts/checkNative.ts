/**
 * Prebuilds both native projects in a temporary directory and checks their widgets, permissions and
 * backup rules, then exports both production bundles and checks their modules. It needs no SDK.
 * Run from the project root: `npm run check:native`.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const WIDGET_NAME = 'DailyWord';
const ALLOWED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);
/** Declared by firebase-messaging, a Maven dependency whose manifest only Gradle can read. */
const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

function runExpo(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

function assertContains(filePath: string, expectedText: string): void {
  assert(readText(filePath).includes(expectedText), `${filePath} must contain ${expectedText}`);
}

function prebuildProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

function checkIosProject(projectDirectory: string): void {
  const infoPlistPath = join(IOSConfig.Paths.getSourceRoot(projectDirectory), 'Info.plist');
  const entitlementsPath = IOSConfig.Entitlements.getEntitlementsPath(projectDirectory);
  assert(entitlementsPath, 'The iOS app has no entitlements file');
  const widgetDirectory = join(projectDirectory, 'ios/ExpoWidgetsTarget');

  assertContains(IOSConfig.Paths.getPBXProjectPath(projectDirectory), `${WIDGET_NAME}.swift`);
  assertContains(join(widgetDirectory, 'index.swift'), `${WIDGET_NAME}()`);
  for (const filePath of [
    entitlementsPath,
    join(widgetDirectory, 'ExpoWidgetsTarget.entitlements'),
  ]) {
    assertContains(filePath, 'group.app.adim.turkish');
    assert.doesNotMatch(readText(filePath), /aps-environment/);
  }
  const infoPlist = readText(infoPlistPath);
  assert.doesNotMatch(infoPlist, /UsageDescription|UIBackgroundModes|LiveActivities/);
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
}

/** Returns the Android manifest of every installed package that has one. */
function listLibraryManifestPaths(): string[] {
  const { packages } = JSON.parse(readText('package-lock.json')) as { packages: object };
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath));
}

/** Applies the manifest merger's rule: the union of all declarations, less those the app removes. */
async function checkAndroidPermissions(appManifestPath: string): Promise<void> {
  const manifests = await Promise.all(
    [appManifestPath, ...listLibraryManifestPaths()].map((filePath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(filePath)
    )
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set([PUSH_PERMISSION, ...declarations.map(({ $ }) => $['android:name'])]);
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), ALLOWED_PERMISSIONS);
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = join(projectDirectory, 'android/app/src/main');
  const manifestPath = join(mainDirectory, 'AndroidManifest.xml');
  const gradlePath = join(projectDirectory, 'android/app/build.gradle');

  assertContains(manifestPath, `<receiver android:name=".widget.${WIDGET_NAME}"`);
  assertContains(
    join(mainDirectory, `res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`),
    'android:updatePeriodMillis="1800000"'
  );
  assertContains(manifestPath, '@drawable/notification_icon');
  for (const name of ['backup_rules', 'data_extraction_rules']) {
    assertContains(manifestPath, `"@xml/${name}"`);
    assertContains(join(mainDirectory, `res/xml/${name}.xml`), '<include domain="database"');
  }
  assertContains(gradlePath, 'work-runtime-ktx');
  // Firebase initializes, and registers with its servers, only when this Gradle plugin configures it.
  assert.doesNotMatch(readText(gradlePath), /google-services/);
  await checkAndroidPermissions(manifestPath);
}

function checkBundleSources(outputDirectory: string, platform: string): void {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readText(bundleDirectory, fileName)).sources as string[]);
  assert(sources.includes('/src/adapters/notifier.ts'), `${platform} lacks the device notifier`);
  const devSources = sources.filter(
    (source) => !source.includes('node_modules') && /(^|\/)(dev|tests)\//.test(source)
  );
  assert.deepEqual(devSources, [], `${platform} bundles dev code: ${devSources.join(', ')}`);
  console.log(`${platform} bundle: ${sources.length} modules, none from dev/ or tests/`);
}

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'adim-native-'));
  try {
    const projectDirectory = join(temporaryDirectory, 'project');
    prebuildProjects(projectDirectory);
    checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
    console.log('Native projects: widgets, permissions and backup rules are as expected');

    const outputDirectory = join(temporaryDirectory, 'bundles');
    // The Hermes compiler has no Linux Arm build, so the bundles stay JavaScript.
    runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory], '.');
    for (const platform of ['ios', 'android']) checkBundleSources(outputDirectory, platform);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
