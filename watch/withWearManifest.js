const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares a Wear OS app that needs its phone app. */
module.exports = function withWearManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return manifestConfig;
  });
};
