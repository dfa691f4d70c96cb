import { useLayoutEffect, useRef, useState } from 'react';

import { recordReturn, writeOff, type OpenPass } from '@/data/records/returns';
import { dayOf } from '@/domain/day';
import type { GoodsValues } from '@/domain/items/lots';
import { lineField, type LineValues } from '@/domain/records/lines';
import type { Line, RecordLink } from '@/domain/records/record';
import { usedField, type OutLine, type SettledValues } from '@/domain/records/returns';
import { locale } from '@/i18n/locale';
import { useBooks } from '@/ui/books/BooksProvider';
import { useForm, type Form } from '@/ui/hooks/useForm';

import { given, NOTHING } from './goods-back';

export type PacksAndLots = Omit<GoodsValues, 'quantity'>;

/** The part of a line that came back as other items: as it was typed, and as it will be recorded. */
export interface Work {
  typed: { used: GoodsValues; made: LineValues[] };
  used: Line;
  made: Line[];
}

/**
 * Each line has three values in the form. Two of them are named after the fields to which the command sends its
 * problems.
 */
interface Values {
  /** Empty for today. */
  datedOn: string;
  paperNumber: string;
  note: string;
  reason: string;
  storeId: number;
  beforeCount: boolean | null;
  [quantity: `line-${number}`]: string;
  [packsAndLots: `more-${number}`]: PacksAndLots;
  [work: `used-${number}`]: Work | null;
}

export const quantityField = ({ itemId }: OutLine): `line-${number}` => lineField(itemId) as `line-${number}`;
export const packsAndLotsField = ({ itemId }: OutLine): `more-${number}` => `more-${itemId}`;
export const workField = ({ itemId }: OutLine): `used-${number}` => usedField(itemId);

function goodsIn(values: Values, line: OutLine): GoodsValues {
  return { ...values[packsAndLotsField(line)], quantity: values[quantityField(line)] ?? '' };
}

function valueAt<Field extends keyof Values>(field: Field, value: Values[Field]): Partial<Values> {
  const values: Partial<Values> = {};
  values[field] = value;
  return values;
}

function asValues(line: OutLine, { quantity, ...packsAndLots }: GoodsValues): Partial<Values> {
  return { ...valueAt(quantityField(line), quantity), ...valueAt(packsAndLotsField(line), packsAndLots) };
}

function settledIn(values: Values, out: readonly OutLine[]): SettledValues[] {
  return out.flatMap((line) => {
    const { itemId } = line;
    const back = given(line, goodsIn(values, line), locale().decimalMark);
    const work = values[workField(line)]?.typed;
    return [
      ...(back ? [{ ...back, itemId }] : []),
      ...(work ? [{ ...work.used, itemId, madeInto: work.made }] : []),
    ];
  });
}

export interface ReturnFormState {
  form: Form<Values>;
  /** The lines in which something is typed. */
  settled: SettledValues[];
  goodsOf(line: OutLine): GoodsValues;
  setGoods(line: OutLine, goods: GoodsValues): void;
  setWork(line: OutLine, work: Work | null): void;
}

export function useReturnForm(
  { pass, out }: OpenPass,
  lost: boolean,
  onDone: (record: RecordLink) => void,
): ReturnFormState {
  const books = useBooks();
  const [initialValues] = useState<Values>(() =>
    Object.assign(
      { datedOn: '', paperNumber: '', note: '', reason: '', storeId: pass.storeId, beforeCount: null },
      ...out.map((line) => ({ ...asValues(line, NOTHING), [workField(line)]: null })),
    ),
  );
  // Scans, and the saving that waits for them, can follow one another faster than the form is drawn.
  const latest = useRef(initialValues);
  const form = useForm({
    initialValues,
    submit: (_, token) => {
      const values = latest.current;
      const { paperNumber, note, reason, storeId } = values;
      const settling = { passId: pass.id, lines: settledIn(values, out) };
      if (lost) return books.write(writeOff, { ...settling, reason }, { token });
      const when = {
        datedOn: values.datedOn || dayOf(Date.now()),
        paperNumber,
        beforeCount: values.beforeCount ?? undefined,
      };
      return books.write(recordReturn, { ...settling, ...when, storeId, note }, { token });
    },
    onDone,
  });
  useLayoutEffect(() => {
    latest.current = form.values;
  }, [form.values]);

  return {
    form,
    settled: settledIn(form.values, out),
    goodsOf: (line) => goodsIn(latest.current, line),
    setGoods(line, goods) {
      latest.current = { ...latest.current, ...asValues(line, goods) } as Values;
      form.set(asValues(line, goods));
      // What came back and what was used up are checked together. Setting the job work again clears the error that it
      // shares.
      const work = latest.current[workField(line)];
      if (work) form.set(valueAt(workField(line), work));
    },
    setWork: (line, work) => form.set(valueAt(workField(line), work)),
  };
}
