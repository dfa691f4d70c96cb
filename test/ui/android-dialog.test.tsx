import { act, render, screen } from '@testing-library/react-native';
import { Platform, TextInput, type ModalProps } from 'react-native';

import { Frame } from '@/shell/Frame';
import { Dialog } from '@/ui/overlays/Dialog';
import { TextField } from '@/ui/controls/TextField';

let mockWindow: ModalProps;
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: (props: ModalProps) => (mockWindow = props).children,
}));

test('on Android, a dialog’s first field takes the cursor only once its window can show a keyboard', async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  const focus = jest.spyOn(TextInput.prototype, 'focus');
  await render(
    <Dialog title="Receive stock" onClose={() => {}}>
      <TextField label="Quantity" autoFocus />
      <TextField label="Reason" />
    </Dialog>,
    { wrapper: Frame },
  );
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByLabelText('Quantity')).toHaveProp('autoFocus', false);
  expect(focus).not.toHaveBeenCalled();

  await act(() => {
    mockWindow.onShow?.(undefined as never);
    jest.advanceTimersByTime(1000);
  });
  expect(focus.mock.contexts.map((field: any) => field.props['aria-label'])).toEqual(['Quantity']);
});
