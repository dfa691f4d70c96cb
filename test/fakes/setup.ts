import { disk, mountDisk } from './disk';
import { startEngine } from './engine';
import { pickers } from './pickers';
import { statements } from './statements';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeAll(async () => {
  await startEngine();
  mountDisk();
});

afterEach(() => {
  disk.full = false;
  statements.reset();
  pickers.reset();
});
