import type { Letterhead } from '../business';
import type { Day } from '../day';
import type { Quantity } from '../quantity';

/** Each kind has a number series of its own. A return and a write-off settle part of a returnable pass. */
export const RECORD_KINDS = ['pass', 'inward', 'return', 'writeOff', 'count'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const RECORD_STATUSES = ['issued', 'cancelled'] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];

/** Who the goods go to or come from, and how. The party is a pass's receiver and an inward note's supplier. */
export interface Header {
  partyName: string;
  partyCompany: string;
  partyPhone: string;
  vehicleNo: string;
  driverName: string;
  destination: string;
  remarks: string;
  issuedBy: string;
  /** An order, invoice or e-way bill; on an inward note, the supplier's document number. */
  reference: string;
  purpose: string;
  /** Set on a returnable pass, and only there. */
  dueOn: Day | null;
}

export const EMPTY_HEADER: Header = {
  partyName: '',
  partyCompany: '',
  partyPhone: '',
  vehicleNo: '',
  driverName: '',
  destination: '',
  remarks: '',
  issuedBy: '',
  reference: '',
  purpose: '',
  dueOn: null,
};

/** A line holds the item's name, SKU and unit as they were at the time. */
export interface Line {
  itemId: number;
  name: string;
  sku: string;
  unit: string;
  /** On a count, the quantity found. */
  quantity: Quantity;
  /** On a count, the book figure when the line was counted. */
  book: Quantity | null;
  remark: string;
}

export interface RecordLink {
  id: number;
  number: string;
}

/** A numbered record, whole: everything its screen and its printout show. */
export interface BookRecord extends Header {
  id: number;
  kind: RecordKind;
  number: string;
  status: RecordStatus;
  issuedAt: number;
  /** Minutes ahead of UTC at issue, so that a reprint anywhere shows the same time. */
  utcOffset: number;
  /** On a return, the day the goods came back. */
  datedOn: Day | null;
  cancelledAt: number | null;
  cancelReason: string | null;
  /** Passes only, once issued. */
  seal: string | null;
  letterhead: Letterhead;
  lines: Line[];
  /** The pass that a return or write-off settles. */
  parent: RecordLink | null;
  replaces: RecordLink | null;
  replacedBy: RecordLink | null;
}
