import type { Day } from '@/domain/day';
import { combine, type Result } from '@/domain/problem';
import { headerOf, type DraftKind } from '@/domain/records/draft';
import { checkHeader } from '@/domain/records/header';
import { checkLate, type LateValues } from '@/domain/records/late';
import type { Header } from '@/domain/records/record';

/** What the first step holds: the header, and when the goods moved. */
export type HeaderValues = Header & Pick<LateValues, 'day' | 'paperNumber'>;

export interface CheckedHeader {
  header: Header;
  when: LateValues & { late: boolean };
}

export function splitValues(values: HeaderValues): { header: Header; late: LateValues } {
  return { header: headerOf(values), late: { day: values.day, paperNumber: values.paperNumber } };
}

export function checkHeaderValues(values: HeaderValues, kind: DraftKind, today: Day): Result<CheckedHeader> {
  const { header, late } = splitValues(values);
  return combine({ header: checkHeader(header, kind, late.day || today), when: checkLate(late, today) });
}
