import type { ReactElement } from 'react';

import type { DocumentLine } from '@/data/history';
import { DifferenceRow } from '@/features/counts/DifferenceRow';
import { t } from '@/i18n/t';
import { Row } from '@/ui/Row';
import { Figure, Muted } from '@/ui/text';

export function DocumentLineRow({ line }: { line: DocumentLine }): ReactElement {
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
