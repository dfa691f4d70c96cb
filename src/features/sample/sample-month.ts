import { millisecondsInHour } from 'date-fns/constants';

import type { Command, Books } from '@/data/books/books';
import { createItem } from '@/data/items/new-items';
import { adjustStock } from '@/data/items/stock';
import { recordInward } from '@/data/records/inward';
import { issuePass } from '@/data/records/passes';
import type { RecordValues } from '@/data/records/crossing';
import { undoRecord } from '@/data/records/undo';
import { recordReturn } from '@/data/records/returns';
import { saveBusiness } from '@/data/settings/business';
import { EMPTY_LETTERHEAD } from '@/domain/business';
import { dayOf, dayStart, shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';
import { BY_HAND } from '@/domain/records/header';
import { EMPTY_HEADER, type Header } from '@/domain/records/record';
import { t } from '@/i18n/t';

import { tradeInEveryWay } from './sample-extras';
import { SAMPLE_LOGO } from './sample-logo';

/** Name, SKU, category, unit, opening stock, threshold, and how much a pass usually takes. */
const STOCK = [
  ['cement', 'CEM-50', 'cement', 'pcs', 900, 200, 40],
  ['rebar', 'STL-12', 'steel', 'kg', 6200, 1500, 350],
  ['pipe', 'PVC-110', 'plumbing', 'm', 840, 120, 36],
  ['cable', 'CBL-2.5', 'electrical', 'm', 2400, 500, 90],
  ['wire', 'STL-BW', 'steel', 'kg', 190, 120, 15],
  ['adhesive', 'ADH-20', 'cement', 'pcs', 260, 40, 12],
  ['elbow', 'PVC-E110', 'plumbing', 'pcs', 150, 100, 16],
  ['bolts', 'BLT-10', 'steel', 'box', 64, 10, 2],
  ['breaker', 'MCB-32', 'electrical', 'pcs', 120, 24, 6],
  ['whiteCement', 'CEM-W', 'cement', 'kg', 480, 100, 25],
  ['solvent', 'SOL-1', 'plumbing', 'litre', 46, 10, 2],
  ['gloves', 'GLV-12', 'tools', 'box', 38, 8, 1],
  ['valve', 'VLV-25', 'plumbing', 'pcs', 0, 12, 0],
  ['lamp', 'LED-100', 'electrical', 'pcs', 14, 4, 0],
  ['drill', 'DRL-01', 'tools', 'pcs', 6, 0, 0],
  ['helmet', 'HLM-01', 'tools', 'pcs', 18, 20, 0],
] as const;
type ItemName = (typeof STOCK)[number][0];
type Amounts = readonly (readonly [ItemName, number])[];

const SOLD = STOCK.filter((item) => item[6] > 0);
const DAYS = 28;

/** Sets up a builders' merchant and runs it for four weeks, through the same commands as the screens. */
export async function tradeForAMonth(books: Books, setClock: (time: number) => void): Promise<void> {
  const today = dayOf(Date.now());
  const at = (daysAgo: number, hour: number): void =>
    setClock(Math.min(Date.now(), dayStart(shiftDay(today, -daysAgo)).getTime() + hour * millisecondsInHour));
  async function run<Input, T>(command: Command<Input, T>, input: Input): Promise<T> {
    const result = await books.write(command, input);
    if (!result.ok) throw new Error(`The sample store was refused: ${result.problems[0]?.code}`);
    return result.value;
  }

  at(DAYS + 1, 9);
  await run(saveBusiness, {
    letterhead: {
      ...EMPTY_LETTERHEAD,
      name: t('sample.business'),
      address: t('sample.address'),
      contact: t('sample.contact'),
      logo: SAMPLE_LOGO,
    },
    series: { values: { prefix: 'SAMPLE', nextNumber: '1', width: '4' } },
  });
  const ids = {} as Record<ItemName, number>;
  for (const [name, sku, category, unit, opening, threshold] of STOCK) {
    const words = { name: t(`sample.items.${name}`), category: t(`sample.categories.${category}`) };
    ids[name] = await run(createItem, {
      ...EMPTY_ITEM,
      ...words,
      sku,
      unit,
      opening: `${opening}`,
      threshold: `${threshold}`,
    });
  }

  const paper = (header: Partial<Header>, amounts: Amounts): RecordValues => ({
    header: { ...EMPTY_HEADER, issuedBy: t('sample.issuedBy'), ...header },
    lines: amounts.map(([name, quantity]) => ({ itemId: ids[name], quantity: `${quantity}`, remark: '' })),
  });
  const workshop = { partyName: t('sample.parties.workshop'), vehicleNo: BY_HAND };
  const receivers = [
    {
      partyName: t('sample.parties.siteOffice'),
      partyCompany: t('sample.parties.riverside'),
      vehicleNo: 'TRK4821',
    },
    {
      partyName: t('sample.parties.foreman'),
      partyCompany: t('sample.parties.school'),
      vehicleNo: 'TRK1907',
    },
    { partyName: t('sample.parties.depot'), vehicleNo: 'VAN3350' },
  ];

  let passes = 0;
  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    for (let trip = 0; trip < (daysAgo % 7 === 3 ? 0 : 1 + ((daysAgo + 1) % 2)); trip++) {
      at(daysAgo, 9.25 + trip * 2.5 + (daysAgo % 5) / 4);
      const load = SOLD.filter((_, index) => (index + passes) % 6 === 0 || (index === 0 && passes % 3 === 1));
      const amounts = load.map((item) => [item[0], item[6]] as const);
      const { id } = await run(issuePass, paper(receivers[passes++ % receivers.length] ?? workshop, amounts));
      if (daysAgo === 2) await run(undoRecord, { id, reason: t('sample.cancelReason') });
    }
    at(daysAgo, 15);
    if (daysAgo === 15) {
      const supplier = {
        partyName: t('sample.parties.supplier'),
        vehicleNo: 'TRK7764',
        reference: 'INV-2291',
      };
      await run(
        recordInward,
        paper(supplier, [
          ['cement', 500],
          ['whiteCement', 200],
          ['adhesive', 60],
        ]),
      );
    }
    if (daysAgo === 10) await tradeInEveryWay(run, shiftDay(today, -daysAgo), ids);
    if (daysAgo === 9) {
      const terms = { purpose: t('sample.purpose'), dueOn: shiftDay(today, -2) };
      const { id } = await run(
        issuePass,
        paper({ ...workshop, ...terms }, [
          ['drill', 2],
          ['lamp', 4],
        ]),
      );
      at(daysAgo, 18);
      await run(recordReturn, {
        passId: id,
        lines: [{ itemId: ids.lamp, quantity: '3' }],
        datedOn: shiftDay(today, -daysAgo),
        note: '',
      });
    }
    if (daysAgo === 5)
      await run(adjustStock, {
        itemId: ids.cement,
        mode: 'remove',
        quantity: '6',
        reason: t('sample.damaged'),
      });
  }
}
