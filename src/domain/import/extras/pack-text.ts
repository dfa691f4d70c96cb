import type { CheckedPack, PackValues } from '../../items/item-extras';
import { quantityText } from '../../quantity';
import { uniqueKey } from '../../text';
import { unitKey } from '../unit-words';

/** Between the packs, or the barcodes, of one cell. */
export const BETWEEN = ' | ';
const PACK = /^(.+?) ?= ?([\d.]+)(?: ?= ?(.+))?$/;

/** "box = 20", or "box = 20 = 8901234" once for each barcode of the pack. */
export function packsText(packs: readonly CheckedPack[]): string {
  const texts = packs.flatMap(({ name, size, barcodes }) => {
    const pack = `${name} = ${quantityText(size)}`;
    return barcodes.length > 0 ? barcodes.map((code) => `${pack} = ${code}`) : pack;
  });
  return texts.join(BETWEEN);
}

export const asTyped = (pack: CheckedPack): PackValues => ({ ...pack, size: quantityText(pack.size) });

/** A file adds packs and barcodes, and takes none away. */
export function withPacks(text: string, kept: readonly CheckedPack[] = []): PackValues[] {
  const packs = new Map(kept.map((pack) => [uniqueKey(pack.name), asTyped(pack)]));
  for (const one of text.split(BETWEEN)) {
    const [, written = one, size = '', code] = PACK.exec(one) ?? [];
    // "Cartons" is the pack that the item has as "carton".
    const alike = kept.find((pack) => unitKey(pack.name) === unitKey(written));
    const name = alike && !packs.has(uniqueKey(written)) ? alike.name : written;
    const pack = packs.get(uniqueKey(name)) ?? { name, barcodes: [] };
    packs.set(uniqueKey(name), {
      ...pack,
      size,
      barcodes: [...new Set([...pack.barcodes, ...(code ? [code] : [])])],
    });
  }
  return [...packs.values()];
}
