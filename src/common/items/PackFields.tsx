import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { packField, type PackValues } from '@/domain/items/item-extras';
import { MAX_PACKS } from '@/domain/limits';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { space, useColors } from '@/ui/theme';

import { BarcodeList } from './BarcodeField';
import { packFields, packsOf, type ItemFormValues } from './item-form';

export function PackFields({ form, unit }: { form: Form<ItemFormValues>; unit: string }): ReactElement {
  const colors = useColors();
  const [added, setAdded] = useState(false);
  const packs = packsOf(form.values);
  const change = (next: PackValues[]): void => form.set(packFields(next));
  function add(): void {
    setAdded(true);
    change([...packs, { name: '', size: '', barcodes: [] }]);
  }
  return (
    <>
      {packs.map((pack, index) => {
        const position = index + 1;
        const title = t('inventory.field.packNumber', { position });
        return (
          <View key={index} role="group" aria-label={title} style={styles.pack}>
            <View style={styles.head}>
              <Text variant="titleMedium" style={[styles.fill, { color: colors.primary }]}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label={t('inventory.field.removePack', { position })}
                onPress={() => change(packs.filter((each) => each !== pack))}
              />
            </View>
            <View style={styles.pair}>
              <TextField
                label={t('inventory.field.packName')}
                hint={t('inventory.field.packNameHint')}
                required
                autoFocus={added}
                autoCapitalize="none"
                style={styles.fill}
                {...form.field(packField(index, 'name'))}
              />
              <TextField
                label={t('inventory.field.packSize')}
                required
                unit={unit}
                style={styles.fill}
                {...form.field(packField(index, 'size'))}
              />
            </View>
            <BarcodeList
              label={t('inventory.field.packBarcode')}
              {...form.field(packField(index, 'barcodes'))}
            />
          </View>
        );
      })}
      {packs.length < MAX_PACKS && (
        <Button
          kind="text"
          icon="plus"
          label={t('inventory.field.addPack')}
          onPress={add}
          style={styles.add}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pack: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center' },
  pair: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
  add: { alignSelf: 'flex-start' },
});
