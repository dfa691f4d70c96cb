const CAMERA = 'android.permission.CAMERA';
const cameraPermission = 'The camera reads barcodes and QR codes. No picture is kept.';

/** app.json is the standard build, which has no permission. Its `extra.liveCamera` adds the camera, and no more. */
module.exports = ({ config }) => {
  if (!config.extra.liveCamera) return config;
  const plugins = config.plugins.map((plugin) =>
    plugin[0] === 'expo-image-picker' ? [plugin[0], { ...plugin[1], cameraPermission }] : plugin,
  );
  return {
    ...config,
    android: {
      ...config.android,
      permissions: [CAMERA],
      blockedPermissions: config.android.blockedPermissions.filter((name) => name !== CAMERA),
    },
    plugins: [...plugins, './plugins/install-without-camera'],
  };
};
