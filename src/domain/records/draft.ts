import type { Quantity } from '../quantity';
import type { RecordKind } from './kinds';
import type { LateValues } from './late';
import type { LineFlow, LineValues } from './lines';
import { EMPTY_HEADER, type Header } from './record';

export type DraftKind = Extract<RecordKind, 'pass' | 'inward'>;

export const LINE_FLOW: Record<DraftKind, LineFlow> = { pass: 'issue', inward: 'inward' };

export interface ItemQuantity {
  itemId: number;
  quantity: Quantity;
}

/** A pass or an inward note as far as it has been typed. */
export interface DraftContent {
  header: Header;
  lines: LineValues[];
  late?: LateValues;
  /** Scanned codes that no item has. */
  unknown?: { code: string; scans: number }[];
  /** Whether the typist had reached the items. */
  atItems: boolean;
  /** The mistaken pass that is cancelled as this one is issued. */
  replaces?: {
    id: number;
    reason: string;
    /** Whether its goods had left by the time of a count since. */
    goodsMove?: boolean;
    /** What was out on it when the lines were made. Without this, all of it was. */
    out?: ItemQuantity[];
  };
}

export interface Draft {
  token: string;
  kind: DraftKind;
  content: DraftContent;
}

/** The issuer's name does not count, since it is filled in without being typed. */
export function isBlank({
  header,
  lines,
  late,
  unknown = [],
}: Pick<DraftContent, 'header' | 'lines' | 'late' | 'unknown'>): boolean {
  const { issuedBy, dueOn, ...texts } = header;
  const typed = [...Object.values(texts), dueOn, late?.day, late?.paperNumber];
  return lines.length === 0 && unknown.length === 0 && typed.every((text) => !text?.trim());
}

/** What stays the same from one trip to the next. */
export type Party = Pick<
  Header,
  'partyName' | 'partyCompany' | 'partyPhone' | 'vehicleNo' | 'driverName' | 'destination'
>;

/** Takes the header out of a record that holds more. */
export function headerOf(record: Header): Header {
  const fields = Object.keys(EMPTY_HEADER) as (keyof Header)[];
  return { ...EMPTY_HEADER, ...Object.fromEntries(fields.map((field) => [field, record[field]])) };
}

/** The header for another trip like this one: without what was true of that trip only. */
export function repeatedHeader(record: Header, issuedBy: string): Header {
  return { ...headerOf(record), issuedBy, reference: '', remarks: '', dueOn: record.dueOn && '' };
}
