import type { Day } from '@/domain/day';
import { combine, ok, refuse, type Result } from '@/domain/problem';
import type { DecimalMark } from '@/domain/quantity';
import {
  headerOf,
  type CrossingKind,
  type DraftContent,
  type DraftKind,
  type RecordChoices,
} from '@/domain/records/draft';
import { checkHeader } from '@/domain/records/header';
import { kindHas, KINDS } from '@/domain/records/kinds';
import { checkLate, ON_TIME, type LateValues } from '@/domain/records/late';
import type { TypedHeader } from '@/domain/records/record';
import { checkWeights } from '@/domain/records/weights';

/** What the first step holds: the header, the stores, and when the goods moved. */
export type HeaderValues = Required<TypedHeader> & RecordChoices & Pick<LateValues, 'day' | 'paperNumber'>;

/** A transfer leaves by a gate as a pass does, and has its wording but for the title and the first step. */
export const wordsFor = (kind: CrossingKind): DraftKind => (kindHas(kind, 'betweenStores') ? 'pass' : kind);

export function headerValuesOf({ header, late, storeId, toStoreId, challan }: DraftContent): HeaderValues {
  return { gross: '', tare: '', ...header, ...ON_TIME, ...late, storeId, toStoreId, challan };
}

export function splitValues(values: HeaderValues): RecordChoices & { header: TypedHeader; late: LateValues } {
  const { day, paperNumber, storeId, toStoreId, challan } = values;
  return { header: headerOf(values), late: { day, paperNumber }, storeId, toStoreId, challan };
}

function checkDestination({ storeId, toStoreId }: RecordChoices): Result<void> {
  if (toStoreId === undefined) return refuse({ code: 'required' });
  return toStoreId === storeId ? refuse({ code: 'sameStore' }) : ok();
}

export function checkHeaderValues(
  values: HeaderValues,
  kind: CrossingKind,
  today: Day,
  mark: DecimalMark,
): Result<unknown> {
  const { header, late } = splitValues(values);
  return combine({
    toStoreId: KINDS[kind].betweenStores ? checkDestination(values) : ok(),
    header: checkHeader(header, kind, late.day || today),
    weights: checkWeights(header, mark),
    when: checkLate(late, today),
  });
}
