import type { ReactElement } from 'react';

import { startCount } from '@/data/counts';
import { CategoryChip } from '@/features/inventory/CategoryChip';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { ChipWrap } from '@/ui/Chips';
import { FormDialog } from '@/ui/FormDialog';
import { SwitchRow } from '@/ui/SwitchRow';
import { Muted } from '@/ui/text';
import { useForm } from '@/ui/useForm';

export function StartCountDialog({ onClose }: { onClose(): void }): ReactElement {
  const store = useStore();
  const navigation = useAppNavigation();
  const form = useForm({
    initialValues: { categoryId: undefined as number | undefined, hideBook: false },
    submit: ({ categoryId = null, hideBook }, token) =>
      store.write(startCount, { categoryId, hideBook }, { token }),
    onDone: (id) => {
      onClose();
      navigation.navigate('Counting', { id });
    },
  });
  return (
    <FormDialog title={t('counts.new')} form={form} confirm={t('counts.start')} onClose={onClose}>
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
