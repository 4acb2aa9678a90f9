const {withAndroidManifest} = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * Declares the camera as optional hardware. The CAMERA permission otherwise implies both features,
 * and Google Play hides the app from devices that lack them.
 */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, manifestConfig => {
    const {manifest} = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      feature => !CAMERA_FEATURES.includes(feature.$['android:name']),
    );
    const cameraFeatures = CAMERA_FEATURES.map(name => ({
      $: {'android:name': name, 'android:required': 'false'},
    }));
    manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures];
    return manifestConfig;
  });
};
