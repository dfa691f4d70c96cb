import { findingsOf, plan, styledWorkbook, workbook } from './support';

// Made-up lists in the shapes that programs export and storekeepers draw up.

/** Rows from lines of cells between bars. "5~Nos" is the number 5 in a format that shows the unit. */
const table = (text: string) =>
  text.split('\n').map((line) =>
    line
      .trimStart()
      .split('|')
      .map((cell) => {
        const [figure, unit] = cell.split('~');
        if (unit) return { t: 'n', v: Number(figure), z: `""0.00" ${unit}"` };
        return /^-?(?:0|[1-9]\d{0,8})(?:\.\d+)?$/.test(cell) ? Number(cell) : cell || undefined;
      }),
  );

async function stockIn(source: Uint8Array) {
  const planned = await plan(source);
  const items = planned.items.map(
    ({ item }) =>
      `${item.category && `${item.category}: `}${item.name} ${item.opening / 1000} ${item.unit.code}`,
  );
  return [...items, ...findingsOf(planned).filter((finding) => finding.includes('refused'))].join(', ');
}

const tally = (rows: string) =>
  table(`*Example Stores & Equipment
  12, Market Road
  *Stock Summary
  1-Apr-26 to 31-Dec-26
  |Finished Goods
  |Example Stores & Equipment
  *Particulars|1-Apr-26 to 31-Dec-26
  |Closing Balance
  |Quantity|Rate|Value
  ${rows}`);

const NESTED = `*Hardware|||1300
  >*Bolts|20~Nos|10|200
  >>Bolt red|10~Nos|10|100
  >>Bolt blue|10~Nos|10|100
  >Wire|5.5~Kgs|200|1100
  *Cloth|3~Thaan|50|150
  >Linen|3~Thaan|50|150
  Tile|40~Sq.Ft|2|80
  *Grand Total|||1530`;
const NESTED_STOCK =
  'Bolts: Bolt red 10 pcs, Bolts: Bolt blue 10 pcs, Hardware: Wire 5.5 kg, Cloth: Linen 3 Thaan, Tile 40 Sq.Ft';

test.each([
  ['groups within groups', NESTED, NESTED_STOCK],
  [
    'items that happen to add up',
    'Nut|10~Nos|5|50\nPin|4~Nos|5|20\nClip|6~Nos|5|30\nGland\n*Grand Total|20~Nos||100',
    'Nut 10 pcs, Pin 4 pcs, Clip 6 pcs, Gland 0 pcs',
  ],
  [
    'godowns under items',
    '*Bolts|9~Nos||9\n>Nut|7~Nos|1|7\n>>Main Location|5~Nos|1|5\n>>Yard|2~Nos|1|2\n>Pin|2~Nos|1|2\n>>Main Location|2~Nos|1|2',
    'Bolts: Nut 7 pcs, Bolts: Pin 2 pcs',
  ],
  [
    'godowns under bold items',
    '*Nut|7~Nos|1|7\n>Main Location|5~Nos|1|5\n>Yard|2~Nos|1|2\n*Pin|2~Nos|1|2\n>Main Location|2~Nos|1|2',
    'Nut 7 pcs, Pin 2 pcs',
  ],
  [
    'groups alone',
    '*Goods|||125\n*Metals|12~Kgs|5|60\n*Grand Total|||185',
    '10 refused closedGroup, 11 refused closedGroup',
  ],
  [
    'a closed group of mixed units',
    '*Goods|||125\n*Bolts|7~Nos||7\n>Nut|7~Nos|1|7',
    'Bolts: Nut 7 pcs, 10 refused closedGroup',
  ],
  [
    'items under godowns',
    '*Main Location|10~Nos||10\n>Nut|6~Nos|1|6\n>Pin|4~Nos|1|4\n*Pune|5~Nos||5\n>Nut|3~Nos|1|3\n>Pin|2~Nos|1|2',
    'Nut 9 pcs, Pin 6 pcs',
  ],
  [
    'two units in a cell',
    'Pen|2 Box 5 Pcs|100|250\nRice|5 Kg 250 gm|40|210\nClip|1 Box 3 Pcs\n*Grand Total|||460',
    'Pen 25 pcs, Rice 5.25 kg, 12 refused packSizeUnknown',
  ],
  [
    'godowns under an item in two units',
    'Pen|2 Box 5 Pcs|100|250\n>Main Location|2 Box|100|200\n>Pune|0 Box 5 Pcs|100|50',
    'Pen 25 pcs',
  ],
  ['a group that was not opened', '*Bolts|90~Nos||90\nNut|7~Nos|1|7', 'Nut 7 pcs, 10 refused closedGroup'],
])('a Stock Summary with %s', async (_, rows, stock) => {
  expect(await stockIn(styledWorkbook(tally(rows)))).toBe(stock);
});

test('a Stock Summary without bold or indents shows its groups by their sums', async () => {
  expect(await stockIn(workbook({ Stock: tally(NESTED.replace(/[*>]/g, '')) }, 'biff8'))).toBe(NESTED_STOCK);
});

