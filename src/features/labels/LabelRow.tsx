import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelItem } from '@/domain/printing/label';
import { t } from '@/i18n/t';
import { FieldNote } from '@/ui/controls/FieldNote';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { Row } from '@/ui/layout/Row';

interface Props {
  item: LabelItem;
  /** As typed. */
  copies: string;
  error?: string;
  onChange(copies: string): void;
  onRemove(): void;
}

export function LabelRow({ item, copies, error, onChange, onRemove }: Props): ReactElement {
  return (
    <Row
      title={item.name}
      detail={item.sku}
      end={
        <View style={styles.controls}>
          <TextField
            hideLabel
            label={t('printing.labels.copies', { item: item.name })}
            inputMode="numeric"
            selectTextOnFocus
            value={copies}
            onChangeText={onChange}
            style={styles.copies}
          />
          <IconButton
            icon="close"
            label={t('printing.labels.remove', { item: item.name })}
            onPress={onRemove}
          />
        </View>
      }
    >
      <FieldNote error={error} />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  copies: { width: 76 },
});
