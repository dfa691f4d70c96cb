import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeLots } from '@/common/goods/goods-words';
import { LotFields } from '@/common/goods/LotFields';
import { lotsIn, readGoods, type LotValues } from '@/domain/items/lots';
import type { StockItem } from '@/domain/items/stock';
import { problemsOf, type Result } from '@/domain/problem';
import type { LineRules, LineValues } from '@/domain/records/lines';
import type { Line } from '@/domain/records/record';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Button } from '@/ui/controls/Button';
import { Chip } from '@/ui/controls/Chips';
import { FieldNote } from '@/ui/controls/FieldNote';
import { Dialog } from '@/ui/overlays/Dialog';
import { space } from '@/ui/theme';

interface Props {
  item: StockItem;
  line: LineValues;
  rules: LineRules;
  checked: Result<Line>;
  onChange(changes: Partial<LineValues>): void;
}

/** Goods that come in are given their lots on the line. Those that go out show what was picked, which can be changed. */
export function LineLots({ item, line, rules, checked, onChange }: Props): ReactElement | null {
  const [choosing, setChoosing] = useState(false);
  const { tracking } = item;
  if (!tracking) return null;

  function setLots(lots: LotValues[]): void {
    // More serial numbers than the quantity means more pieces, and a line with no quantity is the sum of its lots.
    const [problem] = problemsOf(readGoods([{ ...line, lots }], item, rules.mark));
    onChange(
      tracking === 'serial' && problem?.code === 'lotsExceed' ? { lots, quantity: '', packs: '' } : { lots },
    );
  }
  const fields = { item, value: line.lots ?? NONE, onChange: setLots };
  if (rules.flow === 'inward') return <LotFields direction="in" {...fields} />;

  const picked = checked.ok ? checked.value.lots : null;
  const problem = problemsOf(checked).find(({ code }) => code !== 'required');
  const label = t(`lines.${tracking}.choose`);
  const close = (): void => setChoosing(false);
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" style={styles.lots}>
        {describeLots(picked ?? [], item.unit.code)}
      </Text>
      <Chip
        label={label}
        accessibilityLabel={t('lines.labelled', { label, name: item.name })}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title={isolated(item.name)}
          onClose={close}
          actions={<Button grow kind="main" label={t('common.done')} onPress={close} />}
        >
          <LotFields
            direction="out"
            {...fields}
            available={lotsIn(item, rules.storeId)}
            picked={picked}
            day={rules.day}
          />
          <FieldNote error={problem && describeProblem(problem)} hint={t('lines.restPicked')} />
        </Dialog>
      )}
    </View>
  );
}

const NONE: LotValues[] = [];

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  lots: { flexGrow: 1, flexBasis: 140 },
});
