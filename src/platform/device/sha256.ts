import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Sha256 } from '@/domain/records/seal';

export const sha256: Sha256 = async (bytes) =>
  bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
