import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { Db } from '@/data/books/books';
import { countExpiring } from '@/data/items/item-search';
import { countDrafts } from '@/data/records/drafts';
import { countOverdue } from '@/data/records/returns';
import type { Day } from '@/domain/day';
import { expiringBy } from '@/domain/items/lots';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Icon } from '@/ui/controls/Icon';
import { useToday } from '@/ui/hooks/useToday';
import { RADIUS, space, TARGET, useColors } from '@/ui/theme';

import { BackupReminder } from '../backup/BackupReminder';

async function countWaiting(db: Db, today: Day): Promise<Record<'overdue' | 'expiring' | 'drafts', number>> {
  return {
    overdue: await countOverdue(db, today),
    expiring: await countExpiring(db, expiringBy(today)),
    drafts: await countDrafts(db),
  };
}

/** All that needs attention today, each leading to where it is dealt with. Nothing, on a day when nothing does. */
export const Attention = memo(function Attention({ onExpiring }: { onExpiring(): void }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { overdue = 0, expiring = 0, drafts = 0 } = useRead(countWaiting, useToday()).data ?? {};
  const waiting = [
    {
      count: overdue,
      label: t('returns.overdue', { count: overdue }),
      icon: 'clock-alert-outline',
      color: colors.amber,
      onPress: () => navigation.navigate('Home', { screen: 'History', params: { show: 'overdue' } }),
    },
    {
      count: expiring,
      label: t('inventory.expiring', { items: expiring }),
      icon: 'calendar-alert',
      color: colors.amber,
      onPress: onExpiring,
    },
    {
      count: drafts,
      label: t('passes.drafts.chip', { count: drafts }),
      icon: 'file-edit-outline',
      color: colors.primary,
      onPress: () => navigation.navigate('Drafts'),
    },
  ].filter(({ count }) => count > 0);
  return (
    <>
      {waiting.length > 0 && (
        <View
          role="group"
          aria-label={t('inventory.attention')}
          style={[
            styles.strip,
            { backgroundColor: overdue + expiring > 0 ? colors.amberGround : colors.surfaceVariant },
          ]}
        >
          {waiting.map(({ label, icon, color, onPress }) => (
            <TouchableRipple
              key={icon}
              role="button"
              aria-label={label}
              borderless
              onPress={onPress}
              style={styles.target}
            >
              <View style={styles.words}>
                <Icon name={icon} size={18} color={color} />
                <Text variant="labelLarge" style={[styles.label, { color }]}>
                  {label}
                </Text>
              </View>
            </TouchableRipple>
          ))}
        </View>
      )}
      <BackupReminder />
    </>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    borderRadius: RADIUS,
  },
  target: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS },
  words: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  label: { flexShrink: 1, textDecorationLine: 'underline' },
});
