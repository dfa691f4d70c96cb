import { useEffect, useState, type ReactElement } from 'react';

import { PAGE_SIZE } from '@/data/books/page';
import { getCategory, listCategories } from '@/data/items/categories';
import { t } from '@/i18n/t';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Chip } from '@/ui/controls/Chips';
import { Icon } from '@/ui/controls/Icon';
import { SearchBox } from '@/ui/controls/SearchBox';
import { Row } from '@/ui/layout/Row';
import { Loaded } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';
import { useColors } from '@/ui/theme';

/** A list this short is quicker to read than to search. */
const FEW = 8;

interface Props {
  /** A category's id, or undefined for all of them. */
  value: number | undefined;
  onChange(value: number | undefined): void;
}

function CategoryChoices({ value, onChange }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const pages = usePages(listCategories, { search });
  const colors = useColors();
  const choice = (name: string, id?: number): ReactElement => (
    <Row
      key={id}
      title={name}
      selected={id === value}
      end={id === value && <Icon name="check" color={colors.primary} />}
      onPress={() => onChange(id)}
    />
  );
  return (
    <Loaded read={pages}>
      {(rows) => (
        <>
          {(search !== '' || pages.stale || rows.length > FEW) && (
            <SearchBox label={t('inventory.categories.search')} value={search} onChangeText={setSearch} />
          )}
          {choice(t('inventory.allCategories'))}
          {rows.map(({ id, name }) => choice(name, id))}
          {rows.length > 0 && rows.length % PAGE_SIZE === 0 && (
            <Button kind="text" label={t('common.more')} onPress={pages.loadMore} />
          )}
        </>
      )}
    </Loaded>
  );
}

/** Narrows a list to one category. It reads `whenAll` while none is chosen, and without that waits for a category to exist. */
export function CategoryChip({
  value,
  onChange,
  whenAll,
}: Props & { whenAll?: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const label = t('inventory.field.category');
  const { data: chosen, stale } = useRead(getCategory, value ?? 0, { enabled: value !== undefined });
  const deleted = value !== undefined && chosen === null && !stale;
  useEffect(() => {
    if (deleted) onChange(undefined);
  }, [deleted, onChange]);
  const any = useRead(listCategories, { search: '', size: 1 }).data?.rows.length;
  if (!any && !whenAll) return null;
  const name = value === undefined ? whenAll : chosen?.name;
  const choose = (id: number | undefined): void => {
    setOpen(false);
    onChange(id);
  };
  return (
    <>
      <Chip
        opens
        label={name ?? label}
        accessibilityLabel={name ? t('inventory.categoryChosen', { name }) : label}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={label} flush onClose={() => setOpen(false)}>
          <CategoryChoices value={value} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}
