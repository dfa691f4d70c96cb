import { auditBooks } from '@/data/audit/audit';
import { PAIRED_KEYS, troubleAtGate } from '@/data/gate/paired';
import { setPassHours } from '@/data/gate/signing';
import { listLog } from '@/data/guard/log';
import { unpairDevice } from '@/data/guard/pairings';
import { setPreference } from '@/data/settings/preferences';

import { must } from '../support/books';
import { aGuard, aStore, clock, HOUR, keyNumber, MINUTE, refusal, START } from './scene';

test('a true pass is Genuine with its load until it is let out, and every scan is logged', async () => {
  const store = await aStore();
  const guard = await aGuard(store);
  const pass = await store.issue();
  expect(await guard.scan(pass)).toMatchObject({
    verdict: 'genuine',
    number: 'GP-00001',
    pass: {
      ...{
        issuedAt: START,
        vehicleNo: 'MH12AB1234',
        receiver: 'SITE OFFICE',
        from: { business: 'NORTHGATE STORES' },
      },
      goods: {
        lines: [
          { name: 'CEMENT OPC 53', quantity: 40_000, unit: 'PCS' },
          { name: 'BINDING WIRE (1/2")', quantity: 3000, unit: 'PCS' },
        ],
      },
    },
  });
  expect(await guard.decide(pass, 'stopped')).toMatchObject(refusal('required'));
  must(await guard.decide(pass, 'stopped', 'Two bags too many'));
  expect(await guard.scan(pass)).toMatchObject({
    verdict: 'genuine',
    stopped: { note: 'Two bags too many' },
  });
  clock.now += HOUR;
  await guard.letOut(pass);
  clock.now += 100 * HOUR;
  const otherCheckCode = { code: pass.code.replace(/ \S+/, ' 0000-0000-0000') };
  expect(await guard.scan(otherCheckCode)).toMatchObject({
    verdict: 'alreadyLeft',
    left: { at: START + HOUR },
  });
  expect(await guard.decide(pass, 'left')).toMatchObject(refusal('required'));
  const { rows } = await guard.books.read(listLog, {});
  expect(rows.filter(({ action }) => action === 'scanned')).toHaveLength(7);
  expect(await store.books.read(auditBooks)).toEqual([]);
});

test('the business sets the hours, and a time in the future is never Genuine', async () => {
  const store = await aStore();
  expect(await store.books.write(setPassHours, { hours: '0' })).toMatchObject(refusal('notInRange'));
  must(await store.books.write(setPassHours, { hours: '4' }));
  const guard = await aGuard(store);
  const pass = await store.issue();
  for (const [later, verdict] of [
    [-1, 'future'],
    [0, 'genuine'],
    [4 * HOUR, 'genuine'],
    [4 * HOUR + 1, 'tooOld'],
  ]) {
    clock.now = START + later;
    expect(await guard.verdict(pass)).toBe(verdict);
  }
});

test('a pass is Replaced once a true replacement has been scanned, and not by a forged one', async () => {
  const store = await aStore();
  const guard = await aGuard(store);
  const first = await store.issue();
  const second = await store.reissue(first);
  expect(await guard.verdict({ code: second.code.replace('-40-', '-41-') })).toBe('altered');
  expect(await guard.verdict(first)).toBe('genuine');
  expect(await guard.scan(second)).toMatchObject({
    verdict: 'genuine',
    pass: { replaces: { number: first.number } },
  });
  await guard.letOut(second);
  expect(await guard.scan(first)).toMatchObject({ verdict: 'replaced', replacedBy: second.number });
});

test('a replacement whose original has left reads Already left, even across an unsigned one that was never seen', async () => {
  const store = await aStore();
  const guard = await aGuard(store);
  const first = await store.issue();
  await guard.letOut(first);
  store.hasKey = false;
  const second = await store.reissue(first);
  store.hasKey = true;
  expect(await guard.scan(await store.reissue(second))).toMatchObject({
    verdict: 'alreadyLeft',
    left: { number: first.number },
  });
});

test('another business’s pass is Not from this store, and once paired its numbers are its own', async () => {
  const [store, other] = [await aStore(), await aStore({ key: 2, name: 'Southgate' })];
  const guard = await aGuard(store);
  const [ours, theirs] = [await store.issue(), await other.issue()];
  expect(await guard.scan(theirs)).toMatchObject({ verdict: 'notFromStore', pass: null });
  const [ourKey, theirKey] = [1, 2].map((key) => keyNumber(key).publicKey.slice(0, 5));
  expect(await guard.scan({ code: theirs.code.replace(theirKey, ourKey) })).toMatchObject({
    verdict: 'altered',
    pass: null,
  });
  await guard.letOut(ours);
  await guard.pair(other);
  expect(await guard.scan(theirs)).toMatchObject({ verdict: 'genuine', number: ours.number });
});

