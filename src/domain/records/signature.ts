import { ok, refuse, type Result } from '../problem';

export type Signer = 'issuer' | 'driver' | 'receiver';

/** SVG path data for each signer who has signed. */
export type SignaturePaths = Partial<Record<Signer, string>>;

/** Signatures are drawn on a pad of this size, whatever the screen's. */
export const PAD = { width: 600, height: 270 } as const;

export type Point = readonly [x: number, y: number];

const MAX_PATH_LENGTH = 40_000;
const MIN_POINTS = 4;

function onPad(value: number, size: number): number {
  return Math.round(Math.min(size, Math.max(0, value)));
}

/** Each stroke passes through its first point twice, so that a tap leaves a dot. */
export function signaturePath(strokes: readonly (readonly Point[])[]): string {
  return strokes
    .map((stroke) => stroke.map(([x, y]) => `${onPad(x, PAD.width)} ${onPad(y, PAD.height)}`))
    .map((points) => `M${points[0]}L${points.join('L')}`)
    .join('');
}

export function isSignaturePath(path: string): boolean {
  return path.startsWith('M') && path.length <= MAX_PATH_LENGTH && !path.replace(/[ML]\d{1,3} \d{1,3}/g, '');
}

export function checkSignature(path: string): Result<string> {
  if (path.length > MAX_PATH_LENGTH) return refuse({ code: 'signatureTooLong' });
  const drawn = isSignaturePath(path) && new Set(path.slice(1).split(/[ML]/)).size >= MIN_POINTS;
  return drawn ? ok(path) : refuse({ code: 'signatureEmpty' });
}
