import { pacer, type Watcher } from '../pace';
import { ok, type Result } from '../problem';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import { findingFor, type Entry } from './entries';
import type { Finding } from './findings';
import { cellText } from './grid';
import { codeIn, isSpreadsheetError, repairSku, skuGenerator, spoiledCode } from './skus';

export interface NamedEntry extends Entry {
  /** As the file has it, or '' where it has none. */
  code: string;
  sku: string;
  key: string;
}

interface Options extends Watcher {
  known: readonly KnownItem[];
  /** The app wrote the file, so that every cell means just what it says. */
  literal: boolean;
}

function whyUnnamed(entry: Entry, literal: boolean): Finding | undefined {
  const name = cellText(entry.cells.name);
  if (name === '') return findingFor('refused', entry, { code: 'noName' });
  if (!literal && isSpreadsheetError(name))
    return findingFor('refused', entry, { code: 'cellError' }, 'name');
  const spoiled = spoiledCode(entry.cells.sku);
  return spoiled && findingFor('refused', entry, spoiled, 'sku');
}

/** Gives each row its SKU: its own, repaired where need be, or a generated one. */
export async function identify(
  entries: readonly Entry[],
  findings: Finding[],
  { known, literal, ...watcher }: Options,
): Promise<Result<NamedEntry[]>> {
  const pace = pacer(watcher);
  const named: NamedEntry[] = [];
  /** For each SKU the first row that has it, and the first that has it from a different code. */
  const holders = new Map<string, { first: NamedEntry; rival?: NamedEntry }>();
  for (const entry of entries) {
    const refusal = whyUnnamed(entry, literal);
    if (refusal) {
      findings.push(refusal);
      continue;
    }
    const code = literal ? cleanText(cellText(entry.cells.sku)) : codeIn(entry.cells.sku);
    const sku = repairSku(code);
    const own = { row: entry.row, cells: entry.cells, code, sku, key: uniqueKey(sku) };
    named.push(own);
    const holder = holders.get(own.key);
    if (!holder) holders.set(own.key, { first: own });
    else if (uniqueKey(holder.first.code) !== uniqueKey(code)) holder.rival ??= own;
    const going = await pace(entry.row);
    if (!going.ok) return going;
  }

  const generate = holders.has('') ? skuGenerator(known, holders.keys()) : undefined;
  const identified: NamedEntry[] = [];
  for (const entry of named) {
    const { first, rival } = holders.get(entry.key) ?? {};
    if (generate && entry.code === '') {
      const sku = generate(cellText(entry.cells.name));
      identified.push({ ...entry, sku, key: uniqueKey(sku) });
    } else if (first && rival && entry.sku !== entry.code) {
      // Neither repaired code may have the SKU, or it would go to whichever the next file happens to list first.
      const other = uniqueKey(first.code) === uniqueKey(entry.code) ? rival : first;
      findings.push(
        findingFor('refused', entry, {
          code: 'skuCollision',
          sku: entry.sku,
          other: other.code,
          row: other.row,
        }),
      );
    } else identified.push(entry);
    const going = await pace(entries.length);
    if (!going.ok) return going;
  }
  return ok(identified);
}
