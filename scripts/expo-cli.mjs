import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * Runs the Expo CLI so that it neither needs a network nor reports to one. Exits if it fails.
 * @param {string[]} args
 */
export function runExpo(args) {
  // "Headless" stops the download of React Native's debugger. The QR code and the key commands remain.
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env };
  const { status } = spawnSync(process.execPath, [cli, ...args], { stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}
