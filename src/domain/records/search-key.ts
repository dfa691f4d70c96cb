import { searchKey } from '../text';
import type { Header, Line } from './record';

type Searchable = Partial<
  Header & Record<'number' | 'paperNumber' | 'category' | 'storeName' | 'toStoreName', string>
>;

/** A number or a plate without the marks that people put in and leave out as they please. */
export function withoutSeparators(code: string): string {
  return code.replace(/[-/. ]/g, '');
}

/** Everything on a record, folded, starting with its number. Items are left out, since they have keys of their own. */
export function recordSearchKey(record: Searchable, lines: readonly Line[]): string {
  const codes = [record.number, record.vehicleNo, record.reference, record.paperNumber, record.partyPhone];
  const texts = [
    ...codes,
    ...codes.map((code) => withoutSeparators(code ?? '')),
    ...[record.partyName, record.partyCompany, record.partyAddress, record.partyTaxId, record.driverName],
    ...[record.destination, record.remarks, record.issuedBy, record.purpose, record.category],
    ...[record.storeName, record.toStoreName, record.placeOfSupply],
    ...lines.flatMap(({ itemId, name, remark, lots }) => [
      itemId === null ? name : '',
      remark,
      ...(lots ?? []).map((lot) => lot.code),
    ]),
  ];
  return [...new Set(texts)].flatMap((text) => (text ? [searchKey(text)] : [])).join('\t');
}
