import { eq } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import { atField, combine, ok, type Result } from '@/domain/problem';
import type { DecimalMark } from '@/domain/quantity';
import { headerOf, LINE_FLOW, type CrossingKind, type RecordChoices } from '@/domain/records/draft';
import { checkHeader } from '@/domain/records/header';
import { KINDS } from '@/domain/records/kinds';
import { checkLate, isLate, ON_TIME, type LateValues } from '@/domain/records/late';
import { checkRecordLines, type LineValues } from '@/domain/records/lines';
import type { BookRecord, Header, Line, RecordLink, TypedHeader } from '@/domain/records/record';
import { challanTax } from '@/domain/records/values';
import { checkWeights, type Weights } from '@/domain/records/weights';

import { enterRecord, type NewRecord } from './enter';
import { getLineItems } from './line-items';
import { openLoan } from './outstanding';
import type { Db, Tx } from '../books/books';
import { partyIdFor } from '../parties/parties';
import { drafts } from '../schema';
import { CHALLANS, checkChallanNumber, ownTaxId } from '../settings/challans';
import { getPreference } from '../settings/preferences';
import {
  chooseDestination,
  chooseStore,
  getStoreChoice,
  rememberStore,
  type RecordStore,
} from '../stores/stores';

/** A pass, an inward note or a transfer as typed. */
export interface RecordValues extends RecordChoices {
  header: TypedHeader;
  lines: readonly LineValues[];
  late?: LateValues;
  /** The draft that this record finishes. */
  draftToken?: string;
}

type Tax = Pick<BookRecord, 'taxLayout' | 'placeOfSupply'>;
type Destination = Pick<BookRecord, 'toStoreId' | 'toStoreName'>;

/** A record as it will be entered. */
export interface Crossing extends Header, Weights, RecordStore, Destination, Tax, LateValues {
  late: boolean;
  lines: Line[];
}

async function checkChallan(db: Db, header: Header): Promise<Result<Tax>> {
  const tax = challanTax(await ownTaxId(db), header);
  const fits =
    tax.taxLayout === 'single'
      ? ok()
      : await checkChallanNumber(db, header.dueOn === null ? 'pass' : 'returnable');
  return fits.ok ? ok(tax) : fits;
}

export interface CrossingQuery {
  kind: CrossingKind;
  values: RecordValues & { replaces?: { id: number } };
  today: Day;
  mark: DecimalMark;
}

/** The whole check of a typed record, which Review shows and the command enters. */
export async function previewCrossing(
  db: Db,
  { kind, values, today, mark }: CrossingQuery,
): Promise<Result<Crossing>> {
  const choice = await getStoreChoice(db);
  const store = atField('storeId', chooseStore(choice, values.storeId));
  if (!store.ok) return store;

  const { late = ON_TIME } = values;
  const day = late.day || today;
  const isChallan = KINDS[kind].valued && values.challan !== false && (await getPreference(db, CHALLANS));
  const items = await getLineItems(db, {
    ids: values.lines.map((line) => line.itemId),
    late: isLate(late, today) ? { ...late, day } : undefined,
    replacesId: values.replaces?.id,
  });
  const rules = {
    flow: LINE_FLOW[kind],
    mark,
    storeId: store.value.storeId,
    day,
    late: isLate(late, today),
    values: isChallan,
  };
  const checked = combine({
    to: KINDS[kind].betweenStores
      ? chooseDestination(choice, store.value, values.toStoreId)
      : ok<Destination>({ toStoreId: null, toStoreName: '' }),
    header: checkHeader(headerOf(values.header), kind, day),
    weights: checkWeights(values.header, mark),
    lines: checkRecordLines(values.lines, items, rules),
    when: checkLate(late, today),
  });
  if (!checked.ok) return checked;

  const { to, header, weights, lines, when } = checked.value;
  header.destination ||= choice.stores.find(({ id }) => id === to.toStoreId)?.address ?? '';
  const tax = isChallan ? await checkChallan(db, header) : ok({ taxLayout: null, placeOfSupply: '' });
  return tax.ok ? ok({ ...header, ...weights, ...store.value, ...to, ...tax.value, ...when, lines }) : tax;
}

/** Checks and enters goods that cross the gate: out on a pass, in on an inward note, or to another store. */
export async function recordCrossing(
  tx: Tx,
  kind: CrossingKind,
  values: RecordValues,
): Promise<Result<RecordLink>> {
  const checked = await previewCrossing(tx.db, { kind, values, today: dayOf(tx.now), mark: tx.decimalMark });
  return checked.ok ? enterCrossing(tx, { kind, ...checked.value }, values.draftToken) : checked;
}

export async function enterCrossing(
  tx: Tx,
  crossing: Crossing & Pick<NewRecord, 'kind' | 'takenUpBy'> & { replacesId?: number },
  draftToken?: string,
): Promise<Result<RecordLink>> {
  const { db } = tx;
  const partyId = crossing.toStoreId === null ? await partyIdFor(db, crossing, crossing.replacesId) : null;
  const entered = await enterRecord(tx, { ...crossing, partyId });
  if (!entered.ok) return entered;

  if (crossing.dueOn !== null) await openLoan(db, entered.value.id, crossing.lines);
  if (draftToken !== undefined) await db.delete(drafts).where(eq(drafts.token, draftToken));
  await rememberStore(tx, crossing);
  return ok(entered.value);
}
