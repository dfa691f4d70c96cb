import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { ScanButton } from '@/common/camera/ScanButton';
import type { PageCommand, PageEvent } from '@/platform/camera/messages';
import { Frame } from '@/shell/Frame';
import { BooksProvider } from '@/ui/books/BooksProvider';

import config from '../../app.json';
import { CACHE, disk } from '../fakes/disk';
import { openDeviceBooks, press, see } from '../support/app';

// The page itself is tested in browsers, in e2e/camera. Here the test speaks for it.
let mockSent: PageCommand[];
let mockOnMessage: (event: { nativeEvent: { data: string } }) => void;
jest.mock('react-native-webview', () => ({
  WebView({ ref, onMessage }: any) {
    const { createElement, useImperativeHandle } = require('react');
    const page = { send: (command: PageCommand) => mockSent.push(command) };
    useImperativeHandle(ref, () => {
      mockOnMessage = onMessage;
      return { injectJavaScript: (script: string) => new Function('cameraPage', script)(page) };
    });
    return createElement(require('react-native').Text, null, 'The page');
  },
}));
jest.mock('web-view-pages/camera', () => ({ html: '' }), { virtual: true });
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const pageSays = (event: PageEvent) =>
  act(async () => mockOnMessage({ nativeEvent: { data: JSON.stringify(event) } }));
const onCode = jest.fn();

async function scanOn(system: 'android' | 'ios', { liveCamera = false, many = true } = {}) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.replaceProperty(config.expo.extra, 'liveCamera', liveCamera);
  mockSent = [];
  onCode.mockReset().mockImplementation((code) => ({ text: `Added ${code}`, taken: true }));
  await render(
    <BooksProvider books={await openDeviceBooks()}>
      <ScanButton many={many} onCode={onCode} />
    </BooksProvider>,
    { wrapper: Frame },
  );
  await press('Scan');
  await see('The page');
  await pageSays({ type: 'ready' });
}

test('the standard Android build takes a photo with the camera app, and deletes it', async () => {
  const folder = '/storage/emulated/10/Android/data/app.gatepass/files';
  await scanOn('android');
  expect(mockSent).toEqual([{ type: 'offerPhoto', label: 'Take a photo' }]);

  const documents = jest
    .spyOn(Paths, 'document', 'get')
    .mockReturnValue(new Directory('file:///data/user/10/app.gatepass/files/'));
  for (const name of ['image-4711.jpg', 'other.txt']) disk.write(`${folder}/${name}`, 'x');
  await pageSays({ type: 'photo', codes: ['BLT-10'] });
  documents.mockRestore();
  await see('Added BLT-10');
  expect(disk.list(folder)).toEqual(['other.txt']);
});

test('the standard iOS build reads a picture from the picker, and keeps no copy', async () => {
  const copy = (name: string) => (
    disk.write(`${CACHE}/copies/${name}`, 'x'),
    `file://${CACHE}/copies/${name}`
  );
  jest
    .spyOn(require('expo-image-picker'), 'launchImageLibraryAsync')
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [{ uri: copy('picked.heic') }] });
  jest.spyOn(require('expo-image-manipulator').ImageManipulator, 'manipulate').mockReturnValueOnce({
    renderAsync: async () => ({ saveAsync: async () => ({ uri: copy('smaller.jpg'), base64: 'AAAA' }) }),
  });
  await scanOn('ios');
  await press('Choose a photo');
  expect(mockSent).toEqual([]);
  await press('Choose a photo');
  await waitFor(() =>
    expect(mockSent).toEqual([{ type: 'readPhoto', dataUri: 'data:image/jpeg;base64,AAAA' }]),
  );
  expect(disk.list(`${CACHE}/copies`)).toEqual([]);
});

test.each(['android', 'ios'] as const)(
  'the live %s build starts the camera, and turns to the picker if refused',
  async (system) => {
    await scanOn(system, { liveCamera: true });
    await pageSays({ type: 'noCamera', wasRefused: true });
    await see(/^The camera is not allowed/);
    expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeOnTheScreen();
    expect(mockSent).toEqual([{ type: 'watch' }]);
  },
);

test('a view for one code closes at the first, and passes on no second', async () => {
  await scanOn('ios', { liveCamera: true, many: false });
  await pageSays({ type: 'code', code: 'A' });
  await pageSays({ type: 'code', code: 'B' });
  expect(onCode.mock.calls).toEqual([['A']]);
  expect(screen.queryByText('The page')).toBeNull();
});

test('a code that the screen fails on is shown and sounded as not taken, and the next is taken', async () => {
  await scanOn('ios', { liveCamera: true });
  onCode.mockRejectedValueOnce(new Error('disk I/O error'));
  await pageSays({ type: 'code', code: 'A' });
  await pageSays({ type: 'code', code: 'B' });
  for (const text of [/^Something went wrong/, 'Added B', 'Scanned: 1']) await see(text);
  expect(mockSent.slice(1)).toEqual([false, true].map((good) => ({ type: 'beep', good })));
});

test('a page that has stopped is loaded again', async () => {
  await scanOn('ios');
  await pageSays({ type: 'broken', reason: 'Out of memory' });
  expect(screen.queryByText('The page')).toBeNull();
  await press('Try again');
  await see('The page');
  await pageSays({ type: 'ready' });
  expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeOnTheScreen();
  expect(mockSent).toEqual([]);
});
