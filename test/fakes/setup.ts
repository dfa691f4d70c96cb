import { dialogs } from './dialogs';
import { disk, mountDisk } from './disk';
import { startEngine } from './engine';
import { networkCalls, watchNetwork } from './network';
import { pickers } from './pickers';
import { statements } from './statements';
import { windows } from './windows';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));
jest.mock('@react-native-community/datetimepicker/src/picker', () => require('./date-picker'));
jest.mock('expo-print', () => require('./dialogs').expoPrint);
jest.mock('expo-sharing', () => require('./dialogs').expoSharing);
jest.mock('expo-document-picker', () => require('./dialogs').expoDocumentPicker);
jest.mock('expo-image-picker', () => require('./dialogs').expoImagePicker);
jest.mock('expo-image-manipulator', () => require('./dialogs').expoImageManipulator);
jest.mock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: require('./dialogs').textSharing,
}));

// Before any of the app is loaded, so that a call made while it loads or starts is seen too.
watchNetwork();

beforeAll(async () => {
  await startEngine();
  mountDisk();
});

afterEach(() => {
  Object.assign(disk, { full: false, roomForBytes: Infinity, hasCrashedApp: false });
  statements.reset();
  pickers.reset();
  dialogs.reset();
  windows.sheetsGone();
  const faults = { networkCalls: networkCalls.splice(0), stuckWindows: windows.stuck };
  windows.stuck = 0;
  expect(faults).toEqual({ networkCalls: [], stuckWindows: 0 });
});
