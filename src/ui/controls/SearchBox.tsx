import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n/t';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FieldInput, inputText, PLAIN_INPUT, type InputProps } from './TextField';
import { RADIUS, space, TARGET, useColors } from '../theme';

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** A button at the end of the box, while it is empty. */
  whenEmpty?: ReactNode;
  /** A button after the box. */
  children?: ReactNode;
}

/** Stands above a list. Enter keeps the focus, so that a scanner can type one code after another. */
export function SearchBox({ label, whenEmpty, children, ...input }: Props): ReactElement {
  const colors = useColors();
  const { Input } = useContext(FieldInput);
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.primary : colors.surfaceVariant;
  return (
    <View style={styles.row}>
      <View style={[styles.box, { backgroundColor: colors.surfaceVariant, borderColor }]}>
        <Icon name="magnify" size={22} />
        <Input
          {...PLAIN_INPUT}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          autoCapitalize="none"
          returnKeyType="search"
          // On its side, Android would hide the list behind a full-screen field.
          disableFullscreenUI
          style={[inputText(colors.onSurface), styles.input]}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {input.value === '' ? (
          whenEmpty
        ) : (
          <IconButton icon="close" label={t('common.clear')} onPress={() => input.onChangeText('')} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: RADIUS,
    borderWidth: 2,
    paddingStart: space.md,
  },
  input: { minHeight: TARGET, paddingHorizontal: space.xs },
});
