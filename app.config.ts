import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.sixteens';
const PACK_UTI = `${APPLICATION_ID}.pack`;
/** Messengers send a pack without its extension, as a zip or as plain bytes. */
const INCOMING_MIME_TYPES = [
  'audio/*',
  'application/ogg',
  'application/octet-stream',
  'application/zip',
  'application/x-zip-compressed',
];

/** Expo's template and libraries declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Sixteens',
  slug: 'sixteens',
  scheme: 'sixteens',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The system then hands over a copy, which the app may move.
      LSSupportsOpeningDocumentsInPlace: false,
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: PACK_UTI,
          UTTypeDescription: 'Sixteens idea pack',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['sixteens'] },
        },
      ],
      CFBundleDocumentTypes: [
        { CFBundleTypeName: 'Idea pack', LSHandlerRank: 'Owner', LSItemContentTypes: [PACK_UTI] },
        {
          CFBundleTypeName: 'Beat or backup',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.audio', 'public.zip-archive'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Recordings leave the phone only when the user exports, backs up or syncs them.
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/android-icon-foreground.png',
      monochromeImage: './assets/android-icon-monochrome.png',
      backgroundColor: '#0B0B0F',
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    // An app that is built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      {
        microphonePermission: 'Sixteens uses the microphone to record your vocals.',
        // Background audio belongs to react-native-audio-api. This would add a second service.
        enableBackgroundPlayback: false,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        // Both lists replace the plugin's defaults.
        androidFSTypes: ['mediaPlayback', 'microphone'],
        androidPermissions: [
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
          'android.permission.FOREGROUND_SERVICE_MICROPHONE',
        ],
      },
    ],
    [
      'expo-image-picker',
      // `microphonePermission: false` would remove the microphone from the whole app.
      {
        cameraPermission: "Sixteens uses the camera to take a photo for an idea's cover.",
        photosPermission: "Sixteens uses the photo you choose as an idea's cover.",
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Sixteens tags new ideas with the place and the weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: 'Sixteens does not use your motion or fitness activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // On iOS this would add a share extension, so files arrive there by their document types.
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: INCOMING_MIME_TYPES } }],
    './plugins/withCurrentIntent',
    './plugins/withLegacyCameraStorage',
    './plugins/withoutPushEntitlement',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
