import type { ReactElement } from 'react';

import { DifferenceRow } from '@/common/records/DifferenceRow';
import type { CountLine } from '@/data/counts/count-lines';
import { stockAfter } from '@/domain/counts/count';
import { t } from '@/i18n/t';
import { ChipWrap } from '@/ui/controls/Chips';
import { Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';

import { CountAgainTag } from './CountAgainTag';
import { LotsLeftTag } from './LotsLeftTag';

/** What posting would do to one item. */
export function ReviewRow({ line, onPress }: { line: CountLine; onPress(): void }): ReactElement | null {
  const { name, sku, entry, quantity } = line;
  const unit = line.unit.code;
  if (!entry) return null;
  if (entry.again) {
    return (
      <Row whole title={name} detail={sku} end={<CountAgainTag />} onPress={onPress}>
        <Muted>{t('counts.stockStays', { quantity, unit })}</Muted>
      </Row>
    );
  }
  return (
    <DifferenceRow name={name} sku={sku} unit={unit} entry={entry} onPress={onPress}>
      <Muted>{t('counts.nowAndAfter', { quantity, after: stockAfter(line, entry), unit })}</Muted>
      {entry.moved && (
        <ChipWrap>
          <Tag tone="info" icon="swap-horizontal" label={t('counts.moved')} />
        </ChipWrap>
      )}
      <LotsLeftTag line={line} />
    </DifferenceRow>
  );
}
