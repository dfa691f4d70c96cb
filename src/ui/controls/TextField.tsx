import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {
  I18nManager,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';

import type { FieldContent } from '@/domain/scanning/keys';
import { t } from '@/i18n/t';
import { selectText } from '@/platform/device/select-on-focus';

import { FieldLabel, FieldNote } from './FieldNote';
import { FieldInUse } from '../layout/Page';
import { useLayer } from '../overlays/Overlay';
import { RADIUS, space, TARGET, useColors } from '../theme';

export interface Focusable {
  focus(): void;
}

export interface InputProps extends TextInputProps {
  /** What belongs in the field, which decides what becomes of a scan that lands in it. */
  holds?: FieldContent;
  inputRef?: (input: Focusable | null) => void;
}

function PlainInput({ holds, inputRef, ...input }: InputProps): ReactElement {
  return <TextInput {...input} ref={inputRef} />;
}

/** The input inside every field. A screen that takes scans puts one of its own here. */
export const FieldInput = createContext<{ Input: ComponentType<InputProps> }>({ Input: PlainInput });

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  /** Shown above the field, and its accessible name. */
  label: string;
  /** For a field in a row that already says what it is. */
  hideLabel?: boolean;
  required?: boolean;
  error?: string;
  /** Marks the field as `error` does, where the row words the error itself. */
  invalid?: boolean;
  hint?: string;
  /** Makes it a quantity field: a number pad, and the unit after the figure. */
  unit?: string;
  /** An icon button at the end of the box. */
  button?: ReactElement;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<TextStyle>;
}

/** What every input shares. Enter keeps the focus, and the browser knows that only as `blurOnSubmit`. */
export const PLAIN_INPUT = {
  autoCorrect: false,
  autoComplete: 'off',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

/** The box around an input shows its focus, in place of the browser's ring around the text alone. */
export const inputText = (color: string): TextStyle => ({
  color,
  // The side is named outright, since an input would otherwise align itself by the direction of the text in it.
  textAlign: I18nManager.isRTL ? 'right' : 'left',
  outlineStyle: 'solid',
  outlineWidth: 0,
  flex: 1,
  minWidth: 0,
  fontSize: 16,
});

/** Paper's own field has a fixed height, which clips large text. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, required, error, hint, unit, inputRef, style, contentStyle, ...rest } = props;
  const { invalid = error !== undefined, autoFocus, button, ...input } = rest;
  const colors = useColors();
  const { Input } = useContext(FieldInput);
  const whole = useRef<HostInstance>(null);
  const field = useRef<Focusable | null>(null);
  const { fieldRef: inUseRef, reveal } = useContext(FieldInUse) ?? {};
  const [focused, setFocused] = useState(false);
  const { takesKeys } = useLayer();
  const [focusesLate] = useState(autoFocus && !takesKeys);
  useEffect(() => {
    if (focusesLate && takesKeys) field.current?.focus();
  }, [focusesLate, takesKeys]);
  // Focus brings only the input into sight, and its error stands below that.
  useEffect(() => {
    if (focused && error !== undefined) reveal?.();
  }, [focused, error, reveal]);

  const isQuantity = unit !== undefined;
  const selects = input.selectTextOnFocus ?? isQuantity;
  const borderColor = invalid ? colors.error : focused ? colors.primary : colors.outline;
  return (
    <View ref={whole} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && <FieldLabel text={required ? `${label} *` : label} />}
      <View style={[styles.box, { backgroundColor: colors.background }]}>
        <View style={[styles.outline, { borderColor, borderWidth: focused || invalid ? 2 : 1 }]} />
        <Input
          holds={isQuantity || input.inputMode === 'numeric' ? 'figure' : 'text'}
          {...PLAIN_INPUT}
          {...(input.multiline ? { submitBehavior: 'newline' } : { returnKeyType: 'next' })}
          aria-label={label}
          aria-required={required}
          aria-invalid={invalid}
          accessibilityHint={error ?? hint}
          autoFocus={autoFocus && !focusesLate}
          inputMode={isQuantity ? 'decimal' : undefined}
          // iOS's number pads have no Enter. They get a button for it, which is otherwise in English.
          inputAccessoryViewButtonLabel={t(input.returnKeyType === 'done' ? 'common.done' : 'common.next')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...input}
          selectTextOnFocus={selects && !selectText}
          inputRef={(instance) => {
            field.current = instance;
            inputRef?.(instance);
          }}
          onFocus={(event) => {
            setFocused(true);
            if (inUseRef) inUseRef.current = whole.current;
            input.onFocus?.(event);
            if (selects) selectText?.(event.target);
          }}
          onBlur={(event) => {
            setFocused(false);
            if (inUseRef?.current === whole.current) inUseRef.current = null;
            input.onBlur?.(event);
          }}
          style={[
            inputText(colors.onSurface),
            styles.input,
            input.multiline && styles.multiline,
            contentStyle,
          ]}
        />
        {unit ? (
          <Text
            variant="bodyLarge"
            numberOfLines={1}
            aria-hidden
            onPress={() => field.current?.focus()}
            style={[styles.unit, { color: colors.onSurfaceVariant }]}
          >
            {unit}
          </Text>
        ) : null}
        {button}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS },
  // Apart from the text, so that a thicker line moves nothing.
  outline: { ...StyleSheet.absoluteFill, borderRadius: RADIUS, pointerEvents: 'none' },
  input: { minHeight: TARGET, paddingHorizontal: space.md, paddingVertical: space.xs },
  multiline: { minHeight: 84, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { maxWidth: '55%', paddingEnd: space.md },
});
