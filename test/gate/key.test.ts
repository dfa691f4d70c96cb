import { Platform } from 'react-native';

import { deviceSigner } from '@/platform/keys/device-signer';
import { keyFile } from '@/platform/keys/key-file';

import { disk } from '../fakes/disk';
import { wipeDevice } from '../support/device';

beforeEach(wipeDevice);
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const keyAtNextStart = async () => (await deviceSigner()())!.publicKey;

test('the key outlasts a restart and a failed read, and a new device makes another', async () => {
  const first = await keyAtNextStart();
  jest.spyOn(keyFile, 'read').mockRejectedValueOnce(new Error('Locked'));
  const signer = deviceSigner();
  expect(await signer()).toBeNull();
  expect((await signer())!.publicKey).toBe(first);
  await wipeDevice();
  expect(await keyAtNextStart()).not.toBe(first);
});

test.each([{ full: true }, { roomForBytes: 10 }])(
  'a key that was not stored whole is never used: %j',
  async (trouble) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const signer = deviceSigner();
    Object.assign(disk, trouble);
    expect(await signer()).toBeNull();
    Object.assign(disk, { full: false, roomForBytes: Infinity });
    expect((await signer())!.publicKey).toBe(await keyAtNextStart());
  },
);

test('storage that does not answer is waited for once, and its key is used if it comes after all', async () => {
  jest.useFakeTimers();
  let answer;
  jest.spyOn(keyFile, 'read').mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const signer = deviceSigner();
  const first = signer();
  await jest.advanceTimersByTimeAsync(3000);
  expect([await first, await signer()]).toEqual([null, null]);
  answer(new Uint8Array(32));
  await jest.advanceTimersByTimeAsync(1);
  expect(await signer()).not.toBeNull();
});
