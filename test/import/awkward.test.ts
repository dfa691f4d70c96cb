import { awkward, AWKWARD_RESULTS } from './awkward-files';
import { itemsOf, plan, refusals } from './support';

test.each(AWKWARD_RESULTS)('%s gives %i items', async (name, items, totals) => {
  const planned = await plan(awkward(name));
  expect(planned.findings.filter(({ kind }) => kind === 'refused')).toEqual([]);
  expect(planned.items).toHaveLength(items);
  expect(Object.fromEntries([...planned.totals].map(([unit, sum]) => [unit, sum / 1000]))).toEqual(totals);
});

test('groups become categories, and variants are named', async () => {
  const details = async (name: string, field: 'name' | 'category') =>
    (await plan(awkward(name))).items.map(({ item }) => item[field]).join();
  expect(await details('tally-summary.xlsx', 'category')).toBe('Cables,Cables,Fittings,Fittings,Fittings,');
  expect(await details('shop-variants.csv', 'name')).toBe('Work glove S,Work glove M,Work glove L,Tape');
});

test('two sheets raise a question, and both can be taken', async () => {
  const file = awkward('two-sheets.xlsx');
  expect(await refusals(file)).toEqual(['whichSheet']);
  expect(itemsOf(await plan(file, { sheets: ['Electrical', 'Stock'] }))).toEqual([
    'E-1|Switch|4 pcs',
    'E-2|Socket|5 pcs',
    'S-1|Sand|4 pcs',
  ]);
});

test.each(['damaged-checksum.xlsx', 'damaged-stream.xlsx'])('%s is refused as damaged', async (name) => {
  expect(await refusals(awkward(name))).toEqual(['workbookDamaged']);
});
