import { useMemo, useState } from 'react';

import { partyHeading } from '@/common/tables/parties-table';
import { findParties } from '@/data/parties/party-list';
import { fileColumns } from '@/domain/import/columns';
import { findPartyHeader, type PartyColumns } from '@/domain/import/parties/party-columns';
import { PARTY_FIELDS, partyDiffers, planParties, type PartyPlan } from '@/domain/import/parties/party-plan';
import { ok, type Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import type { SourceFile } from '@/spreadsheets/read-file';
import { useBooks } from '@/ui/books/BooksProvider';

import { columnLabels, type Choice } from '../choices';
import type { Counts } from '../PlanCounts';
import { useJob, type Job } from '../useJob';
import { useSheets } from '../useSheets';

type CountedPlan = PartyPlan & { counts: Counts };

const SAMPLE_ROWS = 50;

export function usePartyPreview(file: SourceFile): {
  plan?: CountedPlan;
  problems: Problem[];
  choices: Choice[];
} {
  const books = useBooks();
  const { sheets, problems, choices: encodings } = useSheets(file);
  const [chosen, setChosen] = useState<{ sheet?: string; columns?: Partial<PartyColumns> }>({});
  const layout = useMemo(() => {
    const headed = (sheets ?? []).map((sheet) => ({ sheet, ...findPartyHeader(sheet.rows) }));
    const best =
      headed.find(({ sheet }) => sheet.name === chosen.sheet) ??
      headed.sort((a, b) => b.fields - a.fields)[0];
    return best && { ...best, columns: { ...best.columns, ...chosen.columns } };
  }, [sheets, chosen]);

  const job = useMemo((): Job<CountedPlan> | undefined => {
    if (!layout?.columns.name.length) return undefined;
    return async () => {
      const plan = planParties(layout.sheet, layout.row, layout.columns);
      const known = await books.read(findParties, [...plan.parties.keys()]);
      const updated = [...known].filter(([key, saved]) =>
        partyDiffers(plan.parties.get(key) ?? saved, saved),
      ).length;
      return ok({
        ...plan,
        counts: { new: plan.parties.size - known.size, updated, unchanged: known.size - updated },
      });
    };
  }, [books, layout]);
  const planned = useJob(job);
  if (!layout || !sheets) return { problems, choices: encodings };

  const { sheet, row, columns } = layout;
  const sample = sheet.rows.slice(row, row + SAMPLE_ROWS).map((cells) => ({ cells }));
  const all = fileColumns((sheet.rows[row - 1] ?? []).map(String), sample);
  const choices = PARTY_FIELDS.map((field): Choice => {
    const options = (field === 'name' ? all : [...all, undefined]).map((column) => ({
      ...columnLabels(column),
      selected: column ? columns[field].includes(column.index) : columns[field].length === 0,
      onPress: () =>
        setChosen({ ...chosen, columns: { ...chosen.columns, [field]: column ? [column.index] : [] } }),
    }));
    const isAsked = field === 'name' && columns.name.length === 0;
    return {
      label: partyHeading(field),
      options,
      question: isAsked ? { code: 'whichPartyColumn' } : undefined,
    };
  });
  const others = sheets.map(({ name }) => ({
    label: name,
    selected: name === sheet.name,
    onPress: () => setChosen({ sheet: name }),
  }));
  if (others.length > 1) choices.unshift({ label: t('importing.layout.sheet'), options: others });
  return { plan: planned.value, problems: planned.problems, choices: [...choices, ...encodings] };
}
