const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A scanner is a keyboard, and many also declare arrow keys. Android then counts each connection, and each doze
 * of a Bluetooth one, as a change of `navigation`, and restarts any screen that has not said it copes.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, 'navigation'])].join('|');
    return mod;
  });
