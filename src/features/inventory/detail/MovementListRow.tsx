import type { ReactElement } from 'react';

import type { MovementRow } from '@/data/stock';
import { inOneLine } from '@/i18n/bidi';
import { formatChange, formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Row } from '@/ui/Row';
import { Figure, Muted } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { useAppNavigation } from '@/features/routes';

export function MovementListRow({ movement }: { movement: MovementRow }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { type, delta, balance, reason, createdAt, document } = movement;
  return (
    <Row
      title={t(`common.movement.${type}`)}
      onPress={document ? () => navigation.push('Document', { id: document.id }) : undefined}
      end={
        <>
          <Figure>{formatChange(delta)}</Figure>
          <Muted variant="bodySmall">{t('inventory.detail.balance', { balance })}</Muted>
        </>
      }
    >
      {document && (
        <Muted style={{ color: colors.primary }}>{inOneLine(document.number, document.partyName)}</Muted>
      )}
      {reason !== '' && <Muted>{reason}</Muted>}
      <Muted variant="bodySmall">{formatDateTime(createdAt)}</Muted>
    </Row>
  );
}
