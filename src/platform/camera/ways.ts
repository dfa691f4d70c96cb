import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import config from '../../../app.json';

export interface CameraWays {
  /** Whether this build may ask for the camera. */
  isLive: boolean;
  /** Where a photo comes from: the system's camera app or a browser's file dialog, or else the photo picker. */
  photoFrom: 'cameraApp' | 'fileDialog' | 'picker';
}

export function cameraWays(): CameraWays {
  if (Platform.OS === 'web') return { isLive: true, photoFrom: 'fileDialog' };
  const isLive = config.expo.extra.liveCamera || isRunningInExpoGo();
  // Android lends its camera app only to an app that has the permission or never declared it. iOS lends it to none.
  return { isLive, photoFrom: Platform.OS === 'android' && !isLive ? 'cameraApp' : 'picker' };
}
