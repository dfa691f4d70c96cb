import { fireEvent } from '@testing-library/react-native';

/** Events carry the time of their key, as on a phone, so no test hangs on this machine's pace. */
let now = 1e9;

export const later = (ms: number) => (now += ms);

/** The field holds this text after one more key. */
export async function changeTo(field, text: string, timeStamp: number) {
  await fireEvent(field, 'change', { timeStamp, nativeEvent: { text } });
  await fireEvent.changeText(field, text);
}

export const enterAt = (field, timeStamp: number) => fireEvent(field, 'submitEditing', { timeStamp });

/** Types `before`, pauses, adds the keys one by one and presses Enter. */
export async function keyIn(field, { before = '', keys, gap = 5, pause = 2000 }) {
  let text = before;
  if (before) await changeTo(field, before, later(2000));
  later(pause);
  for (const key of keys) await changeTo(field, (text += key), later(gap));
  await enterAt(field, later(gap));
}

/** A scan into an empty field, in two strokes to keep tests quick. */
export const scanInto = (field, code: string) => keyIn(field, { keys: [code[0], code.slice(1)] });
