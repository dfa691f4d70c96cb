import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { t } from '@/i18n/t';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { Focusable } from './TextField';
import { RADIUS, space, TARGET, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  inputRef?: (input: Focusable | null) => void;
  /** A button after the box. */
  children?: ReactNode;
}

/** Stands above a list. Enter keeps the focus, so that a scanner can type one code after another. */
export function SearchBox({ label, inputRef, children, ...input }: Props): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.primary : colors.surfaceVariant;
  return (
    <View style={styles.row}>
      <View style={[styles.box, { backgroundColor: colors.surfaceVariant, borderColor }]}>
        <Icon name="magnify" size={22} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="search"
          submitBehavior="submit"
          blurOnSubmit={false}
          style={[styles.input, { color: colors.onSurface }]}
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
        {input.value !== '' && (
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
  // The box shows the focus, in place of the browser's ring around the text alone.
  input: {
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontSize: 16,
    paddingHorizontal: space.xs,
  },
});
