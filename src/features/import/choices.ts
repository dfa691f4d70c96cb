import type { FileColumn } from '@/domain/import/columns';
import { EXTRA_FIELDS } from '@/domain/import/extras/fields';
import { FIELDS, type Field } from '@/domain/import/fields';
import { rowLabel } from '@/domain/import/findings';
import { filledCells, isFilled, type Sheet } from '@/domain/import/grid';
import type { Choices, Layout, List } from '@/domain/import/layout';
import { MAX_HEADER_ROW } from '@/domain/import/limits';
import type { Problem } from '@/domain/problem';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { ENCODINGS, type readingsOf } from '@/spreadsheets/text-encoding';
import type { MenuChoice } from '@/ui/overlays/ActionMenu';

import { dateChoices, eachAStore } from './extras/choices';

/** One part of how a file is read, and the ways to read it. */
export interface Choice {
  label: string;
  options: MenuChoice[];
  /** Few businesses need it, and this file does not seem to. */
  rare?: boolean;
  /** Where the user must choose before anything is imported. */
  question?: Problem;
  /** The likely options, where not all are. */
  answers?: MenuChoice[];
}

type Choose = (choices: Choices) => void;

const OFFERED = [...FIELDS, ...EXTRA_FIELDS].filter((field) => field !== 'wholeOnly' && field !== 'tracking');
const GLIMPSE_CELLS = 4;
const GLIMPSE_LENGTH = 45;

const glimpseOf = (cells: readonly string[]): string =>
  inOneLine(...cells.slice(0, GLIMPSE_CELLS).map((cell) => cell.slice(0, GLIMPSE_LENGTH)));

/** A tap on a sheet takes it, or leaves it out again. */
function sheetChoice(all: readonly Sheet[], { sheets, likely, questions }: Layout, choose: Choose): Choice {
  const take = (taken: readonly Sheet[]): void =>
    choose({ sheets: taken.map(({ name }) => name), headerRow: undefined, columns: {} });
  const option = (sheet: Sheet): MenuChoice => ({
    label: sheet.name,
    detail: glimpseOf(filledCells(sheet.rows.find((row) => row.some(isFilled)))),
    selected: sheets.includes(sheet),
    onPress: () => take(all.filter((other) => sheets.includes(other) !== (other === sheet))),
  });
  const every = {
    label: t('importing.layout.allSheets'),
    detail: t('importing.layout.allSheetsHint'),
    onPress: () => take(likely),
  };
  const question = questions.find(({ field }) => field === 'sheet');
  const answers = [every, ...likely.map(option)];
  return { label: t('importing.layout.sheet'), options: all.map(option), question, answers };
}

function headerChoice({ rows }: Sheet, { header }: List, choose: Choose): Choice {
  const options = [[], ...rows.slice(0, MAX_HEADER_ROW)].map((cells, row) => ({
    label: row === 0 ? t('importing.layout.noHeader') : t('importing.lists.row', { row }),
    detail: glimpseOf(filledCells(cells)),
    selected: row === header.row,
    onPress: () => choose({ headerRow: row, columns: {} }),
  }));
  return {
    label: t('importing.layout.headerRow'),
    options: options.filter((one, row) => one.detail || !row),
  };
}

export function columnLabels(column?: FileColumn): Pick<MenuChoice, 'label' | 'detail'> {
  if (!column) return { label: t('importing.layout.none') };
  const label = column.heading.text || t('importing.layout.column', { letters: column.name });
  return { label, detail: glimpseOf(column.values) };
}

/** `at` is the list's place among the file's lists. */
function columnChoice(field: Field, list: List, at: number, { columns }: Choices, choose: Choose): Choice {
  const among = (some: readonly FileColumn[] = []): MenuChoice[] =>
    (field === 'name' ? some : [...some, undefined]).map((column) => ({
      ...columnLabels(column),
      selected: column === list.columns[field] || (field === 'quantity' && list.stores.includes(column!)),
      onPress: () =>
        choose({ columns: { ...columns, [at]: { ...columns?.[at], [field]: column?.index ?? null } } }),
    }));
  const answers = among(list.unclear.get(field));
  if (field === 'quantity') answers.splice(-1, 0, ...eachAStore(list, choose));
  const row = rowLabel(list.header.row, list.lines[0]?.sheet.name ?? '');
  const label = t(`exporting.fields.${field}`) + (at > 0 ? ` · ${t('importing.lists.row', { row })}` : '');
  const question = list.questions.find((problem) => problem.field === field);
  const rare = !list.columns[field] && EXTRA_FIELDS.some((extra) => extra === field);
  return { label, options: among(list.fileColumns), question, answers, rare };
}

export function layoutChoices(sheets: Sheet[], layout: Layout, chosen: Choices, set: Choose): Choice[] {
  const { lists, questions } = layout;
  const choose: Choose = (more) => set({ ...chosen, ...more });
  const choices = sheets.length > 1 ? [sheetChoice(sheets, layout, choose)] : [];
  if (!lists[0] || !layout.sheets[0]) return choices;
  const options = (['.', ','] as const).map((decimalMark) => ({
    label: t(decimalMark === '.' ? 'importing.layout.point' : 'importing.layout.comma'),
    selected: decimalMark === lists[0]?.decimalMark,
    onPress: () => choose({ decimalMark }),
  }));
  const question = questions.find(({ field }) => field === 'decimalMark');
  return choices.concat(
    headerChoice(layout.sheets[0], lists[0], choose),
    lists.flatMap((list, at) => OFFERED.map((field) => columnChoice(field, list, at, chosen, choose))),
    dateChoices(layout, choose),
    { label: t('importing.layout.decimalMark'), options, question },
  );
}

/** Each option shows the file's own words, since few people know an encoding by its name. */
export function encodingChoice(
  readings: ReturnType<typeof readingsOf>,
  chosen: string | Problem,
  choose: (encoding: string) => void,
): Choice {
  const options = readings
    .filter((reading) => reading === readings.find(({ glimpse }) => glimpse === reading.glimpse))
    .map(({ encoding, glimpse }) => ({
      label: glimpse.slice(0, 2 * GLIMPSE_LENGTH),
      detail: t(`importing.encodings.${ENCODINGS[encoding]}`),
      selected: encoding === chosen,
      onPress: () => choose(encoding),
    }));
  const question = typeof chosen === 'string' ? undefined : chosen;
  return { label: t('importing.layout.encoding'), options, question };
}
