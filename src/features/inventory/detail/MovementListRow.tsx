import type { ReactElement } from 'react';

import { movementReasons } from '@/common/records/movement-words';
import type { LedgerRow } from '@/data/reports/item-ledger';
import { bothDates, describeMovement } from '@/i18n/record-words';
import { inOneLine } from '@/i18n/bidi';
import { formatChange } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** It opens its record, which can be undone or moved to another day there. */
export function MovementListRow({ movement }: { movement: LedgerRow }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { delta, balance, recordId, number, partyName } = movement;
  const reason = inOneLine(movement.lot, movement.store, ...movementReasons(movement));
  return (
    <Row
      title={describeMovement(movement)}
      onPress={() => navigation.push('Record', { id: recordId })}
      end={
        <>
          <Figure>{formatChange(delta)}</Figure>
          <Muted variant="bodySmall">{t('inventory.detail.balance', { balance })}</Muted>
        </>
      }
    >
      {number !== '' && <Muted style={{ color: colors.primary }}>{inOneLine(number, partyName)}</Muted>}
      {reason !== '' && <Muted>{reason}</Muted>}
      <Muted variant="bodySmall">{inOneLine(...bothDates(movement))}</Muted>
    </Row>
  );
}
