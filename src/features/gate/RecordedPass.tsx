import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLineAmount, describeLots } from '@/common/goods/goods-words';
import { linePacks } from '@/domain/items/packs';
import { NO_DUE_DATE, type BookRecord, type Line } from '@/domain/records/record';
import { inOneLine } from '@/i18n/bidi';
import { formatDay } from '@/i18n/format';
import { bothDates } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { Row } from '@/ui/layout/Row';
import { Facts, Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

function LineRow({ line }: { line: Line }): ReactElement {
  const { name, sku, remark, quantity, unit, lots } = line;
  return (
    <Row
      whole
      title={name}
      detail={inOneLine(sku, remark)}
      end={
        <>
          <Figure>{describeLineAmount(line)}</Figure>
          {linePacks(line) && <Muted>{t('lines.inAll', { quantity, unit })}</Muted>}
        </>
      }
    >
      {lots && lots.length > 0 && <Muted>{describeLots(lots, unit)}</Muted>}
    </Row>
  );
}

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
            t('printing.paper.gross'),
            pass.grossWeight === null ? null : t('printing.paper.kg', { weight: pass.grossWeight }),
          ],
          [
            t('printing.paper.dueOn'),
            pass.dueNow === NO_DUE_DATE ? t('returns.noDueDate') : pass.dueNow && formatDay(pass.dueNow),
          ],
          [t('printing.paper.replacedBy'), pass.replacedBy?.number ?? null],
        ]}
      />
      <View style={styles.lines}>
        {pass.lines.map((line, at) => (
          <LineRow key={at} line={line} />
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
