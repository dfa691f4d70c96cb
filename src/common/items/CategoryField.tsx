import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCategories } from '@/data/items/categories';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipBar } from '@/ui/controls/Chips';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

const SUGGESTIONS = 6;

/** Takes a new category, and offers the known ones that match what has been typed. */
export function CategoryField(binding: Omit<TextFieldProps, 'label'>): ReactElement {
  const known = useRead(listCategories, { search: binding.value, size: SUGGESTIONS }).data?.rows ?? [];
  const offered = known.filter(({ name }) => name !== binding.value);
  return (
    <View>
      <TextField label={t('inventory.field.category')} autoCapitalize="sentences" {...binding} />
      <View style={styles.offered}>
        <ChipBar>
          {offered.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => binding.onChangeText?.(name)} />
          ))}
        </ChipBar>
      </View>
    </View>
  );
}

// One line, out to the form's edges, so that the fields below stay still while a category is typed.
const styles = StyleSheet.create({ offered: { marginHorizontal: -space.lg } });
