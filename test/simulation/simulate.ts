import assert from 'node:assert/strict';

import { auditInSteps } from '@/data/audit/audit';
import type { Connection } from '@/data/books/connection';
import { addStore } from '@/data/stores/stores';
import { dayOf } from '@/domain/day';

import { must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { seededRandom } from '../support/random';
import { choices } from './choices';
import { attempt, newModel, partsOf, stockOf, totalOf, type Model } from './model';
import { changesOf } from './shelf';
import { randomStep } from './steps';

const DAY = 86_400_000;

/** Adds up the last value of the rows that agree in the others, and leaves out what comes to nothing. */
function totals(rows: unknown[][]) {
  const sums = new Map<string, number>();
  for (const row of rows)
    sums.set(String(row.slice(0, -1)), (sums.get(String(row.slice(0, -1))) ?? 0) + Number(row.at(-1)));
  return [...sums].filter(([, sum]) => sum !== 0);
}

const place = (store = 'store_id') =>
  `concat(coalesce(item_id, 0), ' ', ${store}, ' ', (SELECT code FROM lots WHERE lots.id = lot_id))`;
const COUNTED_PLACE = place('(SELECT store_id FROM counts)');

/** Each question about the books as SQL, with the model's answer. */
function questions(model: Model): [string, unknown[][]][] {
  const { papers } = model;
  const shelves = [...model.shelves];
  return [
    [
      'SELECT id, quantity, deleted FROM items',
      [...model.items].map(([id, item]) => [id, totalOf(model, id), +item.deleted]),
    ],
    [
      `SELECT ${place()}, quantity FROM stock WHERE quantity`,
      totals(shelves.map(([at]) => [at, stockOf(model, at)])),
    ],
    [
      `SELECT ${place()}, day, sum(delta) FROM movements GROUP BY 1, 2 HAVING sum(delta)`,
      totals(
        shelves.flatMap(([at, shelf]) =>
          changesOf(shelf).map((change, nth) => [at, shelf[nth]!.on.day, change]),
        ),
      ),
    ],
    [
      `SELECT ${place()}, day, sum(delta) FROM movements WHERE type = 'issue' GROUP BY 1, 2 HAVING sum(delta)`,
      totals(
        papers
          .filter(({ kind, parent }) => (kind === 'undo' ? parent!.kind : kind) === 'pass')
          .flatMap(({ day, did }) => [...did].map(([at, { change }]) => [at, day, change])),
      ),
    ],
    [
      `SELECT id, kind, number, day, id IN (SELECT parent_id FROM records WHERE kind = 'undo') FROM records`,
      papers.map(({ kind, number, day, undone }, nth) => [nth + 1, kind, number, day, undone ? 1 : 0]),
    ],
    [
      'SELECT record_id, coalesce(item_id, 0), sum(quantity) FROM lines GROUP BY 1, 2 HAVING sum(quantity)',
      totals(
        papers.flatMap(({ lines }, nth) => lines.map(([at, amount]) => [nth + 1, partsOf(at).item, amount])),
      ),
    ],
    [
      `SELECT record_id, ${place('(SELECT store_id FROM records WHERE id = record_id)')}, quantity FROM outstanding`,
      papers.flatMap(({ out = [] }, nth) => [...out].map((line) => [nth + 1, ...line])),
    ],
    [
      `SELECT ${COUNTED_PLACE}, counted, again FROM count_entries`,
      [...(model.count ?? [])].map(([at, { figure, again }]) => [at, figure.pencilled, Number(again)]),
    ],
  ];
}

async function compare(connection: Connection, model: Model) {
  for (const [at, again] of await connection.query(`SELECT ${COUNTED_PLACE}, again FROM count_entries`)) {
    const entry = model.count?.get(at as never);
    if (entry) entry.again ??= again === 1;
  }
  for (const [sql, answer] of questions(model)) {
    const [inApp, inModel] = [
      new Set((await connection.query(sql)).map(String)),
      new Set(answer.map(String)),
    ];
    const only = (these: Set<string>, those: Set<string>) =>
      [...these].filter((row) => !those.has(row)).join(' | ');
    const [extra, missing] = [only(inApp, inModel), only(inModel, inApp)];
    assert.ok(!extra && !missing, `${sql}\nOnly in the app: ${extra}\nOnly in the model: ${missing}`);
  }
}

/** Runs random steps on the app and the model, and throws with the story so far where they part. Gives the outcomes seen. */
export async function simulate(seed: number, steps: number) {
  const random = seededRandom(seed);
  let [rightTime, clockError, failsAt] = [new Date(2027, 0, 6, 12).getTime(), 0, 0];
  const { books, connection } = await openNodeBooks({ now: () => rightTime + clockError });
  await setUpBusiness(books);
  // Half of the seeds keep to one store, with no packs or lots.
  const isPlain = seed % 4 < 2;
  if (!isPlain) must(await books.write(addStore, { firstName: 'Main', name: 'Yard' }));
  const { query } = connection;
  const injected = new Error('disk I/O error');
  connection.query = (...args) => (--failsAt === 0 ? Promise.reject(injected) : query(...args));

  let model = newModel();
  const outcomes = new Set<string>();
  const story: string[] = [];
  try {
    while (story.length < steps) {
      if (random.below(7) === 0) rightTime += DAY;
      // With an odd seed the clock is always right.
      if (seed % 2 === 0 && random.below(clockError ? 6 : 40) === 0)
        clockError = clockError ? 0 : random.pick([365, 2, -3, -400]) * DAY;
      model.today = dayOf(rightTime + clockError);

      const { name, input, onApp, onModel } = randomStep(choices(model, random, isPlain), isPlain);
      story.push(
        `#${model.papers.length + 1} ${model.today} ${name} ${JSON.stringify(input, withoutBlanks)}`,
      );
      failsAt = random.below(8) === 0 ? 1 + random.below(16) : 0;
      const result = await onApp(books).catch((error) => (error === injected ? null : Promise.reject(error)));
      failsAt = 0;
      const outcome = result ? (result.ok ? 'accepted' : 'refused') : 'failed';
      outcomes.add(`${name} ${outcome}`);
      story.push(`${outcome}: ${story.pop()}`);

      const expected = attempt(model, onModel);
      if (typeof expected === 'string') assert.ok(!result?.ok, `Accepted against the rule: ${expected}`);
      else if (result?.ok) model = expected;
      else assert.ok(!result || expected.mayRefuse, `Refused for no rule: ${JSON.stringify(result)}`);
      await compare(connection, model);
    }
    assert.equal(JSON.stringify(await auditInSteps(books)), '[]');
  } catch (error) {
    const told = story.filter((line, at) => line.startsWith('accepted') || at === story.length - 1);
    throw new Error(`Seed ${seed}:\n${told.join('\n')}\n${String(error)}`, { cause: error });
  }
  return outcomes;
}

function withoutBlanks(key: string, value: unknown) {
  return ['reason', 'remark', 'note', 'path', 'expiredOk', 'expiresOn'].includes(key)
    ? undefined
    : key === 'header'
      ? (value as { dueOn: unknown }).dueOn
      : value;
}
