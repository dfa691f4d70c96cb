import type { FileColumn } from '@/domain/import/columns';
import { FIELDS } from '@/domain/import/fields';
import { columnLetters, filledCells, type Sheet } from '@/domain/import/grid';
import type { Choices, Layout } from '@/domain/import/layout';
import { MAX_HEADER_ROW } from '@/domain/import/limits';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { ENCODINGS, type Reading } from '@/spreadsheets/text-encoding';
import type { MenuChoice } from '@/ui/overlays/ActionMenu';

/** One part of how a file is read, and the ways to read it. */
export interface Choice {
  /** As a question names it. */
  field: string;
  label: string;
  options: MenuChoice[];
  /** The options to put first when the user is asked, if not all of them. */
  likely?: MenuChoice[];
}

const GLIMPSE_CELLS = 4;
const GLIMPSE_LENGTH = 90;

const glimpseOf = (cells: readonly string[]): string =>
  inOneLine(...cells.slice(0, GLIMPSE_CELLS).map((cell) => cell.slice(0, GLIMPSE_LENGTH / 2)));

function sheetChoice(sheets: readonly Sheet[], layout: Layout, change: (choices: Choices) => void): Choice {
  const options = sheets.map((sheet, index) => ({
    label: sheet.name,
    detail: glimpseOf(filledCells(sheet.rows.find((row) => filledCells(row).length > 0))),
    selected: sheet === layout.sheet,
    onPress: () => change({ sheet: index }),
  }));
  return { field: 'sheet', label: t('importing.layout.sheet'), options };
}

function headerChoice({ sheet, header }: Layout, change: (headerRow: number) => void): Choice {
  const rows = sheet.rows
    .slice(0, MAX_HEADER_ROW)
    .map((cells, index) => ({ row: index + 1, detail: glimpseOf(filledCells(cells)) }))
    .filter(({ detail }) => detail);
  const options = [{ row: 0, detail: undefined }, ...rows].map(({ row, detail }) => ({
    label: row === 0 ? t('importing.layout.noHeader') : t('importing.lists.row', { row }),
    detail,
    selected: row === header.row,
    onPress: () => change(row),
  }));
  return { field: 'headerRow', label: t('importing.layout.headerRow'), options };
}

function columnChoices(layout: Layout, change: (columns: Choices['columns']) => void): Choice[] {
  return FIELDS.filter((field) => field !== 'wholeOnly').map((field) => {
    const option = (index: number | null, label: string, detail?: string): MenuChoice => ({
      label,
      detail,
      selected: index === layout.columns[field],
      onPress: () => change({ [field]: index }),
    });
    const optionsAmong = (columns: readonly FileColumn[]): MenuChoice[] => [
      ...columns.map(({ index, heading, contents }) =>
        option(
          index,
          heading.text || t('importing.layout.column', { letters: columnLetters(index) }),
          glimpseOf(contents.values),
        ),
      ),
      ...(field === 'name' ? [] : [option(null, t('importing.layout.none'))]),
    ];
    return {
      field,
      label: t(`exporting.fields.${field}`),
      options: optionsAmong(layout.fileColumns),
      likely: optionsAmong(layout.candidates[field] ?? []),
    };
  });
}

/** A new sheet or header row starts the columns afresh. */
export function layoutChoices(
  sheets: readonly Sheet[],
  layout: Layout,
  chosen: Choices,
  change: (choices: Choices) => void,
): Choice[] {
  const sheet = sheets.length > 1 ? [sheetChoice(sheets, layout, change)] : [];
  if (layout.questions.some(({ field }) => field === 'sheet')) return sheet;
  const marks = (['.', ','] as const).map((decimalMark) => ({
    label: t(decimalMark === '.' ? 'importing.layout.point' : 'importing.layout.comma'),
    selected: decimalMark === layout.decimalMark,
    onPress: () => change({ ...chosen, decimalMark }),
  }));
  return [
    ...sheet,
    headerChoice(layout, (headerRow) => change({ sheet: chosen.sheet, headerRow })),
    ...columnChoices(layout, (columns) => change({ ...chosen, columns: { ...chosen.columns, ...columns } })),
    { field: 'decimalMark', label: t('importing.layout.decimalMark'), options: marks },
  ];
}

const scriptOf = (encoding: string): string =>
  encoding in ENCODINGS
    ? t(`importing.encodings.${ENCODINGS[encoding as keyof typeof ENCODINGS]}`)
    : encoding;

/** Each option shows the file's own words, since few people know an encoding by its name. None for plain ASCII. */
export function encodingChoices(readings: readonly Reading[], change: (encoding: string) => void): Choice[] {
  if (!readings[0]?.glimpse) return [];
  const options = readings.map(({ encoding, glimpse }, index) => ({
    label: scriptOf(encoding),
    detail: glimpse.slice(0, GLIMPSE_LENGTH),
    selected: index === 0,
    onPress: () => change(encoding),
  }));
  const likely = options
    .filter((option) => option === options.find(({ detail }) => detail === option.detail))
    .map((option) => ({ ...option, label: option.detail, detail: option.label }));
  return [{ field: 'encoding', label: t('importing.layout.encoding'), options, likely }];
}
