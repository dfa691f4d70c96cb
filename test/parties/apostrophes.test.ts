import { listHistory } from '@/data/records/history';

import { aStore } from '../gate/scene';

test.each(["d'souza", 'D’Souza'])('%s is found whichever apostrophe it was saved with', async (search) => {
  const { books, issue } = await aStore();
  for (const driverName of ["D'Souza", 'D’Souza', 'Dias']) await issue({}, { driverName });
  const { rows } = await books.read(listHistory, { search });
  expect(rows.map(({ number }) => number)).toEqual(['GP-00002', 'GP-00001']);
});
