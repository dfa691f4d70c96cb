import { createHash } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export async function digestStringAsync(algorithm: string, text: string) {
  return createHash(algorithm).update(text).digest('hex');
}
