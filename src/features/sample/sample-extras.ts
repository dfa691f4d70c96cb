import type { Command } from '@/data/books/books';
import { createItem, type NewItem } from '@/data/items/new-items';
import { issuePass } from '@/data/records/passes';
import { recordReturn } from '@/data/records/returns';
import { transferStock } from '@/data/records/transfers';
import { setChallans } from '@/data/settings/challans';
import { addStore } from '@/data/stores/stores';
import { shiftDay, type Day } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';
import { FIRST_STORE } from '@/domain/items/stock';
import { BY_HAND } from '@/domain/records/header';
import { newFreeLine, type LineValues } from '@/domain/records/lines';
import { EMPTY_HEADER, NO_DUE_DATE, type TypedHeader } from '@/domain/records/record';
import { t } from '@/i18n/t';

export type Run = <Input, T>(command: Command<Input, T>, input: NoInfer<Input>) => Promise<T>;

function line(itemId: number, quantity: number): LineValues {
  return { itemId, quantity: `${quantity}`, remark: '' };
}

function header(values: Partial<TypedHeader>): TypedHeader {
  return { ...EMPTY_HEADER, issuedBy: t('sample.issuedBy'), vehicleNo: 'VAN3350', ...values };
}

/** One day on which the merchant uses batches, serial numbers, a second store, job work and a challan, once each. */
export async function tradeInEveryWay(
  run: Run,
  day: Day,
  ids: { pipe: number; rebar: number },
): Promise<void> {
  const add = (
    name: 'sealant' | 'level' | 'stirrup',
    category: 'plumbing' | 'tools' | 'steel',
    values: Partial<NewItem>,
  ): Promise<number> =>
    run(createItem, {
      ...EMPTY_ITEM,
      name: t(`sample.items.${name}`),
      category: t(`sample.categories.${category}`),
      ...values,
    });
  const sealant = await add('sealant', 'plumbing', {
    sku: 'SEA-280',
    shelf: 'A2',
    packs: [{ name: t('sample.carton'), size: '24', barcodes: ['SEA-280-C'] }],
    tracking: 'batch',
    openingLots: [
      { code: 'B-104', quantity: '60', expiresOn: shiftDay(day, 45) },
      { code: 'B-131', quantity: '120', expiresOn: shiftDay(day, 300) },
    ],
    taxCode: '3214',
    rate: '185',
    taxRate: '18',
  });
  const level = await add('level', 'tools', {
    sku: 'LVL-01',
    shelf: 'C1',
    tracking: 'serial',
    openingLots: [{ code: 'LV-01', through: 'LV-04' }],
  });
  const stirrup = await add('stirrup', 'steel', { sku: 'STL-ST' });

  const yard = await run(addStore, { name: t('sample.yard'), firstName: t('sample.mainStore') });
  await run(transferStock, {
    header: header({}),
    storeId: FIRST_STORE,
    toStoreId: yard,
    lines: [line(ids.pipe, 120)],
  });

  await run(setChallans, true);
  await run(issuePass, {
    header: header({ partyName: t('sample.parties.depot') }),
    lines: [line(sealant, 30)],
  });
  await run(setChallans, false);

  const pump = { ...newFreeLine([], t('sample.pump'), { code: 'pcs', wholeOnly: true }), quantity: '1' };
  await run(issuePass, {
    header: header({ partyName: t('sample.parties.workshop'), vehicleNo: BY_HAND, dueOn: NO_DUE_DATE }),
    lines: [line(level, 1), pump],
  });

  const terms = { purpose: t('sample.bending'), dueOn: NO_DUE_DATE, gross: '2350', tare: '1850' };
  const job = await run(issuePass, {
    header: header({ partyName: t('sample.parties.bender'), ...terms }),
    lines: [line(ids.rebar, 500)],
  });
  await run(recordReturn, {
    passId: job.id,
    lines: [{ itemId: ids.rebar, quantity: '480', madeInto: [line(stirrup, 520)] }],
    datedOn: day,
    note: '',
  });
}
