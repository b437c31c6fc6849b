const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** expo-image-picker's camera needs this permission up to Android 9, and declares it up to 12. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': PERMISSION,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION),
      { $: attributes },
    ];
    return manifestConfig;
  });
};
