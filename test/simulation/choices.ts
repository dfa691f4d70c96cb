import type { Books, Command } from '@/data/books/books';
import { shiftDay } from '@/domain/day';

import { passValues } from '../support/books';
import type { seededRandom } from '../support/random';
import {
  BATCHES,
  isSerial,
  partsOf,
  placeOf,
  SERIALS,
  stockOf,
  type Amounts,
  type Late,
  type Model,
  type Paper,
  type Place,
} from './model';
import { countAgain } from './model-counts';

export interface Step {
  name: string;
  input: unknown;
  onApp(books: Books): Promise<{ ok: boolean }>;
  onModel(model: Model): unknown;
}

/** One thing to do to the app, and the same thing to do to the model. */
export function step<Input>(
  name: string,
  command: Command<Input, unknown>,
  input: Input,
  onModel: Step['onModel'],
): Step {
  return { name, input, onModel, onApp: (books) => books.write(command, input) };
}

/** The step puts the books right instead of following goods. */
export function correcting(plain: Step): Step {
  return { ...plain, onModel: (model) => (plain.onModel(model), countAgain(model)) };
}

export const lateIf = (late: Late | undefined, plain: Step) =>
  late ? correcting({ ...plain, name: `late ${plain.name}` }) : plain;

export const reason = 'Simulated';
export const typed = (amount: number) => String(amount / 1000);

/** Every item has one pack, which gets the item's own id. */
export const PACK_SIZE = 4000;

/** What a step is made of. Few items and recent records, so that the steps keep running into each other. */
export function choices(model: Model, { below, pick }: ReturnType<typeof seededRandom>, isPlain: boolean) {
  const store = isPlain ? 1 : pick([1, 1, 2]);
  const item = () => Math.max(1, model.items.size - below(4));

  function place(where = store, id = item()) {
    const lots = { none: [], batch: Object.keys(BATCHES), serial: SERIALS }[
      model.items.get(id)?.tracking ?? 'none'
    ];
    const places = ['', ...lots, ...lots].map((lot) => placeOf(id, where, lot));
    return pick([
      ...places,
      ...Array(3)
        .fill(places.filter((each) => stockOf(model, each) > 0))
        .flat(),
    ]) as Place;
  }
  const amount = () =>
    pick([1000, 2000, below(9) * 1000, below(9) * 1000, below(40) * 1000, below(20) * 250]);
  const line = (at = place()): Amounts[number] => [at, isSerial(at) ? 1000 : amount()];

  function lines(where = store): Amounts {
    const [first, second] = [line(place(where)), line(place(where))];
    return below(2) === 0 || (first[0] === second[0] && model.items.get(partsOf(first[0]).item)?.tracking)
      ? [first]
      : [first, second];
  }

  /** A line as it is typed: in units or in packs and units, with its lot if the item has lots. */
  function typedLine([at, quantity]: Amounts[number]) {
    const { item: itemId, lot: code, store: storeId } = partsOf(at);
    const plain = { itemId, storeId, quantity: typed(quantity), remark: '', reason };
    // Goods that are not stock are known by minus their position, and the steps put them first.
    if (itemId === 0)
      return { ...plain, itemId: -1, free: { description: 'Motor', unit: { code: 'kg', wholeOnly: false } } };
    const packs = isPlain || below(2) ? 0 : Math.floor(quantity / PACK_SIZE);
    const lot = { code, expiresOn: BATCHES[code], expiredOk: true, quantity: typed(quantity) };
    return {
      ...plain,
      ...(packs > 0 && { packId: itemId, packs: String(packs), quantity: typed(quantity % PACK_SIZE) }),
      ...(model.items.get(itemId)?.tracking && { lots: [lot] }),
    };
  }

  return {
    ...{ model, below, pick, store, item, place, amount, line, lines, typedLine },
    nearStock: (at: Place) =>
      isSerial(at) ? below(2) * 1000 : Math.max(0, stockOf(model, at) + pick([0, amount(), -amount()])),
    recent: (test: (paper: Paper) => unknown) =>
      1 + model.papers.findLastIndex((each) => (test(each) ? below(3) === 0 : below(60) === 0)),
    pastDay: (): Late => ({
      day: shiftDay(model.today, pick([1, 0, -1, -1, -2, -3, -6])),
      beforeCount: !below(2),
    }),
    answer: () => pick([true, false, false, undefined]),
    values: (amounts: Amounts, late?: Late, dueOn: string | null = null) => ({
      header: passValues([], { dueOn }).header,
      lines: amounts.map((each) => typedLine(each)),
      storeId: store,
      late: late && { ...late, paperNumber: 'H-1' },
    }),
  };
}
export type Choices = ReturnType<typeof choices>;
