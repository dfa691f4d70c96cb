import { auditBooks } from '@/data/audit/audit';
import { nextNumber } from '@/data/records/series';
import { Books } from '@/data/books/books';
import { problemsOf } from '@/domain/problem';
import type { RestoreTarget } from '@/features/backup/candidate';
import { restore } from '@/features/backup/restore';
import { listSnapshots } from '@/common/books/snapshots';

import { disk, DOCUMENTS } from '../fakes/disk';
import { statements } from '../fakes/statements';
import { issue, must } from '../support/books';
import { wipeDevice } from '../support/device';
import { allRows } from '../support/rows';
import { keepEveryKind } from './every-kind';
import {
  backUp,
  choose,
  downgradeApp,
  edited,
  LIVE_FILE,
  restart,
  restartedBooks,
  updateApp,
} from './support';

let backup: Uint8Array;
/** The backup's books, and then GP-00011. */
let live: Uint8Array;

async function deviceHolding(bytes: Uint8Array) {
  await wipeDevice();
  disk.write(LIVE_FILE, bytes);
}

/** Runs `trial` with a failure at each statement in turn, and last with none. Gives how many there were. */
async function atEveryStatement(trial: (arm: () => void) => Promise<void>) {
  for (let nth = 1; ; nth++) {
    statements.reset();
    await trial(() => statements.failNth(nth, nth % 2 ? 'error' : 'diskFull'));
    if (!failed) return nth - 1;
  }
}
let failed = false;
function disarm() {
  failed = statements.failed;
  statements.reset();
}

async function tryRestore(target: RestoreTarget) {
  const chosen = await choose(target, backup);
  return chosen.ok ? restore(target, chosen.value!) : chosen;
}

beforeAll(async () => {
  await wipeDevice();
  const books = await restartedBooks();
  const { bolt } = await keepEveryKind(books);
  backup = await backUp(books);
  await issue(books, [[bolt, 1]]);
  live = disk.read(LIVE_FILE);
  jest.useFakeTimers({
    advanceTimers: false,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'],
  });
});
afterAll(() => void jest.useRealTimers());
afterEach(downgradeApp);

test('a failure at each statement of restoring an older format leaves the old books or the new', async () => {
  updateApp();
  await deviceHolding(live);
  let books = await restartedBooks();
  const [updated, before] = [disk.read(LIVE_FILE), await allRows(books)];
  must(await tryRestore(books));
  const after = await allRows(books);
  expect(after).not.toEqual(before);

  const count = await atEveryStatement(async (arm) => {
    await deviceHolding(updated);
    books = await restartedBooks();
    arm();
    const { ok } = await tryRestore(books);
    disarm();
    expect(ok).toBe(!failed);
    expect(await allRows(books)).toEqual(ok ? after : before);
    expect(await allRows(await restartedBooks())).toEqual(ok ? after : before);
  });
  expect(count).toBeGreaterThan(60);
});

test('a restore that failed at its last step can be tried again', async () => {
  await deviceHolding(live);
  let books = await restartedBooks();
  let candidate = must(await choose(books, backup))!;
  statements.reset();
  must(await restore(books, candidate));
  const steps = statements.count;

  await deviceHolding(live);
  books = await restartedBooks();
  candidate = must(await choose(books, backup))!;
  statements.failNth(steps, 'diskFull');
  expect(problemsOf(await restore(books, candidate))).toEqual([{ code: 'storageFull' }]);
  expect(must(await restore(books, candidate))).toBe('GP-00012');
  expect(await books.read(auditBooks)).toEqual([]);
});

test('without room for the safety copy nothing is replaced', async () => {
  await deviceHolding(live);
  const books = await restartedBooks();
  const candidate = must(await choose(books, backup))!;
  disk.full = true;
  expect(problemsOf(await restore(books, candidate))).toEqual([{ code: 'storageFull' }]);
  expect(Buffer.compare(disk.read(LIVE_FILE), live)).toBe(0);
});

test('a failure at each statement of a recovery keeps the damaged file, and never opens empty books', async () => {
  const damaged = live.slice().fill(0, 0, 200);
  await atEveryStatement(async (arm) => {
    await deviceHolding(damaged);
    arm();
    const { ok } = await tryRestore(null);
    disarm();
    const snapshots = (await listSnapshots()).map(({ name }) => `${DOCUMENTS}/snapshots/${name}`);
    expect([LIVE_FILE, ...snapshots].some((file) => Buffer.compare(disk.read(file), damaged) === 0)).toBe(
      true,
    );
    if (ok) expect(await (await restartedBooks()).read(nextNumber, 'pass')).toBe('GP-00011');
    else expect(await restart()).toEqual({ failure: expect.stringMatching(/damaged|missing/) });
  });
});

test('a failure at each statement of a migration leaves the old format or the new, and the next start mends it', async () => {
  updateApp();
  updateApp('ALTER TABLE items ADD aisle text');
  await deviceHolding(live);
  const after = await allRows(await restartedBooks());
  expect(after.categories).toEqual([[1, 'Fasteners', 'fasteners', 'fasteners', 'grey']]);

  const count = await atEveryStatement(async (arm) => {
    await deviceHolding(live);
    arm();
    const opened = await restart();
    disarm();
    expect('failure' in opened).toBe(failed);
    if (Buffer.compare(disk.read(LIVE_FILE), live) !== 0) {
      const snapshots = await listSnapshots();
      expect(snapshots).toMatchObject([{ reason: 'migration' }]);
      expect(Buffer.compare(disk.read(`${DOCUMENTS}/snapshots/${snapshots[0]!.name}`), live)).toBe(0);
    }
    expect(await allRows(await restartedBooks())).toEqual(after);
  });
  expect(count).toBeGreaterThan(10);
});

describe('books that will not open are left as they are', () => {
  test.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
    ['a wrecked header', 'damaged', () => live.slice().fill(7, 0, 100)],
    ['half a file', 'damaged', () => live.slice(0, live.length / 2)],
    ['another app’s file', 'damaged', () => edited(live, 'PRAGMA application_id = 5')],
    ['a newer format', 'newer', () => edited(live, 'PRAGMA user_version = 999')],
    ['a file that has been emptied', 'missing', () => new Uint8Array()],
    [
      'a migration that fails',
      'updateFailed',
      () => (updateApp('DELETE FROM drafts; DROP TABLE absent'), live),
    ],
  ])('%s: %s', async (_, failure, make) => {
    await deviceHolding(live);
    expect(await restartedBooks()).toBeInstanceOf(Books);
    const bytes = await make();
    disk.write(LIVE_FILE, bytes);
    expect(await restart()).toEqual({ failure });
    expect(Buffer.compare(disk.read(LIVE_FILE), bytes)).toBe(0);
  });

  test('no migration runs without its snapshot', async () => {
    await deviceHolding(live);
    updateApp();
    disk.full = true;
    expect(await restart()).toEqual({ failure: 'storageFull' });
    expect(Buffer.compare(disk.read(LIVE_FILE), live)).toBe(0);
  });
});
