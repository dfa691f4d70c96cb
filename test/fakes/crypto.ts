import { createHash } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export async function digest(algorithm: string, bytes: Uint8Array) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}
