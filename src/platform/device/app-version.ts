import config from '../../../app.json';

export const appVersion = { name: config.expo.version, build: config.expo.android.versionCode };
