import { jobWorkByParty, type MadeGoods, type PartyWork, type WorkedGoods } from '@/data/reports/job-work';
import type { Batches, Reader, ReportArgs } from '@/data/reports/reading';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatQuantity } from '@/i18n/format';
import { t } from '@/i18n/t';

import { amount, column, figure, itemColumns, nameColumn, skuOf, totalsByUnit } from './parts';
import type { Report, RowView } from './report';

/** Goods that were lent, or with `made` one thing that they came back as. */
interface WorkLine {
  party: PartyWork;
  lent: WorkedGoods;
  made?: MadeGoods;
}

async function* workLines(books: Reader, args: ReportArgs): Batches<WorkLine> {
  for await (const { rows, done } of jobWorkByParty(books, args)) {
    const lines = rows.flatMap((party) =>
      party.goods.flatMap((lent) => [{ party, lent }, ...lent.made.map((made) => ({ party, lent, made }))]),
    );
    yield { rows: lines, done };
  }
}

const FIGURES = ['opening', 'sent', 'returned', 'usedUp', 'lost'] as const;

function headingOf({ partyName, partyCompany, goods }: PartyWork): { title: string; detail: string } {
  const out = goods
    .filter(({ closing }) => closing !== 0)
    .map(({ closing, unit }) => ({ quantity: closing, unit }));
  return {
    title: inOneLine(partyName, partyCompany),
    detail:
      out.length > 0
        ? t('reports.jobWork.stillHas', { goods: inOneLine(...totalsByUnit(out)) })
        : t('reports.jobWork.settled'),
  };
}

function bodyOf({ lent, made }: WorkLine): RowView {
  if (made) {
    return {
      title: made.name,
      details: [[made.sku, t('reports.jobWork.madeFrom', { item: isolated(lent.name) })]],
      figures: [figure('made', amount(made.quantity, made.unit))],
    };
  }
  return {
    title: lent.name,
    details: [[skuOf(lent), lent.unit]],
    figures: [
      ...FIGURES.filter((name) => lent[name] !== 0).map((name) => figure(name, formatQuantity(lent[name]))),
      figure('stillOut', formatQuantity(lent.closing)),
    ],
  };
}

export const jobWork: Report<WorkLine> = {
  icon: 'factory',
  needs: 'loans',
  usualPeriod: 'thisMonth',
  // A loan is with the party, and may come back to any store.
  filters: ['period'],
  restatedBy: { loans: true },
  source: workLines,
  view: (line, previous) => {
    const { party } = line;
    const { itemId } = line.made ?? line.lent;
    const ledger = itemId !== null && {
      itemId,
      partyId: party.partyId,
    };
    return {
      heading: party === previous?.party ? undefined : headingOf(party),
      ...bodyOf(line),
      link: ledger ? { ledger } : undefined,
    };
  },
  inHeading: ['party', 'company'],
  columns: () => [
    nameColumn('party'),
    column('company'),
    ...itemColumns(),
    ...[...FIGURES, 'stillOut' as const, 'made' as const].map((name) => column(name, 'quantity')),
    nameColumn('madeFrom'),
  ],
  cells: ({ party, lent, made }) => {
    const { sku, name, unit } = made ?? lent;
    const figures = made
      ? [...FIGURES.map(() => null), null, made.quantity, lent.name]
      : [...FIGURES.map((each) => lent[each]), lent.closing, null, null];
    return [party.partyName, party.partyCompany, sku, name, unit, ...figures];
  },
  total: ({ party }, previous) =>
    party === previous?.party ? undefined : inOneLine(...Object.values(headingOf(party))),
};
