import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const cli = ['--require', resolve('./node-20-gaps.js'), resolve('expo/bin/cli')];

/**
 * Runs the Expo CLI so that it neither needs a network nor reports to one. Exits if it fails.
 * @param {string[]} args
 */
export function runExpo(args) {
  // Headless mode skips the download of React Native's debugger, but also hides the QR code that a person needs.
  const headless = process.stdout.isTTY ? '0' : '1';
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: headless, ...process.env };
  const { status } = spawnSync(process.execPath, [...cli, ...args], { stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}
