const { withAndroidManifest } = require('expo/config-plugins');

/**
 * With `neverForLocation`, react-native-ble-plx declares the location permissions again as
 * `uses-permission-sdk-23` with `maxSdkVersion` 30. That conflicts with the declarations of
 * expo-location: Google Play rejects the manifest, and Android 12 can reject the permissions.
 *
 * Manifest changes run in reverse order, so app.json must list this plugin before that library.
 */
module.exports = function removeDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    delete manifestConfig.modResults.manifest['uses-permission-sdk-23'];
    return manifestConfig;
  });
};
