const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILDS = ['debug', 'debugOptimized'];

/** @param {string} path */
async function grantInternet(path) {
  const file = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  const others = (file.manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET);
  file.manifest['uses-permission'] = [
    ...others,
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(path, file);
}

/**
 * app.json blocks every permission. A debug build gets the network back, to load its code from Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const build of DEBUG_BUILDS)
        await grantInternet(
          join(mod.modRequest.platformProjectRoot, 'app/src', build, 'AndroidManifest.xml'),
        );
      return mod;
    },
  ]);
