import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Frame } from '@/shell/Frame';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

import { press } from '../support/app';

type Element = ReturnType<typeof screen.getByText>;
const outermostFirst = (view: Element | null): Element[] =>
  view ? [...outermostFirst(view.parent), view] : [];

let clock = 0;
let done: string[];

/** Gives a touch to the views as React Native does, and says whether one of those around the control took it. */
function touch(control: Element, { after = 1000, y = 600, slide = 0 } = {}) {
  const views = outermostFirst(control);
  const down = { nativeEvent: { pageX: 180, pageY: y, timestamp: (clock += after) } };
  const taken = views.some((view) => view.props.onStartShouldSetResponderCapture?.(down));
  const up = { nativeEvent: { pageX: 180, pageY: y + slide, timestamp: (clock += 70) } };
  for (const view of views) view.props.onTouchEndCapture?.(up);
  return taken;
}

async function tap(name: string, how?: Parameters<typeof touch>[1]) {
  const button = screen.getByRole('button', { name });
  if (!touch(button, how)) await fireEvent.press(button);
}

function Controls() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton repeats icon="plus" label="One more" onPress={() => done.push('added')} />
      <SwitchRow label="Returnable" value={false} onChange={() => done.push('switched')} />
      <Button label="Post count" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title="Post it?"
          body="Stock will change."
          confirm="Post"
          onConfirm={() => done.push('posted')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

beforeEach(async () => {
  done = [];
  await render(<Controls />, { wrapper: Frame });
});

test('neither a double nor a triple tap goes through the confirmation that it opens', async () => {
  await tap('Post count');
  await tap('Post', { after: 120, y: 610 });
  await tap('Post', { after: 290 });
  expect(done).toEqual([]);
  await tap('Post', { after: 310 });
  expect(done).toEqual(['posted']);
});

test('a quick tap elsewhere counts', async () => {
  await tap('Post count');
  await tap('Post', { after: 60, y: 560 });
  expect(done).toEqual(['posted']);
});

test('a quick tap where a drag began counts', async () => {
  touch(screen.getByText('Post count'), { slide: -200 });
  await tap('One more', { after: 100 });
  expect(done).toEqual(['added']);
});

test('every tap on a stepper counts, but not the second half of a double tap that lands on one', async () => {
  for (const after of [1000, 80, 80]) await tap('One more', { after });
  await tap('Post count');
  await tap('One more', { after: 80 });
  expect(done).toEqual(['added', 'added', 'added']);
});

test('a press by key or screen reader counts straight after a double tap', async () => {
  await tap('Post count');
  await tap('Post', { after: 100 });
  await press('Post');
  expect(done).toEqual(['posted']);
});

test('the system’s switch, which moves whoever takes the touch, changes nothing on a second tap', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  await tap('Post count');
  for (const after of [100, 1000]) {
    touch(screen.getByRole('switch'), { after });
    await fireEvent(screen.getByRole('switch'), 'valueChange', true);
  }
  now.mockRestore();
  expect(done).toEqual(['switched']);
});
