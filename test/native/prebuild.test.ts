import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { PACK_EXTENSION, PACK_FILE_TYPE } from '@/src/archive/packFileType';

import {
  createTemporaryDirectory,
  listLinkedDirectories,
  MODULES_DIRECTORY,
  ROOT_DIRECTORY,
  runTool,
} from './project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath: string) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

// Prebuild writes into the project and edits its package.json, so it runs on a copy.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  for (const name of ['node_modules', 'modules']) {
    fs.symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name));
  }
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);
});

describe('Android project', () => {
  const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
  const ACTIVITY_PATH = 'android/app/src/main/java/app/sixteens/MainActivity.kt';
  const appDirectory = path.join(projectDirectory, 'android/app');
  const readAppManifest = () => readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH));

  /** Merges the permissions of the app and its linked libraries, as the Gradle build does. */
  async function readMergedPermissions() {
    const manifestPaths = [appDirectory, ...listLinkedDirectories('android')]
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter((manifestPath) => fs.existsSync(manifestPath));
    const manifests = await Promise.all(
      manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
    );
    const elements = manifests.flatMap(({ manifest }: any) => manifest['uses-permission'] ?? []);
    const names = new Set<string>(elements.map(({ $ }) => $['android:name']));
    for (const { $ } of elements) {
      if ($['tools:node'] === 'remove') names.delete($['android:name']);
    }
    return [...names].sort();
  }

  it('has only the permissions that the app needs', async () => {
    expect(await readMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to the Android versions whose camera needs it', async () => {
    const { manifest } = await readAppManifest();

    expect(manifest['uses-permission']!.map(({ $ }) => $)).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  it('has one foreground service for playback and recording', async () => {
    const { service: services } = getMainApplicationOrThrow(await readAppManifest());

    expect(services!.map(({ $ }) => $)).toMatchObject([
      {
        'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
        'android:foregroundServiceType': 'mediaPlayback|microphone',
      },
    ]);
  });

  it("has the bubble's microphone service, which other apps cannot start", async () => {
    const manifestPath = path.join(MODULES_DIRECTORY, 'recording-bubble/android', MANIFEST_PATH);
    const { manifest } = await readAndroidManifestAsync(manifestPath);

    expect(manifest.application![0].service!.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.sixteens.recordingbubble.BubbleService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone',
        'android:stopWithTask': 'false',
      },
    ]);
  });

  it.each([
    ['VIEW', 'content'],
    ['SEND', undefined],
  ])('has a %s filter for audio, packs and backups', async (action, scheme) => {
    const filters = getMainActivityOrThrow(await readAppManifest())['intent-filter']!;

    const fileElements = filters
      .filter((filter) => filter.action![0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data!.map(({ $ }) => $))
      .filter((element) => 'android:mimeType' in element);

    expect(fileElements).toEqual(
      [
        'audio/*',
        'application/ogg',
        'application/octet-stream',
        'application/zip',
        'application/x-zip-compressed',
      ].map((mimeType) => ({ 'android:mimeType': mimeType, 'android:scheme': scheme })),
    );
  });

  it('drops the intent that Android replays from the recent apps', () => {
    expect(readProjectFile(ACTIVITY_PATH)).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
    );
  });

  it('keeps an intent that arrives before JavaScript has loaded', () => {
    expect(readProjectFile(ACTIVITY_PATH)).toMatch(/fun onNewIntent[^}]*setIntent\(intent\)/);
  });

  it('turns automatic backup off', async () => {
    const application = getMainApplicationOrThrow(await readAppManifest());

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('stays in portrait', async () => {
    const activity = getMainActivityOrThrow(await readAppManifest());

    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  it('opens sixteens:// links', async () => {
    expect(AndroidConfig.Scheme.hasScheme('sixteens', await readAppManifest())).toBe(true);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  it.each([
    ['values', '#FFFFFF'],
    ['values-night', '#000000'],
  ])('has the splash background in %s', (resourceDirectory, expectedColor) => {
    expect(readProjectFile(`android/app/src/main/res/${resourceDirectory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${expectedColor}</color>`,
    );
  });
});

describe('iOS project', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/Sixteens/Info.plist'));

  it('is named Sixteens', () => {
    expect(readInfoPlist().CFBundleDisplayName).toBe('Sixteens');
  });

  it('has only the usage descriptions that the app needs', () => {
    const entries = Object.entries(readInfoPlist()).filter(([key]) =>
      /UsageDescription$/.test(key),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: "Sixteens uses the camera to take a photo for an idea's cover.",
      NSPhotoLibraryUsageDescription: "Sixteens uses the photo you choose as an idea's cover.",
      NSLocationWhenInUseUsageDescription:
        'Sixteens tags new ideas with the place and the weather.',
      NSMicrophoneUsageDescription: 'Sixteens uses the microphone to record your vocals.',
      // App Store Connect requires this one, because expo-location links Core Motion.
      NSMotionUsageDescription: 'Sixteens does not use your motion or fitness activity.',
      // expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(readInfoPlist().UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has audio as its only background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });

  it('opens packs, audio and zips from other apps', () => {
    expect(readInfoPlist().CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: [PACK_FILE_TYPE.uti] },
      { LSHandlerRank: 'Alternate', LSItemContentTypes: ['public.audio', 'public.zip-archive'] },
    ]);
  });

  it('exports the type of .sixteens files', () => {
    expect(readInfoPlist().UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: PACK_FILE_TYPE.uti,
        UTTypeTagSpecification: { 'public.filename-extension': [PACK_EXTENSION] },
      },
    ]);
  });

  it('receives a copy of an opened document', () => {
    expect(readInfoPlist().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('has no entitlements', () => {
    expect(plist.parse(readProjectFile('ios/Sixteens/Sixteens.entitlements'))).toEqual({});
  });

  it("follows the system's appearance", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  it('stays in portrait on an iPhone', () => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('opens sixteens:// links', () => {
    expect(IOSConfig.Scheme.hasScheme('sixteens', readInfoPlist())).toBe(true);
  });

  it('targets iPhone and iPad', () => {
    expect(readProjectFile('ios/Sixteens.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});
