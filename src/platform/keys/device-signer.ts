import { getRandomValues } from 'expo-crypto';

import type { PassSigner } from '@/domain/gate/pass-code';
import { logError } from '@/platform/errors/log';

import { keyFile } from './key-file';

const KEY_BYTES = 32;
const PATIENCE_MS = 3000;

/** A key that cannot be read just now is never replaced: that would unpair every guard's phone. */
async function privateKey(): Promise<Uint8Array> {
  const kept = await keyFile.read();
  if (kept?.length === KEY_BYTES) return kept;
  await keyFile.write(getRandomValues(new Uint8Array(KEY_BYTES)));
  // On a full disk Android writes part of a file and reports success.
  const made = await keyFile.read();
  if (made?.length !== KEY_BYTES) throw new Error('The signing key was not stored');
  return made;
}

async function loadSigner(): Promise<PassSigner> {
  const [key, { signerFrom }] = await Promise.all([privateKey(), import('@/domain/gate/ed25519')]);
  return signerFrom(key);
}

/**
 * Gives this device's key, which is made on first use. The answer is null while the key cannot be had, since a pass
 * is better unsigned than held up. After a failure the next call tries again.
 */
export function deviceSigner(): () => Promise<PassSigner | null> {
  let answer: Promise<PassSigner | null> | undefined;
  return () =>
    (answer ??= new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), PATIENCE_MS);
      void loadSigner()
        .then(
          (signer) => resolve((answer = Promise.resolve(signer))),
          (error: unknown) => {
            logError(error);
            answer = undefined;
            resolve(null);
          },
        )
        .finally(() => clearTimeout(timer));
    }));
}
