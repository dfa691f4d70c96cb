import type { Day } from '@/domain/day';

export interface DayFieldProps {
  label: string;
  /** Empty until a day is chosen. */
  value: Day;
  /** The first and last days that the calendar offers. A browser still lets others be typed, so check the value. */
  min?: Day;
  max?: Day;
  error?: string;
  /** A browser gives an empty day while one is only partly typed. */
  onChange(day: Day): void;
}
