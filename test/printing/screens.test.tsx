import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createItem } from '@/data/items/new-items';
import { getSignatures } from '@/data/records/signatures';
import type { Books } from '@/data/books/books';
import { getChallanSetup } from '@/data/settings/challans';
import { EMPTY_ITEM } from '@/domain/items/item';
import { code128 } from '@/printouts/layout/codes';

import { dialogs } from '../fakes/dialogs';
import { disk } from '../fakes/disk';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';
import { latestRecord } from '../passes/latest-record';
import { allRows } from '../support/rows';

let books: Books;

beforeEach(async () => {
  await wipeDevice();
  books = await openDeviceBooks();
  await setUpBusiness(books, {}, { prefix: 'GP/26-27' });
  await issue(books, [[await addItem(books, { sku: 'BLT-10', name: 'Hex bolt', opening: '50' }), 5]]);
  await addItem(books, { sku: 'پائپ-12', name: 'Pipe' });
  await launch();
});

async function openPass() {
  await press('History');
  await press(/GP\/26-27-00001/);
}

/** Presses a button, and gives what reaches the dialog. */
async function sentBy<T>(button: string | RegExp | RegExp, received: T[]) {
  const before = received.length;
  await press(button);
  await waitFor(() => expect(received).toHaveLength(before + 1), { timeout: 15_000 });
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true })).toEqual([]));
  return received.at(-1)!;
}

async function choose(menu: string | RegExp, choice: string) {
  await press(menu);
  await press(new RegExp(`${choice}$`));
}

test('expo-print receives the page box of each paper', async () => {
  await openPass();
  for (const [paper, width, height] of [
    ['A5', 420, 595],
    ['Letter', 612, 792],
    ['80 mm', 227],
    ['58 mm', 164],
    ['A4', 595, 842],
  ] as const) {
    await choose(/^Paper: /, paper);
    const job = await sentBy('Print', dialogs.printed);
    expect(job).toMatchObject({ name: 'GP-26-27-00001.pdf', width, height: height ?? job.height });
    expect(job.height).toBeLessThan(850);
    expect(job.html).toContain(`@page{size:${width}pt ${job.height}pt;margin:0}`);
  }
});

test('Print follows Settings, Share gives one copy on the same paper, and the test page changes nothing', async () => {
  await press('Settings');
  await press(/Paper and copies/);
  await press('58 mm');
  await screen.findByRole('button', { name: '58 mm', selected: true });
  await press('3');
  await see(/^Three copies/);
  const before = await allRows(books);
  expect(await sentBy('Print a test page', dialogs.printed)).toMatchObject({
    width: 164,
    html: expect.stringContaining('TEST PAGE'),
  });
  expect(await allRows(books)).toEqual(before);

  await press('Back');
  await openPass();
  await press('Preview');
  await see('58 mm, 3 pages');
  const printed = await sentBy('Print', dialogs.printed);
  expect(printed.width).toBe(164);
  expect(printed.html.match(/\S+ COPY/g)).toHaveLength(3);
  const shared = await sentBy('Share', dialogs.shared);
  expect(shared).toMatchObject({ name: 'GP-26-27-00001.pdf', width: 164 });
  expect(shared.html).not.toContain('COPY');
});

test('a pass is shared as text, and a full disk is reported', async () => {
  await openPass();
  await press('More');
  expect(await sentBy(/Share as text/, dialogs.sharedTexts)).toMatch(
    /^Northgate Stores\nGate pass GP\/26-27-00001\n.+\n\nReceiver: Site office\nVehicle: MH12AB1234\n\n1\. Hex bolt \(BLT-10\): 5 pcs\n\nTotal: 1 line · 5 pcs\nCheck code: [\dA-F-]{14}$/,
  );
  disk.full = true;
  await press('Export PDF');
  await see(/^Storage is full/);
});

test('a signature is drawn, saved once, and printed', async () => {
  await openPass();
  await press('Sign: Driver');
  expect(await screen.findByRole('button', { name: 'Save signature' })).toBeDisabled();

  const pad = screen.getByRole('img', { name: 'Signature pad' });
  const at = (step: number) => ({ nativeEvent: { locationX: 28 * step, locationY: 56 } });
  await fireEvent(pad, 'responderGrant', at(1));
  for (const step of [2, 3, 4]) await fireEvent(pad, 'responderMove', at(step));
  await press('Save signature');

  await screen.findByRole('img', { name: 'Signed: Driver' });
  expect(screen.queryByRole('button', { name: 'Sign: Driver' })).toBeNull();
  const { driver } = await books.read(getSignatures, (await books.read(latestRecord))!.id);
  expect(driver).toBe('M50 100L50 100L100 100L150 100L200 100');
  expect((await sentBy('Print', dialogs.printed)).html).toContain(driver);
});

test('a SKU that no barcode can hold is refused by name, and prints as a QR code', async () => {
  await choose('More', 'Labels');
  await press('Add Hex bolt');
  await type('Search items to add', 'pip');
  await press('Add Pipe');
  await type('Labels for Hex bolt', 'x');
  await press('Print 1 label');
  await see('Enter a whole number from 1 to 2,000.');
  await type('Labels for Hex bolt', '30');
  await press('Print 31 labels');
  await see('The SKU پائپ-12 has letters that a barcode cannot hold. Choose QR code.');
  expect(dialogs.printed).toEqual([]);

  await press('QR code');
  const { html, width, height } = await sentBy('Print 31 labels', dialogs.printed);
  expect([width, height]).toEqual([595, 842]);
  expect(html.match(/>BLT-10</g)).toHaveLength(30);
  expect(html.match(/<section/g)).toHaveLength(2);
});

test('a pack has its own label, beside that of one unit', async () => {
  const packs = [{ name: 'carton', size: '24', barcodes: ['18901234567897'] }];
  await books.write(createItem, { ...EMPTY_ITEM, sku: 'OIL-1', name: 'Oil', packs });
  await choose('More', 'Labels');
  await press('Add Oil');
  await press('Add Oil · carton');
  await type('Labels for Oil · carton', '3');
  const { html } = await sentBy('Print 4 labels', dialogs.printed);
  expect(html.match(/1\scarton = 24\spcs/g)).toHaveLength(3);
  expect(html.split(code128('18901234567897').path)).toHaveLength(4);
});

test('delivery challans are switched on in the print settings', async () => {
  await press('Settings');
  await press(/Paper and copies/);
  await fireEvent(await screen.findByLabelText('Print passes as delivery challans'), 'valueChange', true);
  await see(/^A challan has one tax column/);
  expect(await books.read(getChallanSetup)).toEqual({ on: true, india: false });
});
