// For import-limits.ts: saves a file into new books, and then again with Set stock and every quantity raised.
import { readFileSync } from 'node:fs';

import type { Books } from '@/data/books/books';
import { importItems, readKnownBooks } from '@/data/import/import';
import { proposeLayout } from '@/domain/import/layout';
import { planImport } from '@/domain/import/plan';
import { ONE } from '@/domain/quantity';
import { readFile } from '@/spreadsheets/read-file';

import { must } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';

async function save(books: Books): Promise<void> {
  const { sheets } = must(await readFile({ name: 'list', bytes: readFileSync(process.argv[2] ?? '') }));
  const known = await readKnownBooks(books);
  const layout = proposeLayout(sheets, { books: known });
  const plan = must(await planImport(layout, known));
  for (const { parts } of plan.items) for (const part of parts) part.quantity = part.book + ONE;
  const { added, adjusted } = must(await books.write(importItems, { plan, setStock: true }));
  // The preview holds the layout and the books while it saves, and using them here does the same.
  console.log(
    `${layout.lists[0]?.lines.length} rows onto ${known.items.length} items: ${added + adjusted} saved`,
  );
}

async function main(): Promise<void> {
  const { books } = await openNodeBooks();
  await save(books);
  await save(books);
}

main().catch((error: unknown) => {
  console.log(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
