import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GateEntries } from '@/common/gate/GateEntries';
import { getBackground } from '@/data/printing/background';
import type { RecordHead } from '@/data/records/records';
import { KINDS } from '@/domain/records/kinds';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useToday } from '@/ui/hooks/useToday';
import { Banner } from '@/ui/layout/Banner';
import { ButtonRow } from '@/ui/layout/layout';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';
import { PartyAndVehicle } from '@/common/records/PartyAndVehicle';
import { describeRoute } from '@/common/records/route-words';
import { StatusTag } from '@/common/records/StatusTag';
import { bothDates, describeDay, describeDue } from '@/i18n/record-words';

/** What stands above a record's lines: who, in which vehicle and when, its state, and the way to settle what is out. */
export function RecordSummary({ head, open }: { head: RecordHead; open: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id: passId, kind, undoing, dueNow } = head;
  const { undo, opensGate } = KINDS[kind];
  const replacesId = head.replaces?.id ?? null;
  const background = useRead(
    getBackground,
    { replacesId, itemsWithLots: [] },
    { enabled: replacesId !== null },
  ).data;
  return (
    <View style={styles.summary}>
      <PartyAndVehicle header={head.toStoreName ? { ...head, partyName: describeRoute(head) } : head} />
      <ButtonRow>
        <View style={styles.dates}>
          <Muted>{inOneLine(...bothDates(head))}</Muted>
          {opensGate && dueNow !== null && <Muted>{describeDue(dueNow)}</Muted>}
        </View>
        <StatusTag record={{ ...head, open }} today={today} />
      </ButtonRow>
      {undoing && undo && (
        <Banner
          tone="plain"
          icon="cancel"
          text={t(`history.${undo}.on`, { when: describeDay(undoing), reason: undoing.reason })}
        />
      )}
      {head.replaces && background?.onlyStillOut && (
        <Banner tone="plain" text={t('passes.stillOut', { number: head.replaces.number })} />
      )}
      <GateEntries record={head} />
      {head.late && opensGate && !undoing && (
        <Banner tone="plain" icon="history" text={t('history.late.notForGate')} />
      )}
      {head.day > today && <Banner tone="amber" icon="clock-alert" text={t('history.redate.future')} />}
      {open && (
        <ButtonRow>
          <Button
            grow
            label={t('returns.writeOff')}
            onPress={() => navigation.push('RecordReturn', { passId, writeOff: true })}
          />
          <Button
            grow
            kind="tonal"
            icon="keyboard-return"
            label={t('returns.record')}
            onPress={() => navigation.push('RecordReturn', { passId })}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  dates: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
