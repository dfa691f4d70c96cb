import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { NamedParty } from '@/domain/parties/party';
import type { DraftKind } from '@/domain/records/draft';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { RADIUS, space, TARGET, useColors } from '@/ui/theme';

interface Props {
  kind: DraftKind;
  party: NamedParty;
  selected: boolean;
  onPress(): void;
}

/** A recent receiver or supplier, with the company under the name so that two fit across a phone. */
export function PartyChoice({ kind, party, selected, onPress }: Props): ReactElement {
  const colors = useColors();
  const { partyName, partyCompany } = party;
  const color = selected ? colors.onPrimary : colors.onPrimaryContainer;
  return (
    <TouchableRipple
      role="button"
      aria-label={t(`passes.${kind}.suggestion`, { party: inOneLine(partyName, partyCompany) })}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      borderless
      onPress={onPress}
      style={[styles.choice, { backgroundColor: selected ? colors.primary : colors.primaryContainer }]}
    >
      <View>
        <Text variant="labelLarge" numberOfLines={2} style={{ color }}>
          {isolated(partyName)}
        </Text>
        {partyCompany !== '' && (
          <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
            {isolated(partyCompany)}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    // One left alone on its row would look like the screen's main button.
    maxWidth: '49%',
    minHeight: TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
