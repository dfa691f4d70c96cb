import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { problemsOf } from '@/domain/problem';
import type { StockItem } from '@/domain/stock';
import { checkDelta, type StockChangeValues } from '@/domain/stock-change';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { ClockWarning } from '@/ui/ClockWarning';
import { Figure, Muted } from '@/ui/text';
import { TextField } from '@/ui/TextField';
import { RADIUS, space, useColors } from '@/ui/theme';
import type { Form } from '@/ui/useForm';

interface Props {
  item: StockItem;
  form: Pick<Form<StockChangeValues>, 'values' | 'field'>;
  /** Above the quantity. */
  children?: ReactNode;
}

/** A quantity and a reason, with the balance that they would leave. */
export function StockChangeFields({ item, form, children }: Props): ReactElement {
  const colors = useColors();
  const unit = item.unit.code;
  const quantity = form.field('quantity');
  const delta = checkDelta(item, form.values, locale().decimalMark);
  // Other problems wait for Save, since half a number is often a wrong one.
  const shortfall = problemsOf(delta).find(({ code }) => code === 'overStock');
  return (
    <>
      <Text variant="bodyLarge" numberOfLines={2}>
        {item.name}
      </Text>
      {children}
      <TextField
        label={t('common.quantity')}
        required
        autoFocus
        unit={unit}
        {...quantity}
        error={shortfall ? describeProblem(shortfall) : quantity.error}
      />
      <View style={[styles.balances, { backgroundColor: colors.surfaceVariant }]}>
        <View accessible style={styles.balance}>
          <Muted variant="bodySmall">{t('inventory.change.now')}</Muted>
          <Figure>{t('common.amount', { quantity: item.quantity, unit })}</Figure>
        </View>
        <View accessible aria-live="polite" style={styles.balance}>
          <Muted variant="bodySmall">{t('inventory.change.after')}</Muted>
          <Figure style={{ color: colors.primary }}>
            {delta.ok ? t('common.amount', { quantity: item.quantity + delta.value, unit }) : '–'}
          </Figure>
        </View>
      </View>
      <ClockWarning />
      <TextField
        label={t('common.reason')}
        required={form.values.mode !== 'receive'}
        returnKeyType="done"
        {...form.field('reason')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  balances: {
    flexDirection: 'row',
    gap: space.md,
    borderRadius: RADIUS,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  balance: { flex: 1 },
});
