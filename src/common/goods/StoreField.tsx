import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getStoreChoice } from '@/data/stores/stores';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { FieldLabel, FieldNote } from '@/ui/controls/FieldNote';

interface Props {
  label?: string;
  /** Undefined stands for the store that was used last, and null for no choice yet. */
  value: number | null | undefined;
  error?: string;
  onChange(storeId: number): void;
}

/** Nothing at all while there is only one store. */
export function StoreField({ label = t('lines.store'), value, error, onChange }: Props): ReactElement | null {
  const choice = useRead(getStoreChoice).data;
  if (!choice || choice.stores.length < 2) return <FieldNote error={error} />;
  const chosen = value === undefined ? choice.current.id : value;
  return (
    <View>
      <FieldLabel text={label} />
      <ChipWrap>
        {choice.stores.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={t('lines.labelled', { label, name })}
            selected={id === chosen}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipWrap>
      <FieldNote error={error} />
    </View>
  );
}
