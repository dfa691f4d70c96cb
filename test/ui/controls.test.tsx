import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Platform, Text } from 'react-native';

import { Frame } from '@/shell/Frame';
import { AboveKeyboard } from '@/ui/layout/AboveKeyboard';
import { Problems } from '@/ui/layout/Banner';
import { Button } from '@/ui/controls/Button';
import { DayField } from '@/ui/controls/DayField';
import { Dialog } from '@/ui/overlays/Dialog';
import { useNotify } from '@/ui/overlays/Notices';
import { Screen } from '@/ui/layout/Screen';
import { SwitchRow } from '@/ui/controls/SwitchRow';

import { chooseDay, press } from '../support/app';

const show = (content: ReactElement) => render(content, { wrapper: Frame });
const nothing = () => {};
const keyboard = (event: string, screenY: number) =>
  act(() => void DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

test('a view mounted over an open keyboard stands on it, and on the home bar once it has gone', async () => {
  await keyboard('keyboardWillShow', 400);
  await show(<AboveKeyboard testID="view" inset={34} />);
  const view = screen.getByTestId('view');
  await fireEvent(view, 'layout', { nativeEvent: { layout: { height: 640 } } });
  expect(view).toHaveStyle({ paddingBottom: 240 });
  await keyboard('keyboardWillHide', 640);
  expect(view).toHaveStyle({ paddingBottom: 34 });
});

test('titles give way to the keyboard of a phone on its side', async () => {
  await show(<Failing inDialog />);
  await keyboard('keyboardWillShow', 180);
  expect(screen.queryByRole('heading', { name: 'Dialog' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
  await keyboard('keyboardWillHide', 360);
  expect(screen.getByRole('heading', { name: 'Dialog' })).toBeVisible();
});

function Failing({ inDialog }: { inDialog: boolean }) {
  const notify = useNotify();
  const button = <Button label="Save" onPress={() => notify('Storage is full', 'error')} />;
  return (
    <Screen title="Screen" footer={<Text>Foot</Text>}>
      {inDialog && (
        <Dialog title="Dialog" onClose={nothing}>
          {button}
        </Dialog>
      )}
    </Screen>
  );
}

test('an error is spoken, stands in the open dialog, and outlives it', async () => {
  await show(<Failing inDialog />);
  await press('Save');
  const sheet = screen.getByRole('heading', { name: 'Dialog' }).parent!.parent!;
  expect(within(sheet).getByRole('alert')).toHaveTextContent('Storage is full');
  expect(screen.getAllByRole('alert')).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Storage is full');

  await screen.rerender(<Failing inDialog={false} />);
  expect(screen.getByRole('alert')).toHaveTextContent('Storage is full');
  await press('Close');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refusal in the page is spoken', async () => {
  await show(<Problems problems={[{ code: 'noLines' }]} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Add at least one item.');
});

test('a switch has its name in the prop that a phone reads', async () => {
  await show(<SwitchRow label="Returnable" value={false} onChange={nothing} />);
  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Returnable');
});

test('iOS’s calendar gives its day on Done, also the one that it opened on, and none on Close', async () => {
  const onChange = jest.fn();
  await show(<DayField label="From" value="" max="2025-01-31" onChange={onChange} />);
  await chooseDay('From', '2024-02-29');
  for (const name of [/^From/, 'Close', /^From/, 'Done']) await press(name);
  expect(onChange.mock.calls).toEqual([['2024-02-29'], ['2025-01-31']]);
});

test('the calendar opens even where a wrong clock puts its last day before its first', async () => {
  await show(<DayField label="From" value="" min="2025-03-01" max="2025-01-31" onChange={nothing} />);
  await press(/^From/);
  expect(screen.getByTestId('calendar')).toHaveProp('date', new Date(2025, 2, 1).getTime());
});

test('Android’s own dialog opens on the chosen day, and gives a local day', async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(nothing);
  const onChange = jest.fn();
  await show(<DayField label="From" value="2025-01-31" onChange={onChange} />);
  await press(/^From/);
  android.restore();
  const [{ value, onValueChange }] = open.mock.lastCall!;
  expect(value).toEqual(new Date(2025, 0, 31));
  onValueChange!(undefined as never, new Date(2024, 1, 29, 23, 59));
  expect(onChange.mock.calls).toEqual([['2024-02-29']]);
});
