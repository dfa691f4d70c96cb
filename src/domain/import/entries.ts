import { pacer, type Watcher } from '../pace';
import { ok, type Problem, type Result } from '../problem';
import { FIELDS, perField, type Field } from './fields';
import type { Finding } from './findings';
import { cellText, filledCells, type Cell, type GridRow } from './grid';
import type { Layout } from './layout';
import { nonItemSpotter } from './non-items';

/** A row that should be an item, with its cells by field. */
export interface Entry {
  row: number;
  cells: Record<Field, Cell>;
}

const LABEL_LENGTH = 80;

export function findingFor(
  kind: Finding['kind'],
  { row, cells }: Entry,
  problem: Problem,
  field?: Field,
): Finding {
  const label = (name: Field): string => cellText(cells[name]).slice(0, LABEL_LENGTH);
  return {
    kind,
    row,
    sku: label('sku'),
    name: label('name'),
    problem,
    cell: field && { field, text: label(field) },
  };
}

/** The rows with each merged cell repeated below itself. A merged quantity stays where it is, to count once. */
function unmerged({ sheet, header, columns }: Layout): readonly GridRow[] {
  const wanted = FIELDS.filter((field) => field !== 'quantity').map((field) => columns[field]);
  const rows = [...sheet.rows];
  for (const { column, top, bottom } of sheet.merges ?? []) {
    if (top < header.body || !wanted.includes(column)) continue;
    for (let index = top + 1; index <= Math.min(bottom, rows.length - 1); index++) {
      if (filledCells(rows[index]).length === 0) continue;
      rows[index] = Object.assign([...(rows[index] ?? [])], { [column]: rows[top]?.[column] ?? '' });
    }
  }
  return rows;
}

/** The rows under the header that should be items. Empty rows are passed over, and any others are listed. */
export async function readEntries(
  layout: Layout,
  findings: Finding[],
  watcher: Watcher,
): Promise<Result<Entry[]>> {
  const { sheet, header, columns } = layout;
  const pace = pacer(watcher);
  const whyNoItem = nonItemSpotter(layout);
  // In a text file, cells beyond the headings mean that a stray separator has pushed the others along.
  const width = sheet.delimiter && header.row > 0 ? header.headings.length : Infinity;
  const rows = unmerged(layout);
  const entries: Entry[] = [];
  for (let index = header.body; index < rows.length; index++) {
    const row = rows[index] ?? [];
    const filled = filledCells(row);
    if (filled.length === 0) continue;
    const entry = { row: index + 1, cells: perField((field) => row[columns[field] ?? -1] ?? '') };
    const reason = whyNoItem(row, filled);
    if (reason) {
      findings.push({
        ...findingFor('skipped', entry, reason),
        sku: '',
        name: filled.join(' · ').slice(0, LABEL_LENGTH),
      });
    } else if (row.length > width && filledCells(row.slice(width)).length > 0) {
      findings.push(findingFor('refused', entry, { code: 'extraCells' }));
    } else entries.push(entry);
    const going = await pace(index);
    if (!going.ok) return going;
  }
  return ok(entries);
}
