import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LABEL_CODES, LABEL_STOCKS, mostUsedLabels, type LabelStockName } from '@/domain/printing/label';
import { t } from '@/i18n/t';
import { Chip, ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { Folded } from '@/ui/controls/Folded';
import { TextField } from '@/ui/controls/TextField';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { space } from '@/ui/theme';

import type { LabelOrder } from './useLabelOrder';

const STOCKS = Object.keys(LABEL_STOCKS) as LabelStockName[];

/** The size of label, the kind of code, and where on the first sheet to start. */
export function LabelFormatChoice({ order }: { order: LabelOrder }): ReactElement {
  const { format, change } = order;
  return (
    <View style={styles.format}>
      <ChipWrap>
        <ActionMenu
          label={t('printing.labels.stock')}
          choices={STOCKS.map((stock) => ({
            label: t(`printing.labels.stocks.${stock}`),
            selected: stock === format.stock,
            onPress: () => change({ format: { ...format, stock } }),
          }))}
          anchor={(open) => <Chip opens label={t(`printing.labels.stocks.${format.stock}`)} onPress={open} />}
        />
        <ChoiceChips
          choices={LABEL_CODES.map((value) => ({ value, label: t(`printing.labels.code.${value}`) }))}
          value={format.code}
          onChange={(code) => change({ format: { ...format, code } })}
        />
      </ChipWrap>
      {mostUsedLabels(LABEL_STOCKS[format.stock]) > 0 && (
        <Folded label={t('printing.labels.partUsed')} open={order.used !== ''}>
          <TextField
            label={t('printing.labels.skip')}
            inputMode="numeric"
            value={order.used}
            error={order.errorAt('used')}
            onChangeText={(used) => change({ used })}
          />
        </Folded>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  format: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
});
