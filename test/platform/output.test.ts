import { Platform } from 'react-native';
import { safeFileName } from '@/platform/exchange/file-name';
import { pickFile, pickStoredFile, saveFile, saveStoredFile } from '@/platform/exchange/files';
import { pickLogo } from '@/platform/exchange/logo';
import { clearOutbox, putInOutbox } from '@/platform/exchange/outbox';
import { printHtml, savePdf, sharePdf } from '@/platform/exchange/print';
import { shareFile, shareText } from '@/platform/exchange/share';
import { dialogs, INBOX, readFile } from '../fakes/dialogs';
import { CACHE, disk, OUTSIDE } from '../fakes/disk';
import { pickers } from '../fakes/pickers';

const pass = { html: '<p>One pass</p>', width: 595, height: 842, name: 'GP/26-27-00001' };
const csv = (text = 'sku') => ({
  name: 'Items.csv',
  mimeType: 'text/csv',
  bytes: new TextEncoder().encode(text),
});
const refused = (code: string, facts = {}) => ({ ok: false, problems: [{ code, ...facts }] });
const done = (value: unknown) => ({ ok: true, value });
const FOLDER = `${OUTSIDE}/My files`;

afterEach(() => {
  disk.wipe();
  jest.restoreAllMocks();
});

describe('printing', () => {
  test('the dialog gets a PDF of the right paper, named after the number', async () => {
    expect(await printHtml(pass)).toEqual(done('offered'));
    expect(dialogs.printed).toMatchObject([{ ...pass, name: 'GP-26-27-00001.pdf', textZoom: 100 }]);
  });

  test('closing the dialog is no error, but a failed job is', async () => {
    dialogs.printOutcome = 'cancelled';
    expect(await printHtml(pass)).toEqual(done('cancelled'));
    dialogs.printOutcome = 'failed';
    expect(await printHtml(pass)).toEqual(refused('printFailed'));
  });

  test('a PDF that never comes is given up on, and Print works again', async () => {
    jest.useFakeTimers();
    dialogs.pdfOutcome = 'neverAnswers';
    const first = printHtml(pass);
    await jest.advanceTimersByTimeAsync(20_000);
    jest.useRealTimers();
    expect(await first).toEqual(refused('pdfFailed'));
    dialogs.pdfOutcome = 'made';
    expect(await printHtml(pass)).toEqual(done('offered'));
  });

  test.each(['resolvesWithoutFile', 'empty'] as const)('a PDF that %s is not offered', async (outcome) => {
    dialogs.pdfOutcome = outcome;
    expect(await printHtml(pass)).toEqual(refused('pdfFailed'));
    expect(await sharePdf(pass)).toEqual(refused('pdfFailed'));
    expect([...dialogs.printed, ...dialogs.shared]).toEqual([]);
  });
});

test.each([
  ['print', printHtml, () => dialogs.printed],
  ['share', sharePdf, () => dialogs.shared],
])(
  'the %s dialog opens once, however often it is asked for, and again after it closes',
  async (_, open, seen) => {
    let close = () => {};
    dialogs.closed = new Promise<void>((resolve) => (close = resolve));
    const first = open(pass);
    expect(await open(pass)).toEqual(refused('dialogOpen'));
    close();
    await first;
    expect(seen()).toHaveLength(1);
    expect(await open(pass)).toEqual(done('offered'));
  },
);

describe('sharing', () => {
  test('Android is told the type, and iOS is not', async () => {
    await shareFile(csv());
    jest.replaceProperty(Platform, 'OS', 'android');
    await shareFile(csv());
    expect(dialogs.shared).toMatchObject([
      { name: 'Items.csv', text: 'sku', mimeType: undefined },
      { name: 'Items.csv', text: 'sku', mimeType: 'text/csv' },
    ]);
  });

  test('text goes to the sheet as it is', async () => {
    await shareText('GP-00001\n<b>');
    expect(dialogs.sharedTexts).toEqual(['GP-00001\n<b>']);
  });

  test('a device with nothing to share to says so', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    dialogs.hasShareTarget = false;
    expect(await sharePdf(pass)).toEqual(refused('noShareTarget'));
    expect(await shareText('GP-00001')).toEqual(refused('noShareTarget'));
  });

  test('a shared file outlasts its namesakes, and goes at the next start', async () => {
    await shareFile(csv('first'));
    await shareFile(csv('second'));
    await sharePdf(pass);
    expect(disk.readText(dialogs.shared[0]!.uri)).toBe('first');
    clearOutbox();
    expect(disk.list(CACHE)).toEqual([]);
  });
});

test('a full disk is named as the cause by every output', async () => {
  pickers.folder = FOLDER;
  disk.full = true;
  for (const output of [
    () => printHtml(pass),
    () => sharePdf(pass),
    () => savePdf(pass),
    () => shareFile(csv()),
    () => saveFile(csv()),
  ])
    expect(await output()).toEqual(refused('storageFull'));
  expect(disk.list(FOLDER)).toEqual([]);
});

