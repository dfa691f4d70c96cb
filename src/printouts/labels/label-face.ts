import { isAscii, labelContent, type LabelCode, type LabelItem } from '@/domain/printing/label';
import { ok, refuse, type Result } from '@/domain/problem';

import { fittedText, stack, text, type Block } from '../layout/boxes';
import { code128, qrCode } from '../layout/codes';
import { PIXELS_PER_POINT, POINTS_PER_MM } from '../layout/page-format';

interface WordedItem extends LabelItem {
  /** What its pack holds, or empty. */
  holds: string;
}

/** In millimetres. */
interface Size {
  width: number;
  height: number;
}

/** One label: its code as SVG in millimetres, and its words with the place where they go. */
export interface Face {
  code: string;
  words: { html: string; x: number; y: number; width: number };
}

const PIXELS_PER_MM = PIXELS_PER_POINT * POINTS_PER_MM;

/** One dot of a thermal head. A module that is a whole number of them keeps every bar its true width. */
const DOT = 0.125;
const BAR = { least: 2 * DOT, most: 4 * DOT, height: 11, heightShare: 0.38 };
const QR_MODULE = { least: 3 * DOT, most: 6 * DOT, widthShare: 0.5 };
const SMALLEST_TYPE = 8;
const SMALL_LABEL = 24;

function inWholeDots(millimetres: number, most: number): number {
  return Math.min(most, Math.floor(millimetres / DOT) * DOT);
}

/** The SKU and the pack are always whole. The name has the room that is left, and is shortened to fit it. */
function wordsBlock(
  { name, sku, holds }: WordedItem,
  room: Size,
  small: boolean,
  align: 'start' | 'center',
): Block | null {
  const [width, height] = [room.width * PIXELS_PER_MM, room.height * PIXELS_PER_MM];
  const style = { align, tight: holds !== '' };
  const whole = [
    fittedText(sku, { ...style, size: small ? 11 : 14, bold: true }, SMALLEST_TYPE),
    fittedText(holds, { ...style, size: small ? 9 : 12, bold: true }, SMALLEST_TYPE),
  ];
  const letters = name.match(/.\p{M}*/gu) ?? [];
  const keeping = (count: number): Block => {
    const shown =
      count < letters.length && count > 0 ? `${letters.slice(0, count).join('').trimEnd()}…` : name;
    return stack([count > 0 ? text(shown, { ...style, size: small ? 9 : 11 }) : null, ...whole])(width);
  };
  let [low, high] = [0, letters.length];
  if (keeping(high).height <= height) low = high;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (keeping(middle).height <= height) low = middle;
    else high = middle - 1;
  }
  const block = keeping(low);
  return block.height <= height ? block : null;
}

function barcodeFace(item: WordedItem, { width, height }: Size): Result<Face> {
  const content = labelContent(item);
  if (!isAscii(content)) return refuse({ code: 'barcodeCharacters', sku: item.sku });
  const { modules, path } = code128(content);
  const bar = inWholeDots(width / modules, BAR.most);
  const barHeight = Math.min(BAR.height, height * BAR.heightShare);
  const words = wordsBlock(item, { width, height: height - barHeight - 0.5 }, height < SMALL_LABEL, 'center');
  if (bar < BAR.least || !words) return refuse({ code: 'barcodeTooLong', sku: item.sku });

  const top = (height - barHeight - 0.5 - words.height / PIXELS_PER_MM) / 2;
  return ok({
    code: `<path transform="translate(${(width - modules * bar) / 2} ${top}) scale(${bar} ${barHeight})" d="${path}"/>`,
    words: { html: words.html, x: 0, y: top + barHeight + 0.5, width },
  });
}

function qrFace(item: WordedItem, { width, height }: Size): Result<Face> {
  const { modules, path } = qrCode(labelContent(item));
  const module = inWholeDots(Math.min(height, width * QR_MODULE.widthShare) / modules, QR_MODULE.most);
  const side = module * modules;
  const words = wordsBlock(item, { width: width - side, height }, height < SMALL_LABEL, 'start');
  if (module < QR_MODULE.least || !words) return refuse({ code: 'qrTooDense', sku: item.sku });
  return ok({
    code: `<path transform="translate(0 ${(height - side) / 2}) scale(${module})" d="${path}"/>`,
    words: { html: words.html, x: side, y: (height - words.height / PIXELS_PER_MM) / 2, width: width - side },
  });
}

/** Refuses a code that would come out too fine to scan. */
export function labelFace(item: WordedItem, code: LabelCode, room: Size): Result<Face> {
  return code === 'qr' ? qrFace(item, room) : barcodeFace(item, room);
}
