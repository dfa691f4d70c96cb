import type { ReactElement } from 'react';

import { listSettlements } from '@/data/records/returns';
import { inOneLine } from '@/i18n/bidi';
import { formatDate, formatDay } from '@/i18n/format';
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
      {settlements.map(({ id, kind, number, datedOn, issuedAt, utcOffset, lineCount, remarks }) => (
        <Row
          key={id}
          title={number}
          detail={inOneLine(t(`common.kind.${kind}`), remarks)}
          end={
            <>
              <Muted>{datedOn ? formatDay(datedOn) : formatDate(issuedAt, utcOffset)}</Muted>
              <Muted>{t('common.lines', { count: lineCount })}</Muted>
            </>
          }
          onPress={() => navigation.push('Record', { id })}
        />
      ))}
    </Section>
  );
}
