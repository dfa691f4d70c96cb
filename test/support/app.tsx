import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { migrate } from '@/data/migrate';
import { MIGRATIONS } from '@/data/migration-list';
import { Store } from '@/data/store';
import { connectTo, DATABASE_NAME } from '@/platform/database';
import { App } from '@/shell/App';
import { openDatabaseAsync } from 'expo-sqlite';

import { disk } from '../fakes/disk';
import { closeAllDatabases } from '../fakes/native-sqlite';

export const PHONE = { width: 360, height: 640 };
export const TABLET = { width: 1280, height: 800 };

/** A store on the app's own database file, through expo-sqlite: for seeding before `launch`, and for checks after. */
export async function openDeviceStore(now = Date.now) {
  const connection = connectTo(await openDatabaseAsync(DATABASE_NAME));
  await migrate(connection, MIGRATIONS);
  return new Store(connection, { now, decimalMark: () => '.' });
}

/** A device on which the app has just been installed. */
export async function wipeDevice() {
  await closeAllDatabases();
  disk.wipe();
}

/** Starts the whole app on whatever the device holds. */
export async function launch(size = PHONE) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  await render(<App />);
}

const PATIENCE = { timeout: 15_000 };

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);

/** Presses the last button of that name: a dialog's comes after the screen's. */
export async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name }, PATIENCE);
  await fireEvent.press(buttons.at(-1)!);
}

export async function type(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label, {}, PATIENCE);
  await fireEvent.changeText(fields.at(-1)!, text);
}
