import { fromBase32, toBase32 } from '@exodus/bytes/base32.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { PassSigner, SignatureCheck } from './pass-code';

// The curve is slow to load, so the app imports this file only when it first needs it.

/** The first call also works out the curve's tables, which is what makes each signature quick. */
export function signerFrom(privateKey: Uint8Array): PassSigner {
  return {
    publicKey: toBase32(ed25519.getPublicKey(privateKey)),
    sign: (message) => toBase32(ed25519.sign(utf8ToBytes(message), privateKey)),
  };
}

export const isSignedBy: SignatureCheck = (signature, message, publicKey) => {
  try {
    return ed25519.verify(fromBase32(signature), utf8ToBytes(message), fromBase32(publicKey), {
      zip215: false,
    });
  } catch {
    // Base 32 whose spare bits are not zero is refused by a throw.
    return false;
  }
};
