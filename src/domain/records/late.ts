import { checkDay, type Day } from '../day';
import { TEXT_LIMITS } from '../limits';
import { combine, ok, refuse, type Result } from '../problem';
import { checkText, cleanText } from '../text';

/** When the goods moved, for a record that is entered afterwards. */
export interface LateValues {
  /** Empty means today. */
  day: Day;
  /** The number of the handwritten paper, if there is one. */
  paperNumber: string;
  /** Whether the goods moved before a count of that same day. It is needed only where there was one. */
  beforeCount?: boolean;
}

export const ON_TIME: LateValues = { day: '', paperNumber: '' };

export function isLate({ day, paperNumber }: LateValues, today: Day): boolean {
  return (day !== '' && day < today) || cleanText(paperNumber) !== '';
}

export function checkPastDay(day: Day, today: Day): Result<Day> {
  const checked = checkDay(day);
  return checked.ok && day > today ? refuse({ code: 'dayInFuture' }) : checked;
}

export function checkLate(values: LateValues, today: Day): Result<LateValues & { late: boolean }> {
  return combine<LateValues & { late: boolean }>({
    day: checkPastDay(values.day || today, today),
    paperNumber: checkText(values.paperNumber, { max: TEXT_LIMITS.reference }),
    beforeCount: ok(values.beforeCount),
    late: ok(isLate(values, today)),
  });
}
