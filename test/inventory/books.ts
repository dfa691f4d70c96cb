import type { Command } from '@/data/store';
import { problemsOf } from '@/domain/problem';

import { setUpBusiness } from '../support/books';
import { openNodeStore } from '../support/node-store';
import { allRows } from '../support/rows';

export async function openBooks(options?: Parameters<typeof openNodeStore>[0]) {
  const { store, connection } = await openNodeStore(options);
  await setUpBusiness(store);

  /** The command's problems as `field:code`, having checked that it changed nothing. */
  async function refusal<Input>(command: Command<Input, unknown>, input: Input) {
    const before = await allRows(store);
    const result = await store.write(command, input);
    expect(await allRows(store)).toEqual(before);
    return problemsOf(result).map(({ field, code }) => (field ? `${field}:${code}` : code));
  }
  return { store, connection, refusal };
}

export type Books = Awaited<ReturnType<typeof openBooks>>;
