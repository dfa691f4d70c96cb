import assert from 'node:assert/strict';

import { auditInSteps } from '@/data/audit/audit';
import type { Books } from '@/data/books/books';
import { listOpenCounts } from '@/data/counts/count-lines';
import { verifyPass } from '@/data/gate/verify';
import { listDrafts } from '@/data/records/drafts';
import { getNumberedRecord } from '@/data/records/records';
import { listSeries } from '@/data/records/series';
import { getSignatures } from '@/data/records/signatures';
import { adjustmentsByReason } from '@/data/reports/adjustments';
import { itemLedger } from '@/data/reports/item-ledger';
import { passRegister } from '@/data/reports/register';
import { openReturnables } from '@/data/reports/returnables';
import { stockSummary } from '@/data/reports/stock-summary';
import { EMPTY_HEADER } from '@/domain/records/record';

import { readReport } from '../reports/read-report';

/** What write-format-2.js keeps beside each database. */
export type Answers = Record<string, any>;

const fieldsOf = (rows: readonly any[], fields: string) =>
  rows.map((row) => fields.split(' ').map((field) => row[field] ?? null));

function same(
  what: string,
  now: readonly unknown[],
  before: readonly unknown[],
  order: 'any' | 'same' = 'same',
) {
  const [one, other] = [now, before].map((rows) => rows.map((row) => JSON.stringify(row)));
  if (order === 'any') [one!, other!].forEach((rows) => rows.sort());
  for (let at = 0; at < Math.max(now.length, before.length); at++)
    assert.equal(`${what}: ${one![at]}`, `${what}: ${other![at]}`);
}

const sameFields = (what: string, now: readonly unknown[], before: readonly unknown[], fields: string) =>
  same(what, fieldsOf(now, fields), fieldsOf(before, fields));

const withNewFields = ({ content, ...draft }: Answers) => ({
  ...draft,
  content: { ...content, header: { ...EMPTY_HEADER, ...content.header } },
});

export async function sameStockAndWork(books: Books, answers: Answers) {
  const rows = (sql: string) => books.borrow((connection) => connection.query(sql));
  same(
    'item',
    await rows('SELECT id, sku, name, barcode, quantity, threshold, archived FROM items ORDER BY id'),
    answers.items,
  );
  same('series', await books.read(listSeries), answers.series);
  same(
    'gap',
    await rows('SELECT series_id, first, last, reason, created_at FROM gaps ORDER BY id'),
    answers.gaps,
  );
  same(
    'loan',
    fieldsOf(await readReport(openReturnables, books), 'number dueOn sku issued stillOut'),
    answers.loans,
  );
  sameFields(
    'draft',
    await books.read(listDrafts),
    answers.drafts.map(withNewFields),
    'token kind content updatedAt',
  );
  sameFields(
    'count',
    await books.read(listOpenCounts),
    answers.counts,
    'id categoryId hideBook startedAt uncounted',
  );
  same(
    'figure',
    await rows('SELECT count_id, item_id, counted, book FROM count_entries ORDER BY 1, 2'),
    answers.countEntries,
  );
}

export async function sameRecords(books: Books, answers: Answers) {
  const facts = `kind number status issuedAt utcOffset seal business parent replaces replacedBy cancelledAt cancelReason datedOn verdict`;
  for (const before of answers.documents) {
    const record = (await books.read(getNumberedRecord, before.id))!;
    const asBefore = {
      ...record,
      issuedAt: record.enteredAt,
      business: record.letterhead.name,
      purpose: record.kind === 'count' ? record.category : record.purpose,
      datedOn: record.kind === 'return' ? record.firstDay : null,
      parent: record.parent?.number,
      replaces: record.replaces?.number,
      replacedBy: record.replacedBy?.number,
      cancelledAt: record.undoing?.enteredAt,
      cancelReason: record.undoing?.reason,
      verdict: before.code && (await books.read(verifyPass, before.code)).verdict,
    };
    sameFields(
      before.number,
      [asBefore],
      [before],
      `${facts} ${Object.keys(EMPTY_HEADER)
        .filter((field) => field in before)
        .join(' ')}`,
    );
    sameFields(before.number, record.lines, before.lines, 'itemId name sku unit quantity book remark');
    same(before.number, [await books.read(getSignatures, before.id)], [before.signatures]);
  }
}

export async function sameMonths(books: Books, { months, now }: Answers) {
  const cancelled: Record<string, string> = { issue: 'cancelReturn', inward: 'cancelInward' };
  for (const { period, ...before } of months) {
    const args = { period, now };
    const summary = await readReport(stockSummary, books, args);
    const hasFigures = (row: unknown[]) => row.slice(1).some(Boolean);
    const figures = fieldsOf(summary, 'sku opening in out adjusted closing');
    same(`summary from ${period.from}`, figures.filter(hasFigures), before.summary.filter(hasFigures));

    const ledger = (await readReport(itemLedger, books, args)).map(
      ({ sku, type, effect, delta, balance, number }) => [
        ...[sku, effect === 'undo' ? cancelled[type] : type, delta, balance, number || null],
      ],
    );
    same(`ledger from ${period.from}`, ledger, before.ledger);

    const adjustments = fieldsOf(await readReport(adjustmentsByReason, books, args), 'sku delta reason');
    same(`adjustments from ${period.from}`, adjustments, before.adjustments);

    const register = (await readReport(passRegister, books, args)).map((row) =>
      row.entry === 'pass' ? { ...row, cancelReason: row.undoing?.reason } : row,
    );
    same(
      `register from ${period.from}`,
      fieldsOf(register, 'number cancelReason first last reason'),
      before.register,
    );
  }
}

export async function sameFindings(books: Books, answers: Answers) {
  const fields = 'code number item stock sum first last table';
  // Format 2 kept a link from each party to its latest record. That is now a hint, which nothing depends on.
  const before = answers.findings.filter(({ table }: Answers) => table !== 'parties');
  same('finding', fieldsOf(await auditInSteps(books), fields), fieldsOf(before, fields), 'any');
}
