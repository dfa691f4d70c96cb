import { useState, type ReactElement } from 'react';

import { listItems } from '@/data/items/item-search';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/controls/Chips';
import { SearchBox } from '@/ui/controls/SearchBox';
import { Row } from '@/ui/layout/Row';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';

import type { Scope } from './definitions/report';

const SUGGESTIONS = 20;

function ItemChoices({ onChoose }: { onChoose(scope: Scope | undefined): void }): ReactElement {
  const [search, setSearch] = useState('');
  const found = useRead(listItems, { search, size: SUGGESTIONS });
  return (
    <>
      <SearchBox label={t('reports.ledger.search')} value={search} onChangeText={setSearch} />
      <Row title={t('reports.ledger.allItems')} onPress={() => onChoose(undefined)} />
      <Loaded read={found}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState icon="magnify" title={t('reports.ledger.noItem')} />
          ) : (
            rows.map(({ id, name, sku }) => (
              <Row key={id} title={name} detail={sku} onPress={() => onChoose({ itemId: id, label: name })} />
            ))
          )
        }
      </Loaded>
    </>
  );
}

/** Says whose movements the ledger shows, and chooses another item. */
export function ScopeChip({
  scope,
  onChange,
}: {
  scope?: Scope;
  onChange(scope: Scope | undefined): void;
}): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        opens
        label={scope?.label ?? t('reports.ledger.allItems')}
        selected={scope !== undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title={t('reports.ledger.chooseItem')} flush onClose={() => setChoosing(false)}>
          <ItemChoices
            onChoose={(chosen) => {
              setChoosing(false);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
