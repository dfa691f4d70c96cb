import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AmountField } from '@/common/goods/AmountField';
import { LotFields, type TakeLot } from '@/common/goods/LotFields';
import { StoreField } from '@/common/goods/StoreField';
import { ClockWarning } from '@/common/records/ClockWarning';
import { NoScans } from '@/common/scanning/NoScans';
import { getStoreChoice } from '@/data/stores/stores';
import { lotsIn } from '@/domain/items/lots';
import { totalOf } from '@/domain/items/packs';
import { FIRST_STORE, NO_LOT, type StockItem } from '@/domain/items/stock';
import { checkChange } from '@/domain/items/stock-change';
import { problemsOf, type Problem } from '@/domain/problem';
import { inOneLine, isolated } from '@/i18n/bidi';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import type { Form } from '@/ui/hooks/useForm';
import { useToday } from '@/ui/hooks/useToday';
import { Problems } from '@/ui/layout/Banner';
import { Dialog } from '@/ui/overlays/Dialog';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { OneLotField } from './OneLotField';
import type { StockFormValues } from './useStockChangeForm';

const BEYOND_STOCK: Problem['code'][] = [
  'overStock',
  'overStoreStock',
  'stockCap',
  'restExpired',
  'tooFewWithoutLot',
];

interface Props {
  title: string;
  item: StockItem;
  form: Form<StockFormValues>;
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
  const { mode, lots } = form.values;
  const day = useToday();
  const takeLot = useRef<TakeLot>(null);
  const choice = useRead(getStoreChoice).data;
  const storeId = form.values.storeId ?? choice?.current.id ?? FIRST_STORE;
  const available = lotsIn(item, storeId);
  const names = mode === 'giveLots';
  const stock = totalOf(available.filter(({ lotId }) => !names || lotId === NO_LOT));
  const store = choice && choice.stores.length > 1 && choice.stores.find(({ id }) => id === storeId)?.name;
  // The quantity's error may be about its packs, lots or store, so a change to any of them clears it.
  const set = (changes: Partial<StockFormValues>): void =>
    form.set(quantity.error ? { quantity: form.values.quantity, ...changes } : changes);

  const change = checkChange(item, form.values, { mark: locale().decimalMark, storeId, day });
  // Other problems wait for Save, since half a number is often a wrong one.
  const beyond = problemsOf(change).find(({ code }) => BEYOND_STOCK.includes(code));
  const ofLots = quantity.error ? problemsOf(change).filter(({ lotIndex }) => lotIndex !== undefined) : [];
  const balance = change.ok
    ? t('common.amount', { quantity: totalOf(available) + change.value.delta, unit })
    : undefined;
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
        <Muted>
          {inOneLine(
            store,
            names && t(`inventory.lots.${item.tracking ?? 'batch'}.none`),
            t('inventory.change.inStock', { quantity: stock, unit }),
          )}
        </Muted>
      </View>
      {modes}
      {!names && <StoreField value={form.values.storeId} onChange={(id) => set({ storeId: id })} />}
      <NoScans except={(code) => takeLot.current?.(code)}>
        <AmountField
          label={t('common.quantity')}
          required={item.tracking !== 'serial' || mode === 'set'}
          autoFocus
          item={item}
          value={form.values}
          onChange={set}
          inputRef={quantity.inputRef}
          onSubmitEditing={quantity.onSubmitEditing}
          error={beyond ? describeProblem(beyond) : ofLots.length > 0 ? undefined : quantity.error}
        />
        {mode === 'set' ? (
          item.tracking && (
            <OneLotField
              tracking={item.tracking}
              available={available}
              value={lots[0]}
              onChange={(lot) => set({ lots: [lot] })}
            />
          )
        ) : (
          <LotFields
            scanRef={takeLot}
            direction={mode === 'remove' ? 'out' : 'in'}
            item={item}
            day={day}
            expiredOk
            available={available}
            picked={change.ok ? change.value.line.lots : null}
            problems={ofLots}
            value={lots}
            onChange={(next) => set({ lots: next })}
          />
        )}
        <View>
          <TextField
            label={t('common.reason')}
            required={mode !== 'receive' && !names}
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
