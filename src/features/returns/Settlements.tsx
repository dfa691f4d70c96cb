import type { ReactElement } from 'react';

import { listSettlements } from '@/data/records/returns';
import { inOneLine } from '@/i18n/bidi';
import { formatDay } from '@/i18n/format';
import { undoneLabel } from '@/i18n/record-words';
import { Tag } from '@/ui/controls/Tag';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';

/** The returns and write-offs recorded against a pass, if there are any. */
export function Settlements({ passId }: { passId: number }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: settlements = [] } = useRead(listSettlements, passId);
  if (settlements.length === 0) return null;
  return (
    <Section inset title={t('history.settlements')}>
      {settlements.map(({ id, kind, number, status, day, lineCount, remarks }) => (
        <Row
          key={id}
          title={number}
          detail={inOneLine(t(`common.kind.${kind}`), remarks)}
          end={
            <>
              <Muted>{formatDay(day)}</Muted>
              {status === 'cancelled' ? (
                <Tag icon="cancel" label={undoneLabel(kind)} />
              ) : (
                <Muted>{t('common.lines', { count: lineCount })}</Muted>
              )}
            </>
          }
          onPress={() => navigation.push('Record', { id })}
        />
      ))}
    </Section>
  );
}
