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

test('the runs enter, undo and move each kind of record, and meet refusals and failures', () => {
  const kinds = ['pass', 'inward', 'return', 'writeOff', 'count', 'receipt', 'removal', 'setTo', 'transfer'];
  const others = [
    'late pass',
    'late inward',
    'late return',
    'late transfer',
    'reissue',
    'job work',
    'lotsGiven',
  ];
  const wanted = [
    ...[...kinds, ...others, 'pass by expiry', 'delete item', 'gate', 'undo pass', 'redate pass'].flatMap(
      (name) => [`${name} accepted`, `${name} refused`],
    ),
    ...[...kinds, 'import'].flatMap((kind) => [`undo ${kind} accepted`, `redate ${kind} accepted`]),
    'pass failed',
  ];
  expect(wanted.filter((outcome) => !seen.has(outcome))).toEqual([]);
});
