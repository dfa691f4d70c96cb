import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeLineAmount } from '@/common/goods/goods-words';
import { DifferenceRow } from '@/common/records/DifferenceRow';
import type { RecordLine } from '@/data/records/history';
import type { LoanLine } from '@/data/records/loans';
import type { RecordHead } from '@/data/records/records';
import { linePacks } from '@/domain/items/packs';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { lineValues, listedValues } from '@/printouts/records/challan-words';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { LineLots } from './LineLots';

interface Props {
  head: RecordHead;
  line: RecordLine;
  /** What has become of it, on a returnable pass. */
  loan?: LoanLine;
  /** On a receipt for job work, the name of what it was made from. */
  madeFrom?: string;
}

function describeValues(line: RecordLine, { taxLayout, letterhead }: RecordHead): string {
  const values = taxLayout ? listedValues(lineValues(line, taxLayout, letterhead?.taxId ?? '', t)) : [];
  return inOneLine(...values.map(({ label, value }) => t('lines.labelled', { label, name: value })));
}

function notesOf({ head, line, loan, madeFrom }: Props): string[] {
  return [
    line.usedUp && t('printing.paper.usedUp'),
    madeFrom && t('printing.paper.madeFrom', { item: isolated(madeFrom) }),
    loan &&
      loan.back + loan.lost > 0 &&
      t('history.loan.figures', { lent: loan.lent, back: loan.back, lost: loan.lost, out: loan.out }),
    loan && loan.usedUp > 0 && t('history.loan.usedUp', { quantity: loan.usedUp, unit: line.unit }),
    describeValues(line, head),
    line.remark,
  ].flatMap((note) => note || []);
}

export function RecordLineRow(props: Props): ReactElement {
  const colors = useColors();
  const { line } = props;
  const { itemId, name, sku, unit, quantity, book, out } = line;
  const named = line.lots?.filter(({ code }) => code !== '') ?? [];
  const lots = named.length > 0 && <LineLots line={line} lots={named} />;
  if (book !== null) {
    return (
      <DifferenceRow name={name} sku={sku} unit={unit} entry={{ counted: quantity, book }}>
        {lots}
      </DifferenceRow>
    );
  }
  // Lots and notes take the whole width, which a plain row would share with the amount.
  return (
    <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="bodyLarge" style={styles.name}>
            {isolated(name)}
          </Text>
          <Muted>{itemId === null ? t('lines.notStock') : isolated(sku)}</Muted>
        </View>
        <View style={styles.amount}>
          <Figure>{describeLineAmount(line)}</Figure>
          {linePacks(line) && <Muted>{t('lines.inAll', { quantity, unit })}</Muted>}
          {out !== null && <Muted>{t('returns.out', { quantity: out, unit })}</Muted>}
        </View>
      </View>
      {notesOf(props).map((note, at) => (
        <Muted key={at}>{note}</Muted>
      ))}
      {lots}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  name: { fontWeight: '500' },
  amount: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
});
