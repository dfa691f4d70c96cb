import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';

import { FieldNote } from './FieldNote';
import { space, TARGET, useColors } from './theme';

export interface Focusable {
  focus(): void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'style' | 'theme'> {
  /** Shown above the field, and its accessible name. */
  label: string;
  /** For a field in a row that already says what it is. */
  hideLabel?: boolean;
  required?: boolean;
  error?: string;
  hint?: string;
  /** Makes it a quantity field: a number pad, and the unit after the figure. */
  unit?: string;
  inputRef?: (input: Focusable | null) => void;
  style?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, required, error, hint, unit, inputRef, style, multiline, ...input } = props;
  const colors = useColors();
  const isQuantity = unit !== undefined;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="titleSmall" aria-hidden style={{ color: colors.onSurfaceVariant }}>
          {required ? `${label} *` : label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        accessibilityLabel={label}
        aria-required={required}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        autoCorrect={false}
        autoComplete="off"
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'next'}
        submitBehavior={multiline ? 'newline' : 'submit'}
        blurOnSubmit={false}
        inputMode={isQuantity ? 'decimal' : undefined}
        selectTextOnFocus={isQuantity}
        right={unit ? <TextInput.Affix text={unit} /> : undefined}
        contentStyle={multiline ? styles.multiline : styles.single}
        ref={(field: unknown) => inputRef?.(field as Focusable | null)}
        {...input}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  single: { minHeight: TARGET },
  multiline: { minHeight: 84, paddingTop: space.md, paddingBottom: space.md },
});
