import { DrizzleQueryError } from 'drizzle-orm';
import { LOG_PAGE_BYTES, logError } from '@/platform/errors/log';
import { shareLog } from '@/platform/errors/share-log';
import { logUncaughtErrors } from '@/platform/errors/uncaught-errors';
import { dialogs } from '../fakes/dialogs';
import { disk } from '../fakes/disk';

async function sharedLog() {
  await shareLog();
  return dialogs.shared.at(-1)!.text;
}

const coded = (code: string) => Object.assign(new Error(), { code });

afterEach(() => disk.wipe());

test('an entry tells the kind and place of an error, and nothing that the user typed', async () => {
  const cause = new Error('Error code 19: UNIQUE constraint failed: Ramesh');
  logError(
    new DrizzleQueryError('insert into documents values (?)', ['Ramesh\n    at Ramesh gate:1:2'], cause),
  );
  logError('Ramesh');
  logError({ name: 'Ramesh Kumar', code: 'for Ramesh', receiver: 'Ramesh' });
  logError(null);
  const text = await sharedLog();
  expect(text).toContain('caused by Error SQLITE_19');
  expect(text).toContain('log.test.ts');
  expect(text).not.toContain('Ramesh');
});

test('the log keeps the newest entries within its cap', async () => {
  for (let entry = 0; entry < 600; entry++) logError(coded(`ENTRY_${entry}_`));
  const text = await sharedLog();
  expect(text).toContain('ENTRY_599_');
  expect(text).not.toContain('ENTRY_0_');
  expect(text.length).toBeGreaterThan(LOG_PAGE_BYTES);
  expect(text.length).toBeLessThan(2 * LOG_PAGE_BYTES + 100);
});

test('logging survives a full disk and an error that is its own cause', () => {
  const error = new Error();
  error.cause = error;
  disk.full = true;
  expect(() => logError(error)).not.toThrow();
  expect(disk.hasCrashedApp).toBe(false);
});

test('an uncaught error is logged, and still reaches the system', async () => {
  const system = jest.fn();
  ErrorUtils.setGlobalHandler(system);
  logUncaughtErrors();
  const error = coded('FATAL');
  ErrorUtils.getGlobalHandler()(error, true);
  expect(system).toHaveBeenCalledWith(error, true);
  expect(await sharedLog()).toContain('Error FATAL');
});
