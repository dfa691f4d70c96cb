import type { ReactElement } from 'react';

import { StockChangeDialog } from '@/common/items/StockChangeDialog';
import { useStockChangeForm } from '@/common/items/useStockChangeForm';
import type { StockItem } from '@/domain/items/stock';
import { ADJUST_MODES } from '@/domain/items/stock-change';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';

const USUAL_REASONS = ['damaged', 'lost', 'count', 'sample'] as const;

export function AdjustDialog({
  item,
  storeId,
  onClose,
}: {
  item: StockItem;
  storeId?: number;
  onClose(): void;
}): ReactElement {
  // Goods that arrive have Receive stock, so most adjustments are losses.
  const form = useStockChangeForm(item.id, { mode: 'remove', storeId }, onClose);
  const { mode, quantity, reason } = form.values;
  const reasons = USUAL_REASONS.map((each) => t(`inventory.change.reasons.${each}`));
  return (
    <StockChangeDialog
      title={t('inventory.change.adjustTitle')}
      item={item}
      form={form}
      onClose={onClose}
      modes={
        <ChipWrap>
          <ChoiceChips
            choices={ADJUST_MODES.map((value) => ({ value, label: t(`inventory.change.mode.${value}`) }))}
            value={mode}
            // Setting the quantity again clears an error that belonged to the other mode.
            onChange={(next) =>
              form.set({ mode: next, quantity, lots: next === mode ? form.values.lots : [] })
            }
          />
        </ChipWrap>
      }
      reasons={
        <ChipWrap>
          <ChoiceChips
            choices={reasons.map((label) => ({ value: label, label }))}
            value={reason}
            onChange={(next) => form.set({ reason: next })}
          />
        </ChipWrap>
      }
    />
  );
}
