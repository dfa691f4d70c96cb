import { deleteSnapshot, listSnapshots, takeSnapshot } from '@/common/books/snapshots';
import { discardStaged, stageOwnCopy } from '@/common/books/staging';
import type { Books } from '@/data/books/books';
import { recordInward } from '@/data/records/inward';
import { issuePass } from '@/data/records/passes';
import { listSeries, saveSeries } from '@/data/records/series';
import { readNewSeries } from '@/domain/backup/paper-number';
import type { Result } from '@/domain/problem';
import { prepareRescue, prepareSnapshot, type Candidate } from '@/features/backup/candidate';
import { checkConfirmation, paperField } from '@/features/backup/confirmation';
import { listedSnapshots } from '@/features/backup/listed-snapshots';
import { restore } from '@/features/backup/restore';
import { tendSnapshots } from '@/features/backup/tend-snapshots';
import { copyOfLiveFile } from '@/platform/books/database-copies';
import type { DatabaseFile } from '@/platform/books/database-file';
import { copyOfSnapshot } from '@/platform/books/snapshot-files';

import { disk, DOCUMENTS } from '../fakes/disk';
import { addItem, must, passValues, setUpBusiness } from '../support/books';
import { wipeDevice } from '../support/device';
import { seededRandom } from '../support/random';
import { backUp, choose, LIVE_FILE, restartedBooks } from './support';

const SEEDS = Array.from({ length: Number(process.env.SAFETY_SEEDS ?? 1) }, (_, index) => index + 1);
const STEPS = 80;
const DAY = 86_400_000;
const PAGE = 4096;

/** The numbered records that the app can show of a file. */
async function numbersIn(file: DatabaseFile) {
  const staged = await stageOwnCopy(file);
  if (!staged.ok) return [];
  const rows = await staged.value.connection.query("SELECT number FROM records WHERE number <> ''");
  await discardStaged(staged.value);
  return rows.flat() as string[];
}

const happened = new Set<string>();

