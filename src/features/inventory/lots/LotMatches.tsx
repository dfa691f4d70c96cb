import type { ReactElement } from 'react';

import type { FoundLot } from '@/data/lots/lots';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useToday } from '@/ui/hooks/useToday';
import { Row } from '@/ui/layout/Row';

import { ExpiryTag } from './ExpiryTag';
import { FirstFew } from './FirstFew';

/** The batches and serial numbers that a search finds. */
export function LotMatches({ found }: { found: readonly FoundLot[] }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <FirstFew rows={found} first={3}>
      {({ lot, item }) => (
        <Row
          key={lot.id}
          icon="tag-outline"
          title={lot.code}
          detail={inOneLine(t(`inventory.lots.${item.tracking ?? 'batch'}.name`), item.name)}
          end={<ExpiryTag expiresOn={lot.expiresOn} today={today} />}
          onPress={() => navigation.navigate('Lot', { id: lot.id })}
        />
      )}
    </FirstFew>
  );
}
