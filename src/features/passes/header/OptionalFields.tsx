import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import { space } from '@/ui/theme';

/** Fields that most passes leave empty. Each is a chip until it is pressed or filled in, and then stays a field. */
export function OptionalFields({ fields }: { fields: readonly TextFieldProps[] }): ReactElement {
  const [opened, setOpened] = useState<string[]>([]);
  const [pressed, setPressed] = useState<string>();
  const shown = fields.filter(({ label, value }) => value || label === pressed || opened.includes(label));
  if (shown.length > opened.length) setOpened(shown.map(({ label }) => label));
  const offered = fields.filter((field) => !shown.includes(field));
  return (
    <>
      {shown.length > 0 && (
        <View style={styles.fields}>
          {shown.map((field) => (
            <TextField
              key={field.label}
              autoFocus={field.label === pressed}
              style={field.multiline ? styles.whole : styles.half}
              {...field}
            />
          ))}
        </View>
      )}
      {offered.length > 0 && (
        <ChipWrap>
          {offered.map(({ label }) => (
            <Chip
              key={label}
              icon="plus"
              label={label}
              accessibilityLabel={t('passes.header.add', { field: label })}
              onPress={() => setPressed(label)}
            />
          ))}
        </ChipWrap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Two abreast on a tablet, and one on a phone.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  whole: { width: '100%' },
});
