import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileColumn } from '@/domain/import/columns';
import { FIELDS } from '@/domain/import/fields';
import { columnLetters, filledCells, type Sheet } from '@/domain/import/grid';
import type { Choices, Layout } from '@/domain/import/layout';
import { MAX_HEADER_ROW } from '@/domain/import/limits';
import type { DecimalMark } from '@/domain/quantity';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { ActionMenu } from '@/ui/ActionMenu';
import { FieldNote } from '@/ui/FieldNote';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Figure } from '@/ui/text';
import { space } from '@/ui/theme';

interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  /** Set while the user has yet to decide. */
  question?: string;
  onChange(value: T): void;
}

function ChoiceRow<T>({ label, options, value, question, onChange }: ChoiceProps<T>): ReactElement {
  const current = question ? undefined : options.find((option) => option.value === value);
  const figure = current?.label ?? t('importing.layout.unanswered');
  return (
    <ActionMenu
      label={label}
      choices={options.map((option) => ({
        ...option,
        selected: option === current,
        onPress: () => onChange(option.value),
      }))}
      anchor={(open) => (
        <Row
          title={label}
          accessibilityLabel={t('importing.counts.labelled', { label, figure })}
          onPress={open}
          end={
            <View style={styles.value}>
              <Figure variant="titleSmall" numberOfLines={2} style={styles.words}>
                {figure}
              </Figure>
              <Icon name="menu-down" />
            </View>
          }
        >
          <FieldNote error={question} />
        </Row>
      )}
    />
  );
}

const ENCODINGS = {
  'utf-8': 'unicode',
  'windows-1252': 'western',
  macintosh: 'western',
  'windows-1250': 'central',
  'windows-1251': 'cyrillic',
  ibm866: 'cyrillic',
  'windows-1254': 'turkish',
  'windows-1256': 'arabic',
  gb18030: 'chinese',
  big5: 'chinese',
  shift_jis: 'japanese',
} as const;
const GLIMPSE_CELLS = 4;
const GLIMPSE_LENGTH = 90;

const glimpse = (cells: readonly string[]): string =>
  cells.slice(0, GLIMPSE_CELLS).join(' · ').slice(0, GLIMPSE_LENGTH);

function columnOption({ index, heading, contents }: FileColumn): Option<number | null> {
  const label = heading.text || t('importing.layout.column', { letters: columnLetters(index) });
  return { value: index, label, detail: glimpse(contents.values) };
}

function headerOptions({ rows }: Sheet): Option<number>[] {
  const filled = rows.slice(0, MAX_HEADER_ROW).map((row, index) => ({
    value: index + 1,
    label: t('importing.lists.row', { row: index + 1 }),
    detail: glimpse(filledCells(row)),
  }));
  return [{ value: 0, label: t('importing.layout.noHeader') }, ...filled.filter(({ detail }) => detail)];
}

function encodingOptions(current: string): Option<string>[] {
  const known = Object.entries(ENCODINGS).map(([value, script]) => ({
    value,
    label: t(`importing.encodings.${script}`),
    detail: value,
  }));
  return current in ENCODINGS ? known : [{ value: current, label: current }, ...known];
}

interface Props {
  sheets: readonly Sheet[];
  layout: Layout;
  choices: Choices;
  onChange(choices: Choices): void;
  /** Of a text file. */
  encoding: string | undefined;
  onEncoding(encoding: string): void;
}

/** How the file is read, with a way to change each part. A new sheet or header row starts the columns afresh. */
export function LayoutChoices({
  sheets,
  layout,
  choices,
  onChange,
  encoding,
  onEncoding,
}: Props): ReactElement {
  const question = (field: string): string | undefined => {
    const problem = layout.questions.find((asked) => asked.field === field);
    return problem && describeProblem(problem);
  };
  const columnOptions = [
    ...layout.fileColumns.map(columnOption),
    { value: null, label: t('importing.layout.none') },
  ];
  return (
    <Section inset title={t('importing.layout.title')}>
      {sheets.length > 1 && (
        <ChoiceRow
          label={t('importing.layout.sheet')}
          options={sheets.map(({ name }, value) => ({ value, label: name }))}
          value={sheets.indexOf(layout.sheet)}
          question={question('sheet')}
          onChange={(sheet) => onChange({ sheet })}
        />
      )}
      {!question('sheet') && (
        <>
          <ChoiceRow
            label={t('importing.layout.headerRow')}
            options={headerOptions(layout.sheet)}
            value={layout.header.row}
            onChange={(headerRow) => onChange({ sheet: choices.sheet, headerRow })}
          />
          {FIELDS.filter((field) => field !== 'wholeOnly').map((field) => (
            <ChoiceRow
              key={field}
              label={t(`exporting.fields.${field}`)}
              options={field === 'name' ? columnOptions.slice(0, -1) : columnOptions}
              value={layout.columns[field]}
              question={question(field)}
              onChange={(column) =>
                onChange({ ...choices, columns: { ...choices.columns, [field]: column } })
              }
            />
          ))}
          <ChoiceRow<DecimalMark>
            label={t('importing.layout.decimalMark')}
            options={[
              { value: '.', label: t('importing.layout.point') },
              { value: ',', label: t('importing.layout.comma') },
            ]}
            value={layout.decimalMark}
            question={question('decimalMark')}
            onChange={(decimalMark) => onChange({ ...choices, decimalMark })}
          />
        </>
      )}
      {encoding && (
        <ChoiceRow
          label={t('importing.layout.encoding')}
          options={encodingOptions(encoding)}
          value={encoding}
          onChange={onEncoding}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
