import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listCategories } from '@/data/categories';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipWrap } from '@/ui/Chips';
import { TextField, type TextFieldProps } from '@/ui/TextField';

const SUGGESTIONS = 6;

/** Takes a new category, and offers the known ones that match what has been typed. */
export function CategoryField(binding: Omit<TextFieldProps, 'label'>): ReactElement {
  const known = useRead(listCategories, { search: binding.value, size: SUGGESTIONS }).data?.rows ?? [];
  const offered = known.filter(({ name }) => name !== binding.value);
  return (
    <View>
      <TextField label={t('inventory.field.category')} autoCapitalize="sentences" {...binding} />
      <ChipWrap>
        {offered.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => binding.onChangeText?.(name)} />
        ))}
      </ChipWrap>
    </View>
  );
}
