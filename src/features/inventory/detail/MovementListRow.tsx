import type { ReactElement } from 'react';

import type { MovementRow } from '@/data/items/stock';
import { inOneLine } from '@/i18n/bidi';
import { formatChange, formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';
import { useColors } from '@/ui/theme';

export function MovementListRow({ movement }: { movement: MovementRow }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { type, delta, balance, reason, createdAt, record } = movement;
  return (
    <Row
      title={t(`common.movement.${type}`)}
      onPress={record ? () => navigation.push('Record', { id: record.id }) : undefined}
      end={
        <>
          <Figure>{formatChange(delta)}</Figure>
          <Muted variant="bodySmall">{t('inventory.detail.balance', { balance })}</Muted>
        </>
      }
    >
      {record && (
        <Muted style={{ color: colors.primary }}>{inOneLine(record.number, record.partyName)}</Muted>
      )}
      {reason !== '' && <Muted>{reason}</Muted>}
      <Muted variant="bodySmall">{formatDateTime(createdAt)}</Muted>
    </Row>
  );
}
