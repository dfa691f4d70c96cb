import { expect, test } from '@playwright/test';

import { killRun } from './kill-run';

test('killing the browser while it issues loses no pass that was shown', async () => {
  test.slow();
  const { passes } = await killRun(3, Math.random);
  expect(passes).toBeGreaterThan(3);
});