test.each([
  [
    'Busy',
    `Example Traders
   Stock Status
   As On : 31-12-2026|||All MC
   Item Details|Parent Group|Op. Qty.|Qty. In|Qty. Out|Cl. Qty.|Unit|Price|Amount
   Elbow 1in|PVC|5|9|2|12|Pcs.|4|48
   Solvent|PVC|0|1|3|-2|Tin|9|-18
   Totals||5|10|5|10|||30`,
    'PVC: Elbow 1in 12 pcs, PVC: Solvent 0 Tin',
  ],
  [
    'Marg',
    `EXAMPLE PHARMACY
   STOCK REPORT AS ON DATE 19/08/2026
   Code|Product Name|Unit|Current Stock|Sales Scheme||Cost Price|M.R.P.|Company|Rack No.
   ||||Deal|Free
   A001|CALM 10|STRI|14|0|0|18.087|25|ACME|R1
   A002|COUGH SYP|BTL|3|10|1|40|55|ACME|R2
   Continued..2
   EXAMPLE PHARMACY
   Code|Product Name|Unit|Current Stock|Sales Scheme||Cost Price|M.R.P.|Company|Rack No.
   ||||Deal|Free
   A003|GAUZE|PCS|-|0|0|4|5|ACME`,
    'CALM 10 14 STRI, COUGH SYP 3 BTL, GAUZE 0 pcs',
  ],
  [
    'Zoho',
    `Item ID|Item Name|SKU|Product Type|Item Type|Inventory Account|Weight unit|Usage unit|Opening Stock|Opening Stock Value|Stock On Hand|Status
   1460000000026049|Desk|D-1|goods|Inventory|Inventory Asset|kg|pcs|9|900|4|Active
   1460000000026050|Fitting||service|Sales||kg|||||Active`,
    'goods: Desk 4 pcs, service: Fitting 0 pcs',
  ],
  [
    'Vyapar',
    `Item name*|Item code|Current stock quantity|Base Unit (x)|Secondary Unit (y)|Conversion Rate (n) (x = ny)
   Soap||1.3333|BOX|PIECES|12
   Rice||2.5|KILOGRAMS|GRAMS|1000
   Pen||2|BOX|PIECES|10`,
    'Soap 16 pcs, Rice 2.5 kg, Pen 20 pcs',
  ],
  [
    'Shopify',
    `Handle|Title|Option1 Name|Option1 Value|SKU|Variant Weight Unit|Location|Available (not editable)|On hand (current)|On hand (new)
   cap|Cap|Size|M|C-M|kg|Shed|2|3
   cap|Cap|Size|M|C-M|kg|Shop|2|2
   cap|Cap|Size|L||kg|Shed|not stocked|not stocked
   cap|Cap|Size|L||kg|Shop|1|1`,
    'Cap M 5 pcs, Cap L 1 pcs',
  ],
  [
    'a register with sections',
    `Sl No|Name of material|Balance|In what
   |PVC
   1|Elbow|4|Nos
   2|Pipe|12.5|Mtr
   |GI
   1|Elbow|6|"
   2|Union`,
    'PVC: Elbow PVC 4 pcs, GI: Elbow GI 6 m, PVC: Pipe 12.5 m, GI: Union 0 pcs',
  ],
  [
    'a register that names only the first lot',
    `Code|Item|Batch|Qty
   K-1|Resin|B1|4
   ||B2|5
   K-2|Wax|B7|1`,
    'Resin 9 pcs, Wax 1 pcs',
  ],
  [
    'a sheet whose header was sorted into the middle',
    `A-1|Anvil|2
   Code|Name|Qty
   D-1|Drill|3`,
    'Anvil 2 pcs, Drill 3 pcs',
  ],
  [
    'a sheet with subtotals above their items',
    `Item|Qty|Rate
   *Oils|10
   Gear oil|4|9
   Funnel
   Chain oil|6|9`,
    'Oils: Gear oil 4 pcs, Oils: Funnel 0 pcs, Oils: Chain oil 6 pcs',
  ],
  [
    'a numbered list that is signed',
    'No|Item|Qty\n1|Nut|4\n2|Pin|5\nChecked by|Asha',
    'Nut 4 pcs, Pin 5 pcs',
  ],
  ['a sheet with one item in bold', 'Item|Qty\n*Nut|4\nPin|4', 'Nut 4 pcs, Pin 4 pcs'],
  [
    'a sheet whose first item has only its name',
    '*Item|Qty|Unit\nAnvil\nNut|4|Nos\nPin|4|Nos',
    'Anvil 0 pcs, Nut 4 pcs, Pin 4 pcs',
  ],
  [
    'a statement with lettered groups',
    'No|Material|Closing\nA|Cement\n1|OPC|12\n2|PPC|3\nB|Steel\n1|8 mm|2\n|Total steel|2',
    'Cement: OPC 12 pcs, Cement: PPC 3 pcs, Steel: 8 mm 2 pcs',
  ],
  ['a sheet with a line of units', 'Item|Stock\n(text)|(kg)\nSand|4', 'Sand 4 kg'],
  ['a sheet with the unit under the heading', 'Item|Stock\n|(kg)\nSand|4', 'Sand 4 kg'],
])('%s', async (_, rows, stock) => {
  expect(await stockIn(styledWorkbook(table(rows)))).toBe(stock);
});
