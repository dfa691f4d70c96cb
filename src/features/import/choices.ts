import type { FileColumn } from '@/domain/import/columns';
import { DATE_ORDERS } from '@/domain/import/expiry';
import { EXTRA_FIELDS, FIELDS, type Field } from '@/domain/import/fields';
import { rowLabel } from '@/domain/import/findings';
import { filledCells, isFilled, type Sheet } from '@/domain/import/grid';
import type { Choices, Layout, List } from '@/domain/import/layout';
import { MAX_HEADER_ROW } from '@/domain/import/limits';
import { withoutTotals } from '@/domain/import/store-columns';
import type { Problem } from '@/domain/problem';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { ENCODINGS, type readingsOf } from '@/spreadsheets/text-encoding';
import type { MenuChoice } from '@/ui/overlays/ActionMenu';

/** One part of how a file is read, and the ways to read it. */
export interface Choice {
  label: string;
  options: MenuChoice[];
  /** Few stores need it, and this file does not seem to. */
  rare?: boolean;
  /** Where the user must choose before anything is imported. */
  question?: { problem: Problem; answers: MenuChoice[] };
}

/** Adds to what is chosen already. */
type Choose = (choices: Choices) => void;

const GLIMPSE_CELLS = 4;
const GLIMPSE_LENGTH = 45;

const glimpseOf = (cells: readonly string[]): string =>
  inOneLine(...cells.slice(0, GLIMPSE_CELLS).map((cell) => cell.slice(0, GLIMPSE_LENGTH)));

export function choice(label: string, options: MenuChoice[], problem?: Problem, answers = options): Choice {
  return { label, options, question: problem && { problem, answers } };
}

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
  const problem = questions.find(({ field }) => field === 'sheet');
  return choice(t('importing.layout.sheet'), all.map(option), problem, [every, ...likely.map(option)]);
}

function headerChoice({ rows }: Sheet, { header }: List, choose: Choose): Choice {
  const options = [[], ...rows.slice(0, MAX_HEADER_ROW)].map((cells, row) => ({
    label: row === 0 ? t('importing.layout.noHeader') : t('importing.lists.row', { row }),
    detail: glimpseOf(filledCells(cells)),
    selected: row === header.row,
    onPress: () => choose({ headerRow: row, columns: {} }),
  }));
  return choice(
    t('importing.layout.headerRow'),
    options.filter(({ detail }, row) => detail || row === 0),
  );
}

export function columnLabels(column: FileColumn | null): Pick<MenuChoice, 'label' | 'detail'> {
  if (!column) return { label: t('importing.layout.none') };
  const label = column.heading.text || t('importing.layout.column', { letters: column.name });
  return { label, detail: glimpseOf(column.values) };
}

/** `place` tells a list from the file's others. */
function columnChoices(
  list: List,
  place: string,
  choose: (columns: Partial<List['columns']>, storeColumns?: string[]) => void,
): Choice[] {
  return [...FIELDS, ...EXTRA_FIELDS]
    .filter((field) => field !== 'wholeOnly' && field !== 'tracking')
    .map((field) => {
      const option = (column: FileColumn | null): MenuChoice => ({
        ...columnLabels(column),
        selected:
          (column && column.index) === list.columns[field] ||
          (field === 'quantity' && list.stores.some(({ index }) => index === column?.index)),
        onPress: () => choose({ [field]: column && column.index }),
      });
      const among = (columns: readonly FileColumn[] = []): MenuChoice[] =>
        (field === 'name' ? columns : [...columns, null]).map(option);
      const problem = list.questions.find((question) => question.field === field);
      const answers = among(list.unclear.get(field));
      const names = withoutTotals(list.unclear.get(field) ?? []).map(({ name }) => name);
      if (field === 'quantity' && names.length > 1)
        answers.splice(-1, 0, {
          label: t('importing.layout.eachAStore'),
          detail: inOneLine(...names),
          onPress: () => choose({}, names),
        });
      const rare = list.columns[field] === null && (EXTRA_FIELDS as readonly Field[]).includes(field);
      return {
        ...choice(t(`exporting.fields.${field}`) + place, among(list.fileColumns), problem, answers),
        rare,
      };
    });
}

export function layoutChoices(
  sheets: readonly Sheet[],
  layout: Layout,
  chosen: Choices,
  choose: Choose,
): Choice[] {
  const { lists, questions } = layout;
  const choices = sheets.length > 1 ? [sheetChoice(sheets, layout, choose)] : [];
  if (!lists[0] || !layout.sheets[0]) return choices;
  choices.push(headerChoice(layout.sheets[0], lists[0], choose));
  for (const [at, list] of lists.entries()) {
    const row = rowLabel(list.header.row, list.lines[0]?.sheet.name ?? '');
    const change = (own: object, storeColumns = chosen.storeColumns): void =>
      choose({ storeColumns, columns: { ...chosen.columns, [at]: { ...chosen.columns?.[at], ...own } } });
    choices.push(...columnChoices(list, at > 0 ? ` · ${t('importing.lists.row', { row })}` : '', change));
  }
  const marks = (['.', ','] as const).map((decimalMark) => ({
    label: t(decimalMark === '.' ? 'importing.layout.point' : 'importing.layout.comma'),
    selected: decimalMark === lists[0]?.decimalMark,
    onPress: () => choose({ decimalMark }),
  }));
  const dated = lists.find(({ columns }) => columns.expiry !== null);
  const orders = DATE_ORDERS.map((dateOrder) => ({
    label: t(`importing.layout.${dateOrder}`),
    selected: dateOrder === dated?.dateOrder,
    onPress: () => choose({ dateOrder }),
  }));
  if (dated)
    choices.push(
      choice(
        t('importing.layout.dates'),
        orders,
        questions.find(({ field }) => field === 'dateOrder'),
      ),
    );
  const doubt = questions.find(({ field }) => field === 'decimalMark');
  return [...choices, choice(t('importing.layout.decimalMark'), marks, doubt)];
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
  return choice(t('importing.layout.encoding'), options, typeof chosen === 'string' ? undefined : chosen);
}