test('a restored phone signs with a new key, and vouches for the old one only up to its own first pass', async () => {
  const lost = await aStore();
  const guard = await aGuard(lost);
  const before = await lost.issue();
  expect(Buffer.from(lost.bytes()).includes(Buffer.alloc(32, 1))).toBe(false);
  const restored = await aStore({ key: 2, backup: lost.bytes() });
  const after = await restored.issue();
  expect([await guard.verdict(before), await guard.verdict(after)]).toEqual(['genuine', 'notFromStore']);

  clock.now += MINUTE;
  const fromLost = await lost.issue();
  await guard.pair(restored);
  const newGuard = await aGuard(restored);
  expect(await guard.verdict(fromLost)).toBe('genuine');
  must(await guard.books.write(unpairDevice, keyNumber(1).publicKey));
  for (const { verdict } of [guard, newGuard])
    expect([await verdict(before), await verdict(after), await verdict(fromLost)]).toEqual([
      'genuine',
      'genuine',
      'notFromStore',
    ]);
  await guard.letOut(before);
  expect(await guard.verdict(await restored.reissue(before))).toBe('alreadyLeft');
});

test('a late pass, one issued with no key and one cut back to its check code cannot be checked here', async () => {
  const store = await aStore();
  const guard = await aGuard(store);
  clock.now += 48 * HOUR;
  const signed = await store.issue();
  const late = await store.issue({ late: { day: '2026-03-11', paperNumber: '' } });
  store.hasKey = false;
  const keyless = await store.issue();
  for (const pass of [late, keyless, { code: signed.code.slice(0, 23) }])
    expect(await guard.verdict(pass)).toBe('unsigned');
  expect(await guard.verdict({ code: signed.code.slice(0, -1) })).toBe('altered');
  for (const code of ['8901234567890', await store.pairingCode()])
    expect(await guard.verdict({ code })).toBe('notAPass');
  await guard.letOut(keyless, 'The storekeeper rang');
  expect(await guard.verdict(keyless)).toBe('alreadyLeft');
});

test('a load that was let out on a doubtful code does not leave again on the true one, nor the other way round', async () => {
  const [store, stranger] = [await aStore(), await aStore({ key: 2 })];
  const guard = await aGuard();
  const cutBack = ({ code }) => ({ code: code.slice(0, 23) });
  const passes = [];
  for (let made = 0; made < 5; made++) passes.push(await store.issue());
  const [namesake, unpaired, misread, cut, whole] = passes;
  await guard.letOut(await stranger.issue(), 'A supplier’s own pass');
  await guard.letOut(unpaired, 'New phone');
  await guard.pair(store);
  await guard.letOut({ code: misread.code.slice(0, -1) }, 'The storekeeper rang');
  await guard.letOut(cutBack(cut), 'The storekeeper rang');
  await guard.letOut(whole);
  for (const pass of [unpaired, misread, cut, cutBack(whole), await store.reissue(unpaired)])
    expect(await guard.verdict(pass)).toBe('alreadyLeft');
  expect(await guard.verdict(namesake)).toBe('genuine');
});

test('an unsigned pass and its signed replacements are one trip', async () => {
  const store = await aStore();
  const guard = await aGuard(store);
  store.hasKey = false;
  const [gone, waiting] = [await store.issue(), await store.issue()];
  store.hasKey = true;
  await guard.letOut(gone, 'The storekeeper rang');
  expect(await guard.verdict(await store.reissue(await store.reissue(gone)))).toBe('alreadyLeft');
  await guard.letOut(await store.reissue(waiting));
  expect(await guard.verdict(waiting)).toBe('replaced');
});

test('a storekeeper who has paired a phone learns of each pass that it will refuse', async () => {
  const store = await aStore();
  const trouble = ({ books }, { id }) => books.read(troubleAtGate, { passId: id, now: clock.now });
  clock.now += 48 * HOUR;
  const signed = await store.issue();
  const late = await store.issue({ late: { day: '2026-03-11', paperNumber: '' } });
  store.hasKey = false;
  const keyless = await store.issue();
  expect(await trouble(store, keyless)).toBeNull();
  must(await store.books.write(setPreference, { preference: PAIRED_KEYS, value: [keyNumber(1).publicKey] }));
  const restored = await aStore({ key: 2, backup: store.bytes() });
  const passes = [signed, late, keyless, await restored.issue()];
  expect(await Promise.all(passes.map((pass) => trouble(restored, pass)))).toEqual([
    null,
    null,
    'unsigned',
    'newKey',
  ]);
  clock.now += 25 * HOUR;
  expect(await trouble(store, keyless)).toBeNull();
});
