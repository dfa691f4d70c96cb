import type { ReactElement } from 'react';

import { StoreField } from '@/common/goods/StoreField';
import { CategoryChip } from '@/common/items/CategoryChip';
import { startCount } from '@/data/counts/counts';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { ChipWrap } from '@/ui/controls/Chips';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { Muted } from '@/ui/text';

export function StartCountDialog({ onClose }: { onClose(): void }): ReactElement {
  const books = useBooks();
  const navigation = useAppNavigation();
  const form = useForm({
    initialValues: {
      categoryId: undefined as number | undefined,
      storeId: undefined as number | undefined,
      hideBook: false,
    },
    submit: ({ categoryId = null, ...values }, token) =>
      books.write(startCount, { categoryId, ...values }, { token }),
    onDone: (id) => {
      onClose();
      navigation.navigate('Counting', { id });
    },
  });
  return (
    <FormDialog title={t('counts.new')} form={form} confirm={t('counts.start')} onClose={onClose}>
      <StoreField
        value={form.values.storeId}
        error={form.errorOf('storeId')}
        onChange={(storeId) => form.set({ storeId })}
      />
      <Muted>{t('counts.scopeHelp')}</Muted>
      <ChipWrap>
        <CategoryChip
          whenAll={t('counts.allItems')}
          value={form.values.categoryId}
          onChange={(categoryId) => form.set({ categoryId })}
        />
      </ChipWrap>
      <SwitchRow
        label={t('counts.hideBook')}
        hint={t('counts.hideBookHelp')}
        value={form.values.hideBook}
        onChange={(hideBook) => form.set({ hideBook })}
      />
    </FormDialog>
  );
}
