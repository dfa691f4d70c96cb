import { useState, type ReactElement } from 'react';

import { listCategories, type Category } from '@/data/categories';
import { PAGE_SIZE } from '@/data/page';
import { t } from '@/i18n/t';
import { usePages } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chips';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Row';
import { SearchBox } from '@/ui/SearchBox';
import { Loaded } from '@/ui/states';

/** A list this short is quicker to read than to search. */
const FEW = 8;

interface Props {
  /** Null stands for all categories. */
  value: Category | null;
  onChange(value: Category | null): void;
}

function CategoryChoices({ value, onChange }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const pages = usePages(listCategories, { search });
  return (
    <Loaded read={pages}>
      {(rows) => (
        <>
          {(search !== '' || pages.stale || rows.length > FEW) && (
            <SearchBox label={t('inventory.categories.search')} value={search} onChangeText={setSearch} />
          )}
          <Row title={t('inventory.allCategories')} selected={!value} onPress={() => onChange(null)} />
          {rows.map(({ id, name }) => (
            <Row key={id} title={name} selected={id === value?.id} onPress={() => onChange({ id, name })} />
          ))}
          {rows.length > 0 && rows.length % PAGE_SIZE === 0 && (
            <Button kind="text" label={t('common.more')} onPress={pages.loadMore} />
          )}
        </>
      )}
    </Loaded>
  );
}

/** Narrows a list to one category. */
export function CategoryChip({ value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const label = t('inventory.field.category');
  const choose = (category: Category | null): void => {
    setOpen(false);
    onChange(category);
  };
  return (
    <>
      <Chip
        opens
        label={value?.name ?? label}
        accessibilityLabel={value ? t('inventory.categoryChosen', { name: value.name }) : label}
        selected={value !== null}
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
