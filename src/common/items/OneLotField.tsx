import type { ReactElement } from 'react';
import { View } from 'react-native';

import { lotName } from '@/common/goods/goods-words';
import type { LotValues, Tracking } from '@/domain/items/lots';
import { uniqueKey } from '@/domain/text';
import { t } from '@/i18n/t';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { TextField } from '@/ui/controls/TextField';

const OFFERED = 8;

interface Props {
  tracking: Tracking;
  available: readonly { code: string }[];
  value: LotValues | undefined;
  onChange(lot: LotValues): void;
}

/** The batch or serial number that a figure is for: one of those in stock, or any other that is typed. */
export function OneLotField({ tracking, available, value, onChange }: Props): ReactElement {
  const typed = uniqueKey(value?.code ?? '');
  const offered = available.filter(
    ({ code }) => available.length <= OFFERED || uniqueKey(code).includes(typed),
  );
  return (
    <View>
      <TextField
        label={t(`inventory.lots.${tracking}.name`)}
        autoCapitalize="characters"
        value={value?.code ?? ''}
        onChangeText={(code) => onChange({ code })}
      />
      <ChipWrap>
        <ChoiceChips
          choices={offered.slice(0, OFFERED).map(({ code }) => ({ value: code, label: lotName(code) }))}
          value={value?.code}
          onChange={(code = '') => onChange({ code })}
        />
      </ChipWrap>
    </View>
  );
}
