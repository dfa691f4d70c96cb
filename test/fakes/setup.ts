import { dialogs } from './dialogs';
import { disk, mountDisk } from './disk';
import { startEngine } from './engine';
import { pickers } from './pickers';
import { statements } from './statements';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal'));
jest.mock('expo-print', () => require('./dialogs').expoPrint);
jest.mock('expo-sharing', () => require('./dialogs').expoSharing);
jest.mock('expo-document-picker', () => require('./dialogs').expoDocumentPicker);
jest.mock('expo-image-picker', () => require('./dialogs').expoImagePicker);
jest.mock('expo-image-manipulator', () => require('./dialogs').expoImageManipulator);
jest.mock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: require('./dialogs').textSharing,
}));

beforeAll(async () => {
  await startEngine();
  mountDisk();
});

afterEach(() => {
  Object.assign(disk, { full: false, roomForBytes: Infinity, hasCrashedApp: false });
  statements.reset();
  pickers.reset();
  dialogs.reset();
});
