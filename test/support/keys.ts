import { fireEvent } from '@testing-library/react-native';

/** Types `before`, pauses, adds the keys one by one and presses Enter, all on a clock of its own. */
export async function keyIn(field, { before = '', keys, gap = 5 }) {
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
  try {
    if (before) await fireEvent.changeText(field, before);
    now += 2000;
    for (let length = 1; length <= keys.length; length++) {
      now += gap;
      await fireEvent.changeText(field, before + keys.slice(0, length));
    }
    now += gap;
    await fireEvent(field, 'submitEditing');
  } finally {
    clock.mockRestore();
  }
}
