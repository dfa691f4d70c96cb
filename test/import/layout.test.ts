import { findingsOf, itemsOf, plan, refusals, workbook } from './support';

test.each([
  'Item Code;Item Description;UOM;Closing Qty;Item Group;Min. Stock;Remarks',
  'Código;Descripción;Unidad de medida;Existencias;Familia;Stock mínimo;Observaciones',
  'Cód. Produto;Descrição do produto;Unid.;Qtde;Grupo;Estoque mínimo;Obs.',
  'Référence;Désignation;Unité;Qté en stock;Catégorie;Seuil d’alerte;Remarques',
  'Art.-Nr.;Artikelbezeichnung;ME;Lagerbestand;Warengruppe;Mindestbestand;Bemerkung',
  'Артикул;Наименование;Ед. изм.;Кол-во;Группа;Минимальный остаток;Примечание',
  'رقم الصنف;اسم الصنف;الوحدة;الرصيد;التصنيف;حد الطلب;ملاحظات',
  'आइटम कोड;वस्तु का नाम;इकाई;मात्रा;श्रेणी;न्यूनतम स्टॉक;टिप्पणी',
  '物料编码;物料名称;计量单位;库存数量;类别;安全库存;备注',
  'product_id;productName;unit;units_in_stock;category_name;reorderPoint;comments',
])('knows the headings %s', async (headings) => {
  const { items } = await plan(`${headings}\nK-1;Red sand;kg;7,5;Yard;2;Dry`);
  expect(items.map(({ item }) => item)).toMatchObject([
    {
      sku: 'K-1',
      name: 'Red sand',
      unit: { code: 'kg' },
      opening: 7500,
      category: 'Yard',
      threshold: 2000,
      notes: 'Dry',
    },
  ]);
});

test.each([
  'SKU,Name,Stock value,Qty reserved,Incoming qty,Qty per box,Max stock,Qty\nK-1,Nut,90,2,3,4,5,7',
  'SKU,Name,Opening stock,Qty in,Qty out,Balance\nK-1,Nut,5,4,2,7',
  'SKU,Name,Available,On hand\nK-1,Nut,5,7',
  'SKU,Name,in_stock,qty\nK-1,Nut,1,7',
  'SKU,Supplier name,Warehouse name,Item,Stock status,Stock\nK-1,Acme,Main,Nut,Low,7',
  'Sr No,Item,Description,HSN code,Qty\n1,K-1,Nut,7318,7',
  'Nr.,Beschreibung,Lagerbestand,Menge in Auftrag\nK-1,Nut,7,3',
  'SKU,Name,Open stock,Total stock,Closing stock\nK-1,Nut,5,9,7',
  'EAN,Name,Qty\nK-1,Nut,7',
  'Code,Name,Opening,,Closing,\n,,Qty,Value,Qty,Value\nK-1,Nut,5,50,7,70',
  ',,Minimum,Current\nCode,Name,Stock,Stock\nK-1,Nut,5,7',
  'Item,Item,Stock\nCode,Name,Qty\nK-1,Nut,7',
  '编码,名称,数量\nCode,Name,Qty\nK-1,Nut,7',
  'Warehouse:,Main\nCode,Name,Qty\nK-1,Nut,7',
  'Code,Name,Qty\n1,2,3\nK-1,Nut,7',
  'Code, Name, Qty\nK-1, "Nut", 7',
])('finds the columns of %j', async (file) => {
  expect(itemsOf(await plan(file))).toEqual(['K-1|Nut|7 pcs']);
});

test('serial numbers are not SKUs', async () => {
  const planned = await plan('S.No.,Item,Particulars,Qty\n1,1,Nut,7\n2,2,Bolt,8');
  expect(findingsOf(planned)).toEqual(['2 repaired skuGenerated', '3 repaired skuGenerated']);
});

test.each([
  ['whichQuantityColumn', 'SKU,Name,Stock north,Stock south\nA,Nut,1,2'],
  ['whichQuantityColumn', 'SKU,Name,Voorraad\nA,Nut,5'],
  ['whichQuantityColumn', 'SKU,Name,In stock\nA,Nut,1\nB,Bolt,0'],
  ['whichQuantityColumn', 'SKU,Name,Amount\nA,Nut,5'],
  ['whichSkuColumn', 'Kennung,Name,Qty\nK-1,Nut,5'],
  ['whichNameColumn', 'SKU,Omschrijving,Qty\nA,Nut,5'],
  ['whichDecimalMark', 'SKU;Name;Qty;Unit\nA;Sand;1.250;kg'],
  ['whichDecimalMark', 'SKU,Name,Qty,Unit\nA,Tile,2.125,box'],
  ['whichDecimalMark', 'SKU;Name;Qty;Unit\nA;Nut;5.000;pcs'],
  ['whichDecimalMark', 'SKU;Name;Qty\nA;Sand;1.5\nB;Lime;2,5\nC;Grit;1,250'],
])('asks %s of %j', async (question, file) => {
  expect(await refusals(file)).toEqual([question]);
});

test.each([
  ['SKU;Name;Qty;Unit\nA;Sand;1.250;kg\nB;Lime;2,5;kg', '1250 kg'],
  ['SKU;Name;Qty;Unit\nA;Sand;1.250;kg\nB;Lime;2.5;kg', '1.25 kg'],
  ['SKU;Name;Qty;Unit;Price\nA;Sand;1.250;kg;9,90', '1250 kg'],
  ['SKU;Name;Qty;Unit\nA;Nut;1.250;Stk', '1250 pcs'],
  ['SKU,Name,Qty\nA,Nut,"1,234"', '1234 pcs'],
  ['SKU,Name,Qty\nA,Nut,"1,00,000"', '100000 pcs'],
  ['SKU,Name,Qty (kg)\nA,Sand,1.005', '1.005 kg'],
])('judges the decimal mark of %j', async (file, quantity) => {
  expect(itemsOf(await plan(file))[0]?.split('|')[2]).toBe(quantity);
});

test('the user’s choices answer the questions', async () => {
  const file = 'K-1;Sand;1.250;kg\nK-2;Lime;3;kg';
  expect(await refusals(file)).toContain('whichNameColumn');
  const columns = [{ sku: 0, name: 1, quantity: 2, unit: 3 }];
  expect(itemsOf(await plan(file, { columns, decimalMark: ',' }))).toEqual([
    'K-1|Sand|1250 kg',
    'K-2|Lime|3 kg',
  ]);
});

test('takes the stock sheet over a log, and asks between two stores', async () => {
  const list = (quantity: number) => [
    ['SKU', 'Name', 'Qty'],
    ['A', 'Nut', quantity],
  ];
  expect(
    itemsOf(
      await plan(
        workbook({
          Sales: [
            ['Date', 'Name', 'Qty'],
            ['Monday', 'Nut', 1],
          ],
          Main: list(2),
        }),
      ),
    ),
  ).toEqual(['A|Nut|2 pcs']);
  expect(await refusals(workbook({ Used: list(1), Stock: list(2) }))).toEqual(['whichSheet']);
  const stores = workbook({ North: list(1), South: list(2) });
  expect(await refusals(stores)).toEqual(['whichSheet']);
  expect(itemsOf(await plan(stores, { sheets: ['South'] }))).toEqual(['A|Nut|2 pcs']);
});
