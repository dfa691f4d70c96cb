import { dayOf, utcOffsetAt } from '@/domain/day';
import { FIRST_STORE } from '@/domain/items/stock';
import { EMPTY_HEADER, type NumberedRecord } from '@/domain/records/record';

type Known = Pick<NumberedRecord, 'kind' | 'number' | 'letterhead' | 'lines' | 'enteredAt'> &
  Partial<NumberedRecord>;

/** A record that is not in the books, for a preview or a test page. Its id is 0. */
export function unissuedRecord(known: Known): NumberedRecord {
  const { enteredAt, day = dayOf(enteredAt), dueOn = null } = known;
  return {
    ...EMPTY_HEADER,
    ...{ id: 0, status: 'issued', undoing: null, seal: null, category: '' },
    ...{ utcOffset: utcOffsetAt(enteredAt), firstDay: day, newDay: null, late: false, paperNumber: '' },
    ...{ dueNow: dueOn, parent: null, replaces: null, replacedBy: null },
    ...{ storeId: FIRST_STORE, storeName: '', toStoreId: null, toStoreName: '' },
    ...{ grossWeight: null, tareWeight: null, taxLayout: null },
    ...known,
    day,
  };
}
