import { aimedAt, nearestFirst, type Sighting } from '@/domain/camera/aim';

import { findBars, findSquares, TURNS } from './decoder.web';
import type { Cutout } from './pixels.web';

/** The video fills its box, and what is cut off at the sides is not worth reading. */
function visiblePart(video: HTMLVideoElement): Cutout {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  return {
    picture: video,
    pictureWidth: videoWidth,
    pictureHeight: videoHeight,
    width: clientWidth * scale,
    height: clientHeight * scale,
  };
}

/** Reads the video's frame of the moment. Bars are tried at the tilt that last worked, and failing that at one other. */
export function frameReader(video: HTMLVideoElement): () => Promise<Sighting[] | null> {
  const turns: number[] = [...TURNS];
  return async () => {
    if (video.readyState < video.HAVE_CURRENT_DATA || !video.clientWidth || !video.clientHeight) return null;
    const cutout = visiblePart(video);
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
