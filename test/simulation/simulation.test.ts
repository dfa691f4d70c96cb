import { simulate } from './simulate';

// SIMULATION_SEEDS=500 npx jest test/simulation tries many more.
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 16) }, (_, index) => index + 1);
const seen = new Set<string>();

test.each(SEEDS)(
  'random steps, some failing part-way, agree with a plain model of the shelf (seed %i)',
  async (seed) => {
    for (const outcome of await simulate(seed, 250)) seen.add(outcome);
  },
);

test('every kind of record was entered, undone and moved, and each of those was also refused', () => {
  const kinds = ['pass', 'inward', 'return', 'writeOff', 'count', 'receipt', 'addition', 'removal', 'setTo', 'transfer'];
  const names = [
    ...kinds.flatMap((kind) => [kind, `undo ${kind}`, `redate ${kind}`]),
    ...[
      'late pass',
      'late inward',
      'late return',
      'reissue', 'late transfer', 'job work', 'lotsGiven', 'pass by expiry', 'archive store',
      'undo import',
      'redate undo',
      'delete item',
      'due date',
      'sign',
      'scan',
    ],
  ];
  const wanted = names.flatMap((name) => [`${name} accepted`, `${name} refused`]);
  expect([...wanted, 'pass failed', 'undo pass failed'].filter((outcome) => !seen.has(outcome))).toEqual([]);
});
