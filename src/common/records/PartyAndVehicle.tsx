import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { Figure, Muted } from '@/ui/text';
import { RADIUS, space, useColors } from '@/ui/theme';
import type { Header } from '@/domain/records/record';

/** What a guard compares first: who takes the goods, and the vehicle, framed like its plate. */
export function PartyAndVehicle({
  header: { partyName, partyCompany, vehicleNo },
}: {
  header: Header;
}): ReactElement | null {
  const colors = useColors();
  if (partyName === '') return null;
  const vehicle = describeVehicle(vehicleNo);
  return (
    <View style={styles.row}>
      <View style={styles.party}>
        <Text variant="titleLarge" selectable>
          {isolated(partyName)}
        </Text>
        {partyCompany !== '' && <Muted selectable>{isolated(partyCompany)}</Muted>}
      </View>
      {vehicle !== '' && (
        <Figure
          selectable
          accessibilityHint={t('passes.header.vehicle')}
          style={[styles.plate, { borderColor: colors.onSurface }]}
        >
          {isolated(vehicle)}
        </Figure>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  party: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  plate: {
    maxWidth: '100%',
    borderWidth: 2,
    borderRadius: RADIUS,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