async function simulate(seed: number) {
  const { below, pick } = seededRandom(seed);
  let [time, clockError, free] = [Date.UTC(2026, 2, 1, 9), 0, 8e9];
  jest.spyOn(Date, 'now').mockImplementation(() => ++time + clockError);
  jest.spyOn(disk, 'freeBytes').mockImplementation(() => free);
  await wipeDevice();
  let books: Books | null = await restartedBooks();
  await setUpBusiness(books);
  await addItem(books, { sku: 'A', opening: '9000' });

  const backups = [await backUp(books)];
  const paper = new Set<string>();
  const lastOnPaper = new Map<string, number>();
  /** The records that neither the user has given up nor damage has destroyed. */
  const owed = new Set<string>();
  let isHurt = false;

  const contents = new Map<string, string[]>();
  async function inSnapshots() {
    const snapshots = await listSnapshots();
    for (const { name } of snapshots)
      if (!contents.has(name)) contents.set(name, await numbersIn(await copyOfSnapshot(name)));
    return snapshots.flatMap(({ name }) => contents.get(name)!);
  }
  async function outOfReach() {
    const reachable = new Set([
      ...(await inSnapshots()),
      ...(await numbersIn(await copyOfLiveFile('live.db'))),
    ]);
    return [...owed].filter((number) => !reachable.has(number));
  }
  const giveUpWhatIsGone = async () => (await outOfReach()).forEach((number) => owed.delete(number));

  /** Damaged books may refuse a write. Sound ones may not. */
  async function unlessHurt<T>(write: () => Promise<Result<T>>) {
    try {
      return must(await write());
    } catch (error) {
      if (!isHurt) throw error;
    }
  }

  async function reopen() {
    books = await restartedBooks().catch(() => null);
  }

  /** The user looks at the paper only when the app asks. */
  async function confirm(prepared: Result<Candidate | null>) {
    if (!prepared.ok) return;
    const candidate = prepared.value!;
    const { plan } = candidate;
    const asked = [...plan.inUse];
    const values: Record<string, string> = { word: 'RESTORE' };
    if (plan.needsPaper) {
      for (const [prefix, last] of lastOnPaper) {
        const known = plan.series.find((counter) => counter.prefix === prefix);
        if (last > (known?.highest ?? 0) && !asked.includes(known!))
          asked.push(must(readNewSeries({ kind: 'pass', prefix }, plan.series, asked)));
      }
      for (const counter of asked) values[paperField(counter)] = String(lastOnPaper.get(counter.prefix) ?? 0);
    }
    must(await restore(books, candidate, must(checkConfirmation(values, asked, plan))));
    happened.add(!books ? 'recovery' : candidate.isRescued ? 'rescue' : 'restore');
    isHurt = candidate.isRescued || candidate.findings.length > 0;
    await candidate.discard();
    await reopen();
  }

  async function record() {
    const values = passValues([[1, 1]], { remarks: 'x'.repeat(390) });
    const made = await unlessHurt(() => books!.write(pick([issuePass, issuePass, recordInward]), values));
    if (!made) return;
    expect([...paper]).not.toContain(made.number);
    paper.add(made.number);
    owed.add(made.number);
    const [prefix, sequence] = made.number.split('-');
    lastOnPaper.set(prefix!, Number(sequence));
  }

  async function tend() {
    const before = await listSnapshots();
    await tendSnapshots(books!);
    const after = (await listSnapshots()).map(({ name }) => name);
    if (before.every(({ name }) => after.includes(name))) return;
    happened.add('thinning');
    expect(await outOfReach()).toEqual([]);
  }

  const steps = {
    async workADay() {
      time += DAY;
      for (let count = below(3); count > 0; count--) await record();
      await tend();
      await record();
    },
    async changePrefix() {
      const prefix = pick(['GP', 'GP/27', 'GP/28']);
      await unlessHurt(async () => {
        const next =
          (await books!.read(listSeries)).find((series) => series.prefix === prefix)?.nextNumber ?? 1;
        return books!.write(saveSeries, {
          kind: 'pass',
          values: { prefix, nextNumber: String(next), width: '5' },
        });
      });
    },
    async changeClock() {
      clockError = pick([0, 0, -400, -3, 2, 365]) * DAY;
      await tend();
    },
    beforeImport: () => takeSnapshot(books!, 'import'),
    backUp: async () => backups.push(await backUp(books!)),
    async runShortOfSpace() {
      free = 0;
      await tend();
      free = 8e9;
    },
    restoreBackup: async () => confirm(await choose(books, pick(backups))),
    async restoreSnapshot() {
      const snapshots = await listSnapshots();
      if (snapshots.length > 0) await confirm(await prepareSnapshot(books, pick(snapshots)));
    },
    async restoreSafetyCopy() {
      const safetyCopy = (await listSnapshots()).find(({ reason }) => reason === 'restore');
      if (safetyCopy) await confirm(await prepareSnapshot(books, safetyCopy));
    },
    restoreRescued: async () => isHurt && confirm(await prepareRescue(books!)),
    async deleteOne() {
      const snapshot = pick(await listedSnapshots(books));
      if (!snapshot) return;
      await deleteSnapshot(snapshot.name);
      // The app cannot warn of damage that it has not met yet.
      if (snapshot.records !== 'elsewhere' || isHurt) await giveUpWhatIsGone();
      else expect(await outOfReach()).toEqual([]);
    },
    async damage() {
      const bytes = disk.read(LIVE_FILE);
      const holdingRecords = Math.floor(Buffer.from(bytes).indexOf('xxxx', below(bytes.length)) / PAGE);
      const page = Math.max(
        0,
        pick([0, holdingRecords, holdingRecords, below(bytes.length / PAGE), below(bytes.length / PAGE)]),
      );
      disk.write(
        LIVE_FILE,
        below(8) === 0 ? new Uint8Array() : bytes.fill(0, page * PAGE, (page + 1) * PAGE),
      );
      isHurt = true;
      await reopen();
      await giveUpWhatIsGone();
    },
    loseNotes: async () => disk.write(`${DOCUMENTS}/device-notes.json`, '{"hasBooks":true}'),
  };

  type Step = keyof typeof steps;
  const everyday = [
    ...(Object.keys(steps) as Step[]),
    ...Array<Step>(10).fill('workADay'),
    'damage' as const,
  ];
  for (let count = 0; count < STEPS; count++) {
    const rescues = Array<Step>(isHurt ? 6 : 0).fill('restoreRescued');
    const step = pick<Step>(books ? [...everyday, ...rescues] : ['restoreBackup', 'restoreSnapshot']);
    await steps[step]();
    if (step.startsWith('restore')) expect(await outOfReach()).toEqual([]);
  }
  expect(await outOfReach()).toEqual([]);
  expect(owed.size).toBeGreaterThan(20);
}

afterEach(() => void jest.restoreAllMocks());

test.each(SEEDS)('no number is issued twice, and no record is dropped unasked: seed %d', simulate, 600_000);

test('those seeds met every kind of event', () => {
  expect([...happened].sort()).toEqual(['recovery', 'rescue', 'restore', 'thinning']);
});
