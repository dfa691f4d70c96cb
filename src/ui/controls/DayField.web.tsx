import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { Day } from '@/domain/day';
import { formatDay } from '@/i18n/format';
import { describeProblem } from '@/i18n/wording';

import type { DayFieldProps } from './day-field';
import { FieldLabel, FieldNote } from './FieldNote';
import { RADIUS, space, TARGET } from '../theme';

/** Without a last day, the browser waits for a year of six digits. */
const LAST_DAY = '9999-12-31';

/** On its way to 2027, a year that is being typed passes through 0002, 0020 and 0202. */
const wholeDay = (typed: string): Day => (typed.startsWith('0') ? '' : typed);

/** The browser's own date field, in which a day is typed or chosen from a calendar. */
export function DayField({
  label,
  value,
  min,
  max = LAST_DAY,
  error,
  onChange,
}: DayFieldProps): ReactElement {
  const { colors, fonts } = useTheme();
  const [typed, setTyped] = useState(value);
  const [leftUnfinished, setLeftUnfinished] = useState(false);
  const fault = leftUnfinished && value === '' ? describeProblem({ code: 'notADate' }) : error;
  return (
    <View style={styles.field}>
      <FieldLabel text={label} />
      <input
        type="date"
        aria-label={label}
        aria-invalid={fault !== undefined}
        min={min}
        max={max}
        value={wholeDay(typed) === value ? typed : value}
        onChange={({ target }) => {
          setTyped(target.value);
          onChange(wholeDay(target.value));
        }}
        onBlur={({ target }) =>
          setLeftUnfinished(target.validity.badInput || target.value !== wholeDay(target.value))
        }
        style={{
          ...INPUT,
          fontFamily: fonts.bodyLarge.fontFamily,
          color: colors.onSurface,
          backgroundColor: colors.background,
          borderColor: fault ? colors.error : colors.outline,
          outlineColor: colors.primary,
        }}
      />
      {/* The browser's language decides whether day or month comes first, so the day is also said in words. */}
      <FieldNote error={fault} hint={value && formatDay(value)} />
    </View>
  );
}

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: TARGET,
  paddingInline: space.md,
  borderStyle: 'solid',
  borderWidth: 1,
  borderRadius: RADIUS,
  fontSize: 16,
};

const styles = StyleSheet.create({ field: { gap: space.xs } });
