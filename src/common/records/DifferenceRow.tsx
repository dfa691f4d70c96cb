import type { ReactElement, ReactNode } from 'react';

import { countDifference, type CountEntry } from '@/domain/counts/count';
import { formatChange } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';

interface Props {
  name: string;
  sku: string;
  unit: string;
  entry: Pick<CountEntry, 'counted' | 'book'>;
  children?: ReactNode;
  onPress?: () => void;
}

/** A counted item against its book figure. */
export function DifferenceRow({ name, sku, unit, entry, children, onPress }: Props): ReactElement {
  const difference = countDifference(entry);
  return (
    <Row
      whole
      title={name}
      detail={sku}
      onPress={onPress}
      end={
        difference === 0 ? (
          <Muted>{t('counts.agrees')}</Muted>
        ) : (
          <Figure>{t('counts.change', { change: formatChange(difference), unit })}</Figure>
        )
      }
    >
      <Muted>{t('counts.bookAndFound', { ...entry, unit })}</Muted>
      {children}
    </Row>
  );
}
