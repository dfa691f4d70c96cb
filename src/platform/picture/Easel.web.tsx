import { useEffect } from 'react';

import { drawPicture } from './draw.web';
import type { EaselProps } from './job';

export function Easel({ job, onDone }: EaselProps): null {
  useEffect(() => void drawPicture(job).then(onDone), [job, onDone]);
  return null;
}
