import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { kindsInUse } from '@/data/records/history';
import { getFeatures } from '@/data/settings/features';
import type { RecordKind } from '@/domain/records/kinds';
import { useRead } from '@/ui/books/reads';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { PeriodChip } from '@/ui/controls/PeriodChip';
import { SearchBox } from '@/ui/controls/SearchBox';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { space } from '@/ui/theme';

import type { HistoryChoices } from './useHistoryFilter';

interface Props {
  choices: HistoryChoices;
  choose(changes: Partial<HistoryChoices>): void;
}

function kindLabel(kind: RecordKind | null): string {
  return kind ? t(`common.kind.${kind}`) : t('history.allKinds');
}

export function HistoryFilters({ choices, choose }: Props): ReactElement {
  const kinds = useRead(kindsInUse).data ?? [];
  const lends = useRead(getFeatures).data?.loans === true || choices.show !== null;
  return (
    <>
      <SearchBox
        label={t('history.search')}
        placeholder={t('history.searchHint')}
        value={choices.search}
        onChangeText={(search) => choose({ search })}
      />
      <View style={styles.chips}>
        <ChipWrap>
          <PeriodChip
            value={choices.period}
            onChange={(period) => choose({ period })}
            onClear={() => choose({ period: null })}
          />
          <ActionMenu
            label={t('history.kind')}
            choices={[null, ...kinds].map((kind) => ({
              label: kindLabel(kind),
              selected: kind === choices.kind,
              onPress: () => choose({ kind, show: null }),
            }))}
            anchor={(open) => (
              <Chip
                opens
                label={kindLabel(choices.kind)}
                accessibilityLabel={t('history.kindIs', { kind: kindLabel(choices.kind) })}
                selected={choices.kind !== null}
                onPress={open}
              />
            )}
          />
          {lends &&
            (['overdue', 'open'] as const).map((show) => (
              <Chip
                key={show}
                label={t(`history.${show}`)}
                selected={choices.show === show}
                onPress={() => choose({ kind: null, show: choices.show === show ? null : show })}
              />
            ))}
        </ChipWrap>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: space.lg } });
