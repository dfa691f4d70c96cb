import type { ReactElement, ReactNode } from 'react';

import { listItems } from '@/data/items/item-search';
import type { StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Loaded } from '@/ui/layout/states';

import { useBringBack } from './useBringBack';

const SHOWN = 5;

function ArchivedRow({ item }: { item: StockItem }): ReactElement {
  return (
    <Row
      title={item.name}
      detail={item.sku}
      end={
        <Button
          kind="tonal"
          label={t('inventory.detail.bringBack')}
          accessibilityLabel={t('lines.bringBack', { item: item.name })}
          onPress={useBringBack(item)}
        />
      }
    />
  );
}

/** For a search that found nothing in use: the archived items that it matches, or else `children`. */
export function ArchivedMatches({ search, children }: { search: string; children: ReactNode }): ReactElement {
  return (
    <Loaded read={useRead(listItems, { search, archived: true, size: SHOWN })}>
      {({ rows }) =>
        rows.length === 0 ? (
          children
        ) : (
          <Section inset title={t('lines.onlyArchived')}>
            {rows.map((item) => (
              <ArchivedRow key={item.id} item={item} />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}
