import { aimedAt, nearestFirst, type Sighting } from '@/domain/camera/aim';

import { findBars, findSquares, TURNS } from './decoder.web';
import type { Cutout } from './pixels.web';

/** What shows in the video's box, and at least the middle square: a code may overhang a narrow screen. */
function partToRead(video: HTMLVideoElement): Cutout {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  const square = Math.min(videoWidth, videoHeight);
  return {
    picture: video,
    pictureWidth: videoWidth,
    pictureHeight: videoHeight,
    width: Math.max(square, clientWidth * scale),
    height: Math.max(square, clientHeight * scale),
  };
}

/** Reads the video's frame of the moment. Bars are tried at the tilt that last worked, and failing that at one other. */
export function frameReader(video: HTMLVideoElement): () => Promise<Sighting[] | null> {
  const turns: number[] = [...TURNS];
  return async () => {
    if (video.readyState < video.HAVE_CURRENT_DATA || !video.clientWidth || !video.clientHeight) return null;
    const cutout = partToRead(video);
    const first = [...(await findSquares(cutout)), ...(await findBars(cutout, turns[0]!))];
    if (aimedAt(first)) return first;
    const other = turns.splice(1, 1)[0]!;
    const second = await findBars(cutout, other);
    const [nearest] = nearestFirst([...first, ...second]);
    if (nearest && second.includes(nearest)) turns.unshift(other);
    else turns.push(other);
    return [...first, ...second];
  };
}
