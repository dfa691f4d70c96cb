import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ACTION_ICONS } from '@/common/gate/GateEntries';
import type { Scan } from '@/data/guard/scans';
import type { Goods, UnitTotal } from '@/domain/gate/pass-code';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { Banner } from '@/ui/layout/Banner';
import { Page } from '@/ui/layout/Page';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { VerdictSign } from './VerdictSign';

function Load({ title, quantity, unit }: UnitTotal & { title: string }): ReactElement {
  return (
    <Row
      whole
      title={title}
      end={<Figure variant="headlineSmall">{t('common.amount', { quantity, unit })}</Figure>}
    />
  );
}

function OnTheTruck({ goods }: { goods: Goods }): ReactNode {
  if ('lines' in goods)
    return goods.lines.map(({ name, ...amount }, at) => <Load key={at} title={name} {...amount} />);
  const more = goods.unitCount - goods.totals.length;
  return (
    <>
      <View style={styles.block}>
        <Banner text={t('gate.guard.totalsOnly', { lines: t('common.lines', { count: goods.lineCount }) })} />
      </View>
      {goods.totals.map((total, at) => (
        <Load key={at} title={t('gate.guard.total')} {...total} />
      ))}
      {more > 0 && <Row whole title={t('gate.guard.moreUnits', { more })} />}
    </>
  );
}

/** The verdict, and under it what should be on the truck. Nothing is shown that a paired device has not signed. */
export function ScanResult({ scan, children }: { scan: Scan; children: ReactNode }): ReactElement {
  const { pass, number, stopped } = scan;
  return (
    <Page flush tabIndex={0}>
      <VerdictSign scan={scan} />
      <View style={styles.block}>
        {stopped && (
          <Banner
            tone="amber"
            icon={ACTION_ICONS.stopped}
            text={inOneLine(t('common.kind.gateStopped'), formatDateTime(stopped.at), stopped.note)}
          />
        )}
        {pass && <Figure variant="headlineLarge">{describeVehicle(pass.vehicleNo)}</Figure>}
        {pass && <Text variant="titleLarge">{isolated(pass.receiver)}</Text>}
        <Text variant="bodyLarge">{inOneLine(number, pass && formatDateTime(pass.issuedAt))}</Text>
        {pass && (
          <Muted>
            {inOneLine(
              t('common.lines', {
                count: 'lines' in pass.goods ? pass.goods.lines.length : pass.goods.lineCount,
              }),
              pass.from.business,
              pass.replaces && t('history.replaces', { number: pass.replaces.number }),
            )}
          </Muted>
        )}
      </View>
      {pass && <OnTheTruck goods={pass.goods} />}
      <View style={styles.block}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
