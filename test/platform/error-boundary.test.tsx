import { render, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/shell/ErrorBoundary';
import { Frame } from '@/shell/Frame';

import { dialogs } from '../fakes/dialogs';
import { press, see } from '../support/app';

test('a screen that fails is logged, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Pass() {
    if (isBroken) throw new RangeError('No pass for Ramesh');
    return <Text>The pass</Text>;
  }
  await render(
    <Frame>
      <ErrorBoundary>
        <Pass />
      </ErrorBoundary>
    </Frame>,
  );
  await see('Something went wrong');

  await press('Share error log');
  await waitFor(() => expect(dialogs.shared[0]?.text).toContain('RangeError'));
  expect(dialogs.shared[0]!.text).not.toContain('Ramesh');

  isBroken = false;
  await press('Try again');
  await see('The pass');
});
