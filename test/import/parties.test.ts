import { partiesTable } from '@/common/tables/parties-table';
import { saveParties } from '@/data/parties/party-edits';
import { findPartyHeader } from '@/domain/import/parties/party-columns';
import { planParties } from '@/domain/import/parties/party-plan';
import { speak } from '@/i18n/languages';
import { readFile } from '@/spreadsheets/read-file';
import { tableFile } from '@/spreadsheets/table-file';

import { must } from '../support/books';
import { openNodeBooks } from '../support/node-books';

async function read(source: string | Uint8Array) {
  const [sheet] = must(
    await readFile({ name: 'parties', bytes: new Uint8Array(Buffer.from(source)) }),
  ).sheets;
  const { row, columns } = findPartyHeader(sheet!.rows);
  const { parties, findings } = planParties(sheet!, row, columns);
  return {
    parties: [...parties.values()],
    findings: findings.map((one) => `${one.row} ${one.problem.code}`),
  };
}

test.each([
  ['Party\nAcme', 'Acme||||'],
  ['Company,Mobile No\nAcme,98765', 'Acme||98765||'],
  [
    'Example Traders\nSl No;Name of Ledger;Address;State Name;Pincode;GSTIN/UIN\n1;Acme;4 Mill Road;Kerala;682001;32AAA',
    'Acme|||4 Mill Road, Kerala, 682001|32AAA',
  ],
  [
    'First Name,Display Name,Company Name,Email Address,Phone,MobilePhone,Billing Address,Shipping Address\nA,Asha,Acme,a@b.c,123,,Mill Road,Dock',
    'Asha|Acme|123|Mill Road|',
  ],
])('reads the party in %j', async (file, party) => {
  expect((await read(file)).parties.map((one) => Object.values(one).join('|'))).toEqual([party]);
});

test('every row is a party or is listed', async () => {
  const { parties, findings } = await read(
    'Name,Phone\nAcme,\nACME,123\n,456\nBolt Co,9.19E+11\nA, B and C,7\nTotal,',
  );
  expect(parties).toMatchObject([
    { name: 'Acme', phone: '123' },
    { name: 'Bolt Co', phone: '' },
  ]);
  expect(findings).toEqual([
    '1 notAParty',
    '3 addedUp',
    '4 noName',
    '5 detailLeftOut',
    '6 extraCells',
    '7 notAParty',
  ]);
});

describe.each(['en', 'hi', 'ur', 'ar', 'es'] as const)('parties exported in %s', (language) => {
  test.each(['csv', 'xlsx'] as const)('import back unchanged from %s', async (format) => {
    await speak(language, () => {});
    const { books } = await openNodeBooks();
    const party = {
      name: '=Asha',
      company: 'Acme, Ltd',
      phone: '+91 098765',
      address: '4, Mill Road\n682001',
      taxId: '007',
    };
    must(await books.write(saveParties, [party]));
    const { bytes } = must(await tableFile(partiesTable(books), { name: 'Parties', format }));
    expect((await read(bytes)).parties).toEqual([party]);
  });
});
