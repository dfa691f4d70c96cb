import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_DUE_DATE, type BookRecord } from '@/domain/records/record';
import { amount } from '@/features/reports/definitions/parts';
import { inOneLine } from '@/i18n/bidi';
import { formatDay } from '@/i18n/format';
import { bothDates } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { Row } from '@/ui/layout/Row';
import { Facts, Figure } from '@/ui/text';
import { space } from '@/ui/theme';

/** What a guard compares with the paper. */
export function RecordedPass({ pass }: { pass: BookRecord }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Facts
        facts={[
          [t('reports.column.receiver'), inOneLine(pass.partyName, pass.partyCompany)],
          [t('reports.column.vehicle'), describeVehicle(pass.vehicleNo)],
          [t('reports.column.date'), inOneLine(...bothDates(pass))],
          [t('reports.column.driver'), pass.driverName],
          [
            t('printing.paper.dueOn'),
            pass.dueNow === NO_DUE_DATE ? t('returns.noDueDate') : pass.dueNow && formatDay(pass.dueNow),
          ],
          [t('printing.paper.replacedBy'), pass.replacedBy?.number ?? null],
        ]}
      />
      <View style={styles.lines}>
        {pass.lines.map(({ itemId, name, sku, remark, quantity, unit }) => (
          <Row
            key={itemId}
            whole
            title={name}
            detail={inOneLine(sku, remark)}
            end={<Figure>{amount(quantity, unit)}</Figure>}
          />
        ))}
      </View>
      <Button
        label={t('reports.verify.open', { number: pass.number })}
        onPress={() => navigation.navigate('Record', { id: pass.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({ lines: { marginHorizontal: -space.lg } });
