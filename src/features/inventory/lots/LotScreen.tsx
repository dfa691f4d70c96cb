import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeExpiry } from '@/common/goods/goods-words';
import { traceLot, type LotTrace } from '@/data/lots/lots';
import { KINDS } from '@/domain/records/kinds';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatChange, formatDay } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation, type ScreenProps } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { IconButton } from '@/ui/controls/IconButton';
import { Tag } from '@/ui/controls/Tag';
import { useToday } from '@/ui/hooks/useToday';
import { ButtonRow, Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { ExpiryDialog } from './ExpiryDialog';
import { ExpiryTag } from './ExpiryTag';
import { FirstFew } from './FirstFew';

function Trace({ trace: { lot, item, held, holders, steps } }: { trace: LotTrace }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const amount = (quantity: number): ReactElement => (
    <Figure>{t('common.amount', { quantity, unit: item.unit })}</Figure>
  );
  return (
    <>
      <View style={styles.head}>
        <Figure variant="headlineSmall" role="heading" selectable>
          {isolated(lot.code)}
        </Figure>
        <ButtonRow>
          {lot.expiresOn && <Muted>{describeExpiry(lot.expiresOn, today)}</Muted>}
          <ExpiryTag expiresOn={lot.expiresOn} today={today} />
        </ButtonRow>
      </View>
      <Row
        icon="package-variant"
        title={item.name}
        detail={isolated(item.sku)}
        onPress={() => navigation.push('ItemDetail', { id: item.id })}
      />
      <Section inset title={t('inventory.lots.whereNow')}>
        {held.map(({ storeId, store, quantity }) => (
          <Row
            key={storeId}
            title={t('inventory.detail.inStock')}
            detail={store && isolated(store)}
            end={amount(quantity)}
          />
        ))}
        {holders.map(({ id, number, partyName, partyCompany, partyPhone, quantity }) => (
          <Row
            key={`pass-${id}`}
            title={partyName}
            detail={inOneLine(t('inventory.lots.lentOn', { number }), partyCompany, partyPhone)}
            end={amount(quantity)}
            onPress={() => navigation.push('Record', { id })}
          />
        ))}
        {held.length + holders.length === 0 && <Row title={t('inventory.lots.noneLeft')} />}
      </Section>
      <Section inset title={t('inventory.lots.steps')}>
        <FirstFew rows={steps} first={50}>
          {(step, index) => (
            <Row
              key={index}
              title={step.partyName || t(`common.kind.${step.kind}`)}
              detail={inOneLine(step.partyCompany, step.partyPhone)}
              end={
                <>
                  {step.delta !== 0 && <Figure>{formatChange(step.delta)}</Figure>}
                  {step.status === 'cancelled' && (
                    <Tag
                      label={t(
                        KINDS[step.kind].undo === 'cancel'
                          ? 'common.status.cancelled'
                          : 'history.undo.status',
                      )}
                    />
                  )}
                </>
              }
              onPress={() => navigation.push('Record', { id: step.id })}
            >
              <Muted>
                {inOneLine(
                  step.partyName && t(`common.kind.${step.kind}`),
                  step.number,
                  step.store,
                  formatDay(step.day),
                )}
              </Muted>
            </Row>
          )}
        </FirstFew>
      </Section>
    </>
  );
}

/** Where a batch or serial number came from, where it went, and who has it. */
export function LotScreen({ route }: ScreenProps<'Lot'>): ReactElement {
  const read = useRead(traceLot, route.params.id);
  const [dating, setDating] = useState(false);
  const trace = read.data;
  return (
    <Screen
      title={t(`inventory.lots.${trace?.item.tracking ?? 'batch'}.name`)}
      actions={
        trace && (
          <IconButton
            icon="calendar-edit"
            label={t('inventory.lots.changeExpiry')}
            onPress={() => setDating(true)}
          />
        )
      }
      body="rows"
    >
      <Loaded read={read}>
        {(found) =>
          found ? (
            <Trace trace={found} />
          ) : (
            <EmptyState icon="tag-outline" title={t('inventory.nothingFound')} />
          )
        }
      </Loaded>
      {dating && trace && <ExpiryDialog lot={trace.lot} onClose={() => setDating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { padding: space.lg, paddingBottom: space.xs, gap: space.xs } });
