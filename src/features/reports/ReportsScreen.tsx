import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FutureEntry } from '@/common/records/FutureEntry';
import { getFeatures } from '@/data/settings/features';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { usePanes } from '@/ui/layout/breakpoints';
import { Footer } from '@/ui/layout/Footer';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { space, useColors } from '@/ui/theme';

import { REPORTS } from './definitions/catalogue';
import { REPORT_NAMES, type ReportChoice } from './definitions/report';
import { Overview } from './Overview';
import { ReportPane, type FrameProps } from './ReportPane';
import { ShareTodayRow } from './ShareTodayRow';

function SidePane({ title, actions, children }: FrameProps): ReactElement {
  return (
    <>
      <View style={styles.head}>
        <Text variant="titleLarge" role="heading" style={styles.fill}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { wide } = usePanes();
  const [beside, setBeside] = useState<ReportChoice>({ name: 'register' });
  const open = wide ? setBeside : (choice: ReportChoice) => navigation.navigate('Report', choice);

  const features = useRead(getFeatures).data;
  const listed = REPORT_NAMES.filter((name) => {
    const { needs } = REPORTS[name];
    return !needs || features?.[needs];
  });

  const list = (
    <>
      <ScrollView>
        <FutureEntry />
        <Overview onOpen={open} />
        <ShareTodayRow />
        {listed.map((name) => (
          <Row
            key={name}
            icon={REPORTS[name].icon}
            title={t(`reports.${name}.title`)}
            detail={t(`reports.${name}.about`)}
            selected={wide && name === beside.name}
            onPress={() => open({ name })}
          />
        ))}
      </ScrollView>
      <Footer>
        <Button
          grow
          kind="tonal"
          icon="shield-check-outline"
          label={t('reports.verify.title')}
          onPress={() => navigation.navigate('Verify')}
        />
      </Footer>
    </>
  );
  return (
    <Screen title={t('common.tabs.reports')} body="fill">
      {wide ? (
        <View style={styles.panes}>
          <View style={[styles.list, { borderColor: colors.outlineVariant }]}>{list}</View>
          <View style={styles.fill}>
            <ReportPane key={JSON.stringify(beside)} choice={beside} Frame={SidePane} />
          </View>
        </View>
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingTop: space.sm,
  },
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  // The list is only a menu, so the report gets all the width that is to spare.
  list: { width: 320, borderEndWidth: 1 },
});
