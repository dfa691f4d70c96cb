import type { LineFlow } from '../items/picking';
import type { Quantity } from '../quantity';
import type { KindWith, RecordKind } from './kinds';
import type { LateValues } from './late';
import type { LineValues } from './lines';
import { EMPTY_HEADER, type Header, type TypedHeader } from './record';

export type DraftKind = Extract<RecordKind, 'pass' | 'inward'>;

export type CrossingKind = KindWith<'crossing'>;

export const LINE_FLOW: Record<CrossingKind, LineFlow> = {
  pass: 'issue',
  inward: 'inward',
  transfer: 'issue',
};

export interface ItemQuantity {
  itemId: number;
  quantity: Quantity;
}

export interface RecordChoices {
  /** Without one, the store that was used last. */
  storeId?: number;
  /** Where a transfer goes. */
  toStoreId?: number;
  /** False keeps a pass plain although delivery challans are on. */
  challan?: boolean;
}

/** A pass, an inward note or a transfer as far as it has been typed. */
export interface DraftContent extends RecordChoices {
  header: TypedHeader;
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
    /** What was out on it when the lines were made. Without this, all of it was. */
    out?: ItemQuantity[];
  };
}

export interface Draft {
  token: string;
  kind: CrossingKind;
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

/** Takes the header out of a record that holds more, or fills out that of an earlier version's draft. */
export function headerOf(record: TypedHeader): TypedHeader {
  const all = [...Object.keys(EMPTY_HEADER), 'gross', 'tare'] as (keyof TypedHeader)[];
  const fields = all.filter((field) => record[field] !== undefined);
  return { ...EMPTY_HEADER, ...Object.fromEntries(fields.map((field) => [field, record[field]])) };
}

/** The header for another trip like this one: without what was true of that trip only. */
export function repeatedHeader(record: Header, issuedBy: string): Header {
  return { ...headerOf(record), issuedBy, reference: '', remarks: '', dueOn: record.dueOn && '' };
}
