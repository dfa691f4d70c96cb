import { searchKey } from '../text';
import type { Header, Line } from './record';

type Searchable = Partial<
  Header & Record<'number' | 'paperNumber' | 'category' | 'storeName' | 'toStoreName', string>
>;

const SEPARATORS = /[-/. ]/g;

/** A number or a plate without the marks that people put in and leave out as they please. */
export function withoutSeparators(code: string): string {
  return code.replace(SEPARATORS, '');
}

/** Everything on a record, folded, starting with its number. Items are left out, since they have keys of their own. */
export function recordSearchKey(record: Searchable, lines: readonly Line[]): string {
  const codes = [
    ...[record.number, record.vehicleNo, record.reference, record.paperNumber, record.partyPhone],
    ...lines.flatMap(({ lots }) => lots?.map((lot) => lot.code) ?? []),
  ];
  const texts = [
    ...codes,
    ...codes.map((code) => withoutSeparators(code ?? '')),
    ...[record.partyName, record.partyCompany, record.partyAddress, record.partyTaxId, record.driverName],
    ...[record.destination, record.remarks, record.issuedBy, record.purpose, record.category],
    ...[record.storeName, record.toStoreName, record.placeOfSupply],
    ...lines.flatMap((line) => [
      line.itemId === null ? line.name : '',
      line.remark,
      line.packName,
      line.taxCode,
    ]),
  ];
  return [...new Set(texts)].flatMap((text) => (text ? [searchKey(text)] : [])).join('\t');
}

/** Fewer digits than this are a size or a quantity, in which a point or a stroke matters. */
const SHORTEST_BARE_NUMBER = 6;

/** A search word as typed, and without its separators if it looks like a code. */
export function spellingsOf(word: string): string[] {
  const bare = withoutSeparators(word);
  const isCode = /\d/.test(bare) && (/\D/.test(bare) || bare.length >= SHORTEST_BARE_NUMBER);
  return isCode && bare !== word ? [word, bare] : [word];
}

export interface SeriesPrefix {
  id: number;
  prefix: string;
}

/** The numbers that a search could be, whatever its hyphens and zeros. Digits alone are a number of every series. */
export function numbersMeant(
  typed: string,
  all: readonly SeriesPrefix[],
): [seriesId: number, sequence: number][] {
  const text = searchKey(typed);
  const bare = withoutSeparators(text);
  const readings = all.flatMap(({ id, prefix }) => {
    const start = withoutSeparators(searchKey(prefix));
    const rests = bare.startsWith(start) ? [bare.slice(start.length), text] : [text];
    return rests.filter((digits) => /^\d{1,15}$/.test(digits)).map((digits) => ({ id, digits }));
  });
  // Where there are series GP and GP/26, the hyphen in GP-261 says which is meant.
  const asTyped = readings.filter(
    ({ digits }) => text.split(SEPARATORS).at(-1) === digits && digits !== text,
  );
  return (asTyped.length > 0 ? asTyped : readings).map(({ id, digits }) => [id, Number(digits)]);
}
