import type { Command } from '@/data/books/books';
import { problemsOf } from '@/domain/problem';

import { setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { allRows } from '../support/rows';

export async function openBooks(options?: Parameters<typeof openNodeBooks>[0]) {
  const { books, connection } = await openNodeBooks(options);
  await setUpBusiness(books);

  /** The command's problems as `field:code`, having checked that it changed nothing. */
  async function refusal<Input>(command: Command<Input, unknown>, input: Input) {
    const before = await allRows(books);
    const result = await books.write(command, input);
    expect(await allRows(books)).toEqual(before);
    return problemsOf(result).map(({ field, code }) => (field ? `${field}:${code}` : code));
  }
  return { books, connection, refusal };
}

export type TestBooks = Awaited<ReturnType<typeof openBooks>>;
