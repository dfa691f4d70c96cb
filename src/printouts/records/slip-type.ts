import { across, stack, text, type Box, type TextStyle } from '../layout/boxes';
import { textWidth } from '../layout/measure';

// A thermal head prints eight dots to the millimetre and no grey, so nothing on a slip is smaller than SMALL.
export const SMALL = { size: 10, tight: true };
export const BODY = { size: 12, tight: true };
export const STRONG = { ...BODY, bold: true };
export const GAP = 5;

/** Two texts at the two ends of a row, or one below the other where they would meet. */
export function atEnds(first: string, firstStyle: TextStyle, last: string, lastStyle: TextStyle): Box {
  const start = text(first, firstStyle);
  const end = text(last, { ...lastStyle, align: 'end' });
  const endWidth = Math.ceil(textWidth(last, lastStyle));
  return (width) => {
    if (endWidth > width || last.includes('\n')) return stack([start, text(last, lastStyle)])(width);
    const spare = Math.floor(width - textWidth(first, firstStyle) - GAP - endWidth);
    if (spare < 0) return stack([start, end])(width);
    return across(
      [{ box: start }, { box: end, width: endWidth + Math.ceil(spare / 2) }],
      GAP,
      'center',
    )(width);
  };
}
