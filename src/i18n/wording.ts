import type { Problem } from '@/domain/problem';
import { BY_HAND } from '@/domain/records/header';

import { plateLetters } from './order';
import { t, type Translate } from './t';

export function describeProblem(problem: Problem): string {
  // The catalogue's type proves that each code has a string; the problem's facts fill its placeholders.
  const translate = t as (key: string, options: { replace: Problem }) => string;
  return translate(`problems.${problem.code}`, { replace: problem });
}

export function describeVehicle(vehicleNo: string, translate: Translate = t): string {
  return vehicleNo === BY_HAND ? translate('common.byHand') : plateLetters(vehicleNo);
}
