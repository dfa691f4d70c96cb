import { screen, waitFor } from '@testing-library/react-native';

import { dialogs } from '../fakes/dialogs';
import { disk, OUTSIDE } from '../fakes/disk';
import { pickers } from '../fakes/pickers';
import { windows } from '../fakes/windows';
import { launch, openDeviceBooks, PATIENCE, press, see, wipeDevice } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';

beforeEach(async () => {
  await wipeDevice();
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  await issue(books, [[await addItem(books, { sku: 'BLT', name: 'Hex bolt', opening: '9' }), 1]]);
  await launch();
});

async function exportSummary(format: RegExp) {
  for (const name of ['Reports', /Stock summary/, 'Export', format]) await press(name);
}

test('an export is shared once its dialog has gone, time after time', async () => {
  await exportSummary(/Export CSV/);
  await waitFor(() => expect(dialogs.shared).toHaveLength(1), PATIENCE);
  await waitFor(() => expect(windows.open).toEqual([]), PATIENCE);
  await press('Export');
  await press(/Export CSV/);
  await waitFor(() => expect(dialogs.shared).toHaveLength(2), PATIENCE);
  expect(windows).toMatchObject({ open: [], stuck: 0 });
});

test('a report’s folder is asked for once its dialog has gone', async () => {
  pickers.folder = `${OUTSIDE}/Reports`;
  await exportSummary(/Export PDF/);
  await see('The PDF is saved.');
  expect(disk.list(pickers.folder)).toHaveLength(1);
  expect(windows).toMatchObject({ open: [], stuck: 0 });
});

test('sharing works again after a target was chosen and cancelled', async () => {
  dialogs.cancelsTarget = true;
  await press('History');
  await press(/GP-00001/);
  for (const times of [1, 2]) {
    await press('More');
    await press(/Share as text/);
    await waitFor(() => expect(dialogs.sharedTexts).toHaveLength(times), PATIENCE);
  }
  await press('Share');
  await waitFor(() => expect(dialogs.shared).toHaveLength(1), PATIENCE);
});

test('each screen of the stack asks for a light status bar', async () => {
  await press(/^Hex bolt/);
  await see('Receive stock');
  const stack = screen.container.queryAll(({ type }) => type === 'RNSScreenStack')[0]!;
  expect(stack.children.map((each: any) => each.props.statusBarStyle)).toEqual(['light', 'light']);
});
