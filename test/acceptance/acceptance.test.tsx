import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { dialogs, readFile } from '../fakes/dialogs';
import { disk, OUTSIDE } from '../fakes/disk';
import { networkCalls } from '../fakes/network';
import { pickers } from '../fakes/pickers';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { CHECKS, type Name, type User } from './checks';

type Element = ReturnType<typeof screen.getByText>;

const styleOf = (element: Element) => StyleSheet.flatten(element.props.style) ?? {};
const ancestors = (element: Element | null): Element[] =>
  element ? [element, ...ancestors(element.parent)] : [];
const lastText = async (text: Name) => (await see(text)).at(-1)!;

const FOLDER = `${OUTSIDE}/Downloads`;
const received = {
  Print: () => dialogs.printed.at(-1),
  Share: () => dialogs.shared.at(-1),
  'Export PDF': () => disk.list(FOLDER).map((name) => readFile(`${FOLDER}/${name.split('/').pop()}`))[0],
};

const user: User = {
  async open(prepare, size) {
    if (prepare) await prepare(await openDeviceBooks());
    await launch(size);
  },
  press,
  type,
  see: async (text) => void (await see(text)),
  list: async (text) => screen.queryAllByText(text).map((element) => element.children.join('')),
  groundOf: async (text) =>
    ancestors(await lastText(text))
      .map((each) => styleOf(each).backgroundColor)
      .find(Boolean),
  async expectSideBySide(start, end) {
    const startPane = ancestors(await lastText(start));
    const shared = ancestors(await lastText(end)).find((each) => startPane.includes(each))!;
    expect(styleOf(shared).flexDirection).toBe('row');
  },
  async output(button) {
    pickers.folder = FOLDER;
    await press(button);
    await waitFor(() => expect(received[button]()).toBeDefined());
    const { name, html, width, height } = received[button]()!;
    return { name, text: html, size: [width, height] };
  },
  // The fake device never has a network.
  goOffline: async () => {},
  books: openDeviceBooks,
  equal: (actual, expected) => expect(actual).toEqual(expected),
};

test.each(CHECKS)('acceptance check %s', async (_, check) => {
  await wipeDevice();
  await check(user);
  expect(networkCalls).toEqual([]);
});

test('a network call is seen with the app running, even if its failure is swallowed', async () => {
  await wipeDevice();
  await user.open();
  await user.see('Business setup');
  for (const call of [() => fetch('data:,'), () => new XMLHttpRequest(), () => new WebSocket('data:,')])
    expect(call).toThrow('Network request failed');
  expect(networkCalls.splice(0)).toEqual(['fetch data:,', 'XMLHttpRequest', 'WebSocket data:,']);
});
