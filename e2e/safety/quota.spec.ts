import { expect, test } from '../support/test';
import { quotaScenes } from './quota-scenes';
import { tryWithRoom } from './quota-trial';

// The first amount runs out in the middle of the job. `npm run test:quota` tries every amount in small steps.
const SPARE_MB = {
  issue: [0, 8],
  import: [5, 30],
  migration: [5, 30],
  snapshot: [1, 30],
  restore: [8.5, 60],
};

for (const [job, amounts] of Object.entries(SPARE_MB)) {
  test(`${job}: full storage is named and leaves the old books, and enough gives the new`, async ({
    app,
  }) => {
    const scene = (await quotaScenes())[job as keyof typeof SPARE_MB];
    const outcomes = [];
    for (const megabytes of amounts) outcomes.push(await tryWithRoom(app, scene, megabytes * 1e6));
    expect(outcomes).toEqual(['full', 'done']);
  });
}
