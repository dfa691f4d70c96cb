import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Text } from 'react-native';

import { Frame } from '@/shell/Frame';
import { AboveKeyboard } from '@/ui/layout/AboveKeyboard';
import { Problems } from '@/ui/layout/Banner';
import { Button } from '@/ui/controls/Button';
import { CalendarDialog } from '@/ui/overlays/CalendarDialog';
import { Dialog } from '@/ui/overlays/Dialog';
import { useNotify } from '@/ui/overlays/Notices';
import { Screen } from '@/ui/layout/Screen';
import { SwitchRow } from '@/ui/controls/SwitchRow';

import { press } from '../support/app';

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

test('the calendar turns by months and years, and offers only the days of its month', async () => {
  const onChange = jest.fn();
  await show(<CalendarDialog title="From" value="2025-01-31" onChange={onChange} onClose={nothing} />);
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Jan 31, 2025');
  await press('Next month');
  await press('Previous year');
  expect(screen.getByText('February 2024')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /2024/ })).toHaveLength(29);
  await press('Feb 29, 2024');
  expect(onChange.mock.calls).toEqual([['2024-02-29']]);
});
