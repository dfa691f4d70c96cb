import type { Letterhead } from '../business';
import type { Day } from '../day';
import type { Amount } from '../items/packs';
import type { Quantity } from '../quantity';
import type { NumberedKind, RecordKind } from './kinds';
import type { TaxLayout } from './values';
import type { Weights, WeightValues } from './weights';

/** `cancelled` once another record has undone it, whether its button said Cancel or Undo. */
export type RecordStatus = 'issued' | 'cancelled';

/** The `dueOn` of a returnable pass that is due back on no set day. */
export const NO_DUE_DATE = '';

/** Who the goods go to or come from, and how. The party is a pass's receiver and an inward note's supplier. */
export interface Header {
  partyName: string;
  partyCompany: string;
  partyPhone: string;
  partyAddress: string;
  partyTaxId: string;
  vehicleNo: string;
  driverName: string;
  destination: string;
  remarks: string;
  issuedBy: string;
  /** An order, invoice or e-way bill; on an inward note, the supplier's document number. */
  reference: string;
  purpose: string;
  placeOfSupply: string;
  /** A day or `NO_DUE_DATE` on a returnable pass, and null on any other. */
  dueOn: Day | null;
}

export type TypedHeader = Header & WeightValues;

export const EMPTY_HEADER: Header = {
  partyName: '',
  partyCompany: '',
  partyPhone: '',
  partyAddress: '',
  partyTaxId: '',
  vehicleNo: '',
  driverName: '',
  destination: '',
  remarks: '',
  issuedBy: '',
  reference: '',
  purpose: '',
  placeOfSupply: '',
  dueOn: null,
};

/** The part of a line that is of one batch or serial number, as it was at the time. */
export interface LineLot {
  id: number;
  code: string;
  expiresOn: Day | null;
  quantity: Quantity;
}

/** A line holds the item's name, SKU and unit as they were at the time. */
export interface Line extends Amount {
  /** Null for goods that are not stock, whose `name` describes them. */
  itemId: number | null;
  name: string;
  sku: string;
  unit: string;
  /** On a figure (a line of a count, or a "Set to"), the quantity found. */
  quantity: Quantity;
  /** On a figure, what the books said when it was taken. */
  book: Quantity | null;
  remark: string;
  /** On a figure, the id of the latest movement in the books when it was taken, and the day. */
  asOf?: number | null;
  countedOn?: Day | null;
  /** On a return or write-off, the position of the pass's line that it settles. */
  settles?: number | null;
  /** In job work, the settled goods were used up, and each line that came in their place names their position. */
  usedUp?: boolean | null;
  madeFrom?: number | null;
  /** Any of the quantity beyond the sum of these has no lot. A figure has at most one lot. */
  lots?: LineLot[] | null;
  shelf?: string | null;
  taxCode?: string | null;
  rate?: number | null;
  taxRate?: number | null;
}

export interface RecordLink {
  id: number;
  /** Empty for a kind that has no series. */
  number: string;
}

/** When a record was entered, and the day on which it counts. */
export interface RecordTime {
  enteredAt: number;
  /** Minutes ahead of UTC at entry, so that a reprint anywhere shows the same time. */
  utcOffset: number;
  day: Day;
}

/** The record that cancelled or undid another. */
export interface Undoing extends RecordTime {
  id: number;
  reason: string;
}

/** A record of any kind, whole: everything its screen shows. `dueOn` is as issued, and sealed. */
export interface BookRecord extends Header, RecordLink, RecordTime, Weights {
  kind: RecordKind;
  storeId: number;
  /** Empty where there was only one store. */
  storeName: string;
  toStoreId: number | null;
  toStoreName: string;
  /** Null on anything but a delivery challan. */
  taxLayout: TaxLayout | null;
  status: RecordStatus;
  undoing: Undoing | null;
  /** The day that it was entered with, from which `day` differs once its date is corrected. */
  firstDay: Day;
  late: boolean;
  paperNumber: string;
  /** `dueOn` after every change of due date. */
  dueNow: Day | null;
  /** On a change of date, the day to which it moved its parent. */
  newDay: Day | null;
  /** The category that a count covered, or empty for every item. */
  category: string;
  seal: string | null;
  /** What a signed pass's QR code holds after its number and check code. */
  signedText?: string | null;
  /** Null for a kind that has no printout. */
  letterhead: Letterhead | null;
  lines: Line[];
  /** The record that this one settles, undoes or changes. */
  parent: (RecordLink & { kind: RecordKind }) | null;
  replaces: RecordLink | null;
  replacedBy: RecordLink | null;
}

/** A record that has a number and a printout. */
export interface NumberedRecord extends BookRecord {
  kind: NumberedKind;
  letterhead: Letterhead;
}
