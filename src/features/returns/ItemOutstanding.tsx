import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OpenTag } from '@/common/records/OpenTag';
import { outstandingOfItem } from '@/data/records/returns';
import { totalOf } from '@/domain/items/packs';
import { NO_DUE_DATE } from '@/domain/records/record';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useToday } from '@/ui/hooks/useToday';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

const FIRST_FEW = 5;

/** How much of an item is out and with whom, as edge-to-edge rows; nothing when none is. */
export function ItemOutstanding({ itemId }: { itemId: number }): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const [showAll, setShowAll] = useState(false);
  const { data: holders = [], stale } = useRead(outstandingOfItem, itemId);
  const [first] = holders;
  if (!first || stale) return null;

  const total = totalOf(holders);
  const shown = showAll ? holders : holders.slice(0, FIRST_FEW);
  return (
    <Section inset title={t('returns.outNow')}>
      <Muted style={styles.total}>{t('returns.total', { quantity: total, unit: first.unit })}</Muted>
      {shown.map(({ id, number, partyName, dueOn, quantity, unit }) => (
        <Row
          key={id}
          title={partyName}
          detail={
            dueOn === NO_DUE_DATE
              ? inOneLine(number, t('returns.noDueDate'))
              : t('returns.due', { number, dueOn })
          }
          end={
            <>
              <Figure>{t('common.amount', { quantity, unit })}</Figure>
              <OpenTag dueOn={dueOn} today={today} />
            </>
          }
          onPress={() => navigation.push('Record', { id })}
        />
      ))}
      {shown.length < holders.length && (
        <Button
          kind="text"
          label={t('returns.showAll', { count: holders.length })}
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ total: { paddingHorizontal: space.lg } });
