import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TakenLog } from '@/data/gate/take-log';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Tag } from '@/ui/controls/Tag';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Banner } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { space } from '@/ui/theme';

const SHOWN_DOUBTS = 50;
const ALARMS = ['cancelledButLeft', 'leftTwice'] as const;

export function LogOutcome({ log }: { log: TakenLog }): ReactElement {
  const { added, known, strangers, doubts } = log;
  const navigation = useAppNavigation();
  const open = (id: number): void => navigation.navigate('Record', { id });
  const counts = t('gate.log.taken', { added, known });
  useAnnouncement(counts);
  return (
    <>
      <Banner icon="check-circle" text={counts} />
      {strangers > 0 && <Banner tone="plain" text={t('gate.log.strangers', { strangers })} />}
      <View style={styles.rows}>
        {ALARMS.flatMap((alarm) =>
          log[alarm].map(({ id, number }) => (
            <Row
              key={alarm + id}
              title={number}
              end={<Tag tone="red" icon="truck-alert" label={t(`gate.${alarm}`)} />}
              onPress={() => open(id)}
            />
          )),
        )}
        {doubts.length > 0 && <Section inset title={t('gate.log.doubts')} />}
        {doubts.slice(0, SHOWN_DOUBTS).map(({ token, number, verdict, action, at, note, passId }) => (
          <Row
            key={token}
            title={inOneLine(number, t(`gate.verdict.${verdict}`))}
            detail={inOneLine(formatDateTime(at), note)}
            end={
              action === 'left' && <Tag tone="red" icon="truck-alert" label={t('gate.guard.leftAnyway')} />
            }
            onPress={passId === null ? undefined : () => open(passId)}
          />
        ))}
        {doubts.length > SHOWN_DOUBTS && (
          <Row title={t('gate.andMore', { more: doubts.length - SHOWN_DOUBTS })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
