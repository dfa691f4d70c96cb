import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelItem } from '@/domain/printing/label';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { FieldNote } from '@/ui/controls/FieldNote';
import { IconButton } from '@/ui/controls/IconButton';
import { TextField } from '@/ui/controls/TextField';
import { Row } from '@/ui/layout/Row';

import { labelDetail, labelName } from './label-words';

interface Props {
  item: LabelItem;
  /** As typed. */
  copies: string;
  error?: string;
  onChange(copies: string): void;
  onRemove(): void;
  /** Labels of the same item that can be added: for its packs, or for one unit. */
  others: LabelItem[];
  onAdd(item: LabelItem): void;
}

export function LabelRow({ item, copies, error, onChange, onRemove, others, onAdd }: Props): ReactElement {
  return (
    <Row
      title={item.name}
      detail={labelDetail(item)}
      end={
        <View style={styles.controls}>
          <TextField
            hideLabel
            label={t('printing.labels.copies', { item: labelName(item) })}
            inputMode="numeric"
            selectTextOnFocus
            value={copies}
            onChangeText={onChange}
            style={styles.copies}
          />
          <IconButton
            icon="close"
            label={t('printing.labels.remove', { item: labelName(item) })}
            onPress={onRemove}
          />
        </View>
      }
    >
      <FieldNote error={error} />
      {others.length > 0 && (
        <ChipWrap>
          {others.map((other) => (
            <Chip
              key={other.pack?.id ?? 0}
              icon="plus"
              label={other.pack?.name ?? other.unit?.code ?? ''}
              accessibilityLabel={t('printing.labels.add', { item: labelName(other) })}
              onPress={() => onAdd(other)}
            />
          ))}
        </ChipWrap>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  copies: { width: 76 },
});
