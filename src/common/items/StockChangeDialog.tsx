import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ClockWarning } from '@/common/records/ClockWarning';
import { NoScans } from '@/common/scanning/NoScans';
import type { StockItem } from '@/domain/items/stock';
import { checkDelta, type StockChangeValues } from '@/domain/items/stock-change';
import { problemsOf } from '@/domain/problem';
import { inOneLine, isolated } from '@/i18n/bidi';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import type { Form } from '@/ui/hooks/useForm';
import { Problems } from '@/ui/layout/Banner';
import { Dialog } from '@/ui/overlays/Dialog';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

interface Props {
  title: string;
  item: StockItem;
  form: Omit<Form<StockChangeValues>, 'set'>;
  /** Above the quantity. */
  modes?: ReactNode;
  /** Under the reason. */
  reasons?: ReactNode;
  onClose(): void;
}

/** A quantity and a reason. The balance that they would leave stands beside Save, where no keyboard hides it. */
export function StockChangeDialog({ title, item, form, modes, reasons, onClose }: Props): ReactElement {
  const colors = useColors();
  const unit = item.unit.code;
  const quantity = form.field('quantity');
  const delta = checkDelta(item, form.values, locale().decimalMark);
  // Other problems wait for Save, since half a number is often a wrong one.
  const beyond = problemsOf(delta).find(({ code }) => code === 'overStock' || code === 'stockCap');
  const balance = delta.ok ? t('common.amount', { quantity: item.quantity + delta.value, unit }) : undefined;
  useAnnouncement(balance && inOneLine(t('inventory.change.after'), balance));
  return (
    <Dialog
      title={title}
      sticky={form.dirty}
      onClose={onClose}
      actions={
        <>
          <View accessible role="status" style={styles.half}>
            <Muted variant="bodySmall">{t('inventory.change.after')}</Muted>
            <Figure style={{ color: colors.primary }}>{balance ?? '–'}</Figure>
          </View>
          <Button
            kind="main"
            label={t('common.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
            style={styles.half}
          />
        </>
      }
    >
      <View accessible style={styles.item}>
        <Text variant="bodyLarge" numberOfLines={2} style={styles.name}>
          {isolated(item.name)}
        </Text>
        <Muted>{t('inventory.change.inStock', { quantity: item.quantity, unit })}</Muted>
      </View>
      {modes}
      <NoScans>
        <TextField
          label={t('common.quantity')}
          required
          autoFocus
          unit={unit}
          {...quantity}
          error={beyond ? describeProblem(beyond) : quantity.error}
        />
        <View>
          <TextField
            label={t('common.reason')}
            required={form.values.mode !== 'receive'}
            returnKeyType="done"
            {...form.field('reason')}
          />
          {reasons}
        </View>
      </NoScans>
      <ClockWarning />
      <Problems problems={form.problems} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
  half: { flexGrow: 1, minWidth: '45%' },
});
