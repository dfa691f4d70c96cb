import type { ReactElement } from 'react';

import { StockChangeDialog } from '@/common/items/StockChangeDialog';
import { adjustStock } from '@/data/items/stock';
import type { StockItem } from '@/domain/items/stock';
import { ADJUST_MODES, type AdjustMode } from '@/domain/items/stock-change';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { useForm } from '@/ui/hooks/useForm';

const USUAL_REASONS = ['damaged', 'lost', 'count', 'sample'] as const;

export function AdjustDialog({ item, onClose }: { item: StockItem; onClose(): void }): ReactElement {
  const books = useBooks();
  const form = useForm({
    // Goods that arrive have Receive stock, so most adjustments are losses.
    initialValues: { mode: 'remove' as AdjustMode, quantity: '', reason: '' },
    submit: (values, token) => books.write(adjustStock, { ...values, itemId: item.id }, { token }),
    onDone: () => onClose(),
  });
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
            onChange={(next) => form.set({ mode: next, quantity })}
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
