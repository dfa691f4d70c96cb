import type { PartyValues } from '../../parties/party';
import { cellText, type GridRow } from '../grid';
import { MAX_HEADER_ROW } from '../limits';
import { Phrases, wordsOf } from '../phrases';

export type PartyField = keyof PartyValues;
/** Each field's columns. Only an address has several. */
export type PartyColumns = Record<PartyField, number[]>;

const PARTY = `party, ledger, account, customer, client, vendor, supplier, receiver, particulars, cliente, proveedor,
  fornecedor, fournisseur, kunde, lieferant, контрагент, عميل, مورد, पार्टी, ग्राहक, پارٹی`;
const NAME = 'name, nombre, nome, nom, наименование, اسم, नाम, نام, 名称';

/** Best first. A column goes to the first field that wants it, so "Company name" is no name. */
const WORDS: Record<PartyField, (string | { whole: string })[]> = {
  taxId: [
    `gstin, gst no, gst number, tax id, tax no, tax number, vat no, vat number, vat id, trn, ntn, nif, cif, rfc, nit, ruc, cnpj,
    identificación fiscal, id fiscal, инн, ضريبي, टैक्स आईडी, टैक्स नंबर, ٹیکس نمبر, ٹیکس آئی ڈی`,
    { whole: 'gst, vat, tin' },
  ],
  phone: [
    'mobile, mobilephone, mob, móvil, celular, मोबाइल, موبائل, جوال',
    'phone, telephone, tel, contact no, contact number, teléfono, telefone, телефон, هاتف, फ़ोन, فون, 电话',
  ],
  address: [
    'address, addr, street, city, state, pincode, pin, zip, postal code, dirección, ciudad, endereço, adresse, адрес, عنوان, पता, پتہ, پتا, 地址',
  ],
  company: ['company, firm, organisation, organization, empresa, firma, شركة, कंपनी, کمپنی, 公司'],
  name: [
    'party name, display name, customer name, supplier name, vendor name, ledger name, account name',
    { whole: `${NAME}, ${PARTY}` },
    NAME,
  ],
};
const RANKS = Object.entries(WORDS).map(
  ([field, ranks]) => [field as PartyField, ranks.map((rank) => new Phrases(rank))] as const,
);
const never = new Phrases('shipping, email, e mail, type, group, bank, state code, item, product');

function columnsOf(row: GridRow, isUsed: (column: number) => boolean): PartyColumns {
  const headings = row.map((cell, index) => ({ index, words: wordsOf(cellText(cell)) }));
  let free = headings.filter(({ words, index }) => !never.areIn(words) && isUsed(index));
  const columns = {} as PartyColumns;
  for (const [field, ranks] of RANKS) {
    const found = ranks.flatMap((phrases) => free.filter(({ words }) => phrases.areIn(words)));
    const taken = field === 'address' ? found : found.slice(0, 1);
    columns[field] = taken.map(({ index }) => index);
    free = free.filter((heading) => !taken.includes(heading));
  }
  return columns.name.length > 0 ? columns : { ...columns, name: columns.company, company: [] };
}

/** The header of a list of parties, which is the first row that names the most fields. Its `row` is 0 where none does. */
export function findPartyHeader(rows: readonly GridRow[]): {
  row: number;
  fields: number;
  columns: PartyColumns;
} {
  const counts = rows.slice(0, MAX_HEADER_ROW).map((cells) => {
    const columns = columnsOf(cells, (column) => !/\d{3}/.test(cellText(cells[column])));
    return columns.name.length > 0 ? Object.values(columns).filter(({ length }) => length > 0).length : 0;
  });
  const fields = Math.max(0, ...counts);
  const row = fields && counts.indexOf(fields) + 1;
  const isUsed = (column: number): boolean => rows.some((cells, at) => at >= row && cellText(cells[column]));
  return { row, fields, columns: columnsOf(rows[row - 1] ?? [], isUsed) };
}
