import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { dayStart } from '@/domain/day';
import { App } from '@/shell/App';

import { windows } from '../fakes/windows';

export { openDeviceBooks, wipeDevice } from './device';

export const PHONE = { width: 360, height: 640 };
export const TABLET = { width: 1280, height: 800 };

/** Starts the whole app on whatever the device holds. */
export async function launch(size = PHONE, fontScale = 1) {
  const metrics = { ...size, scale: 2, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
  await render(<App />);
}

export const PATIENCE = { timeout: 15_000 };

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);

/** Presses the last button of that name: a dialog's comes after the screen's. */
export async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false }, PATIENCE);
  windows.sheetsGone();
  await fireEvent.press(buttons.at(-1)!);
}

/** Opens the calendar of the day field with that label, and chooses a day in it. */
export async function chooseDay(label: string, day: string) {
  await press(new RegExp(`^${label}:`));
  await fireEvent(screen.getByTestId('calendar'), 'change', {
    nativeEvent: { timestamp: dayStart(day).getTime() },
  });
  await press('Done');
}

export async function type(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label, {}, PATIENCE);
  await fireEvent.changeText(fields.at(-1)!, text);
}
