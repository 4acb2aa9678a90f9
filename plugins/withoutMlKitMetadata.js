const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const ML_KIT_METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Removes from the merged manifest the entry with which expo-camera asks Google Play services to
 * download the barcode scanner. The library declares it even when barcodeScannerEnabled is false.
 */
module.exports = function withoutMlKitMetadata(config) {
  return withAndroidManifest(config, manifestConfig => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, ML_KIT_METADATA_NAME);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      {$: {'android:name': ML_KIT_METADATA_NAME, 'tools:node': 'remove'}},
    ];
    return manifestConfig;
  });
};
