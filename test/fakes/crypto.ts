import { createHash, randomFillSync } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes);

export async function digest(algorithm: string, bytes: Uint8Array) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}
