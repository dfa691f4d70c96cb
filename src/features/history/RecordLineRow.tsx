import type { ReactElement } from 'react';

import { DifferenceRow } from '@/common/records/DifferenceRow';
import type { RecordLine } from '@/data/records/history';
import { t } from '@/i18n/t';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';

export function RecordLineRow({ line }: { line: RecordLine }): ReactElement {
  const { name, sku, unit, quantity, book, remark, out } = line;
  if (book !== null)
    return <DifferenceRow name={name} sku={sku} unit={unit} entry={{ counted: quantity, book }} />;
  return (
    <Row
      whole
      title={name}
      detail={sku}
      end={
        <>
          <Figure>{t('common.amount', { quantity, unit })}</Figure>
          {out !== null && <Muted>{t('returns.out', { quantity: out, unit })}</Muted>}
        </>
      }
    >
      {remark !== '' && <Muted>{remark}</Muted>}
    </Row>
  );
}