test('a file that Android had room for only part of is not offered', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  disk.roomForBytes = 4;
  expect(await shareFile(csv('sku,name'))).toEqual(refused('storageFull'));
  expect(dialogs.shared).toEqual([]);
});

describe.each(['android', 'ios'] as const)('saving to a folder on %s', (os) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));

  test('a card that fills up is left without half a file, and with its own', async () => {
    pickers.folder = FOLDER;
    disk.write(`${FOLDER}/Items.csv`, 'theirs');
    const stored = await putInOutbox(csv());
    disk.full = true;
    expect(await saveStoredFile(stored)).toEqual(refused('storageFull'));
    expect(disk.list(FOLDER)).toEqual(['Items.csv']);
  });

  test('a name may hold any character', async () => {
    pickers.folder = FOLDER;
    expect(await saveFile({ ...csv(), name: 'بولٹ [M8] {a^b} 5%.csv' })).toEqual(done('saved'));
    expect(disk.list(FOLDER)).toEqual(['بولٹ -M8- {a^b} 5-.csv']);
  });

  test('never overwrites', async () => {
    pickers.folder = FOLDER;
    for (const html of ['first', 'second', 'third'])
      expect(await savePdf({ ...pass, html })).toEqual(done('saved'));
    expect(disk.list(FOLDER).map((name) => [name, readFile(`${FOLDER}/${name}`).html])).toEqual([
      ['GP-26-27-00001.pdf', 'first'],
      ['GP-26-27-00001 (2).pdf', 'second'],
      ['GP-26-27-00001 (3).pdf', 'third'],
    ]);
  });

  test('closing the picker is no error', async () => {
    expect(await saveFile(csv())).toEqual(done('cancelled'));
  });
});

describe('picking a file', () => {
  test('gives its name and bytes, or nothing when cancelled', async () => {
    expect(await pickFile({ maxBytes: 3 })).toEqual(done(null));
    pickers.file = { name: 'stock.csv', bytes: new Uint8Array([1, 2, 3]) };
    expect(await pickFile({ maxBytes: 3 })).toEqual(done(pickers.file));
  });

  test('the copy that iOS makes is removed, whether it is read or refused', async () => {
    pickers.file = { name: 'stock.csv', bytes: new Uint8Array([1, 2, 3]) };
    await pickFile({ maxBytes: 3 });
    await pickFile({ maxBytes: 2 });
    const stored = await pickStoredFile({ maxBytes: 3 });
    expect(disk.isFolder(INBOX)).toBe(true);
    expect(disk.list(INBOX)).toEqual([]);
    expect(stored.ok && disk.read(stored.value!.uri)).toEqual(pickers.file.bytes);
  });

  test('the user’s own file, which Android hands over, stays', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pickers.file = { name: 'stock.csv', bytes: new Uint8Array([1, 2, 3]) };
    await pickFile({ maxBytes: 3 });
    expect(disk.list(OUTSIDE)).toHaveLength(1);
  });

  test.each([20_000_000, 20 * 2 ** 20])('one over a limit of %d is refused unread', async (maxBytes) => {
    pickers.file = { name: 'film.mp4', bytes: new Uint8Array(1), size: maxBytes + 1 };
    const read = jest.spyOn(disk, 'read');
    expect(await pickFile({ maxBytes })).toEqual(refused('pickedFileTooLarge', { limitMb: 20 }));
    expect(await pickStoredFile({ maxBytes })).toEqual(refused('pickedFileTooLarge', { limitMb: 20 }));
    expect(read).not.toHaveBeenCalled();
  });
});

describe('the logo', () => {
  const png = (size: string) => done(`data:image/png;base64,${btoa(`png ${size}`)}`);

  test.each([
    [4000, 3000, '400x300'],
    [1000, 4000, '100x400'],
    [120, 40, '120x40'],
  ])('a picture of %d by %d becomes a PNG of %s', async (width, height, size) => {
    pickers.photo = { width, height };
    expect(await pickLogo()).toEqual(png(size));
  });

  test('declining leaves none, and a damaged picture is refused', async () => {
    expect(await pickLogo()).toEqual(done(null));
    pickers.photo = { width: 1, height: 1, isDamaged: true };
    expect(await pickLogo()).toEqual(refused('logoUnreadable'));
  });
});

test.each([
  ['../../gate-pass.db', '-..-gate-pass.db'],
  ['Pipe <10mm> 50% #2.csv', 'Pipe -10mm- 50- -2.csv'],
  ['.pdf', 'file.pdf'],
  ['رسید-00001.pdf', 'رسید-00001.pdf'],
  [`${'😀'.repeat(200)}.xlsx`, `${'😀'.repeat(58)}.xlsx`],
])('a file name stays a file name: %#', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
