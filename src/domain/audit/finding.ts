import type { Quantity } from '../quantity';

/** One way in which the books disagree with themselves. */
export type Finding =
  | { code: 'stockDiffers'; itemId: number; item: string; stock: Quantity; sum: Quantity }
  | { code: 'balanceBroken' | 'holdingDiffers'; itemId: number; item: string }
  | { code: 'serialTwice'; itemId: number; item: string; lot: string }
  | { code: 'archivedStoreHolds'; store: string }
  | RecordFinding
  | { code: 'numbersUnexplained' | 'gapOverlaps'; first: string; last: string }
  | { code: 'noSeries' | 'olderBooksChanged' }
  | { code: 'linkBroken'; table: string };

export interface RecordFinding {
  code: RecordFault;
  recordId: number;
  /** Empty for a record that has none, which is known by its time and its subject instead. */
  number: string;
  enteredAt: number;
  /** The number of the record that it corrects or signs, or else its first item. */
  subject: string;
}

export type RecordFault =
  | 'linesMissing'
  | 'movementsDiffer'
  | 'outstandingDiffers'
  | 'settlementStray'
  | 'cancellationWrong'
  | 'dayWrong'
  | 'counterBehind'
  | 'sealBroken'
  | 'recordRemoved';

export const MAX_FINDINGS = 100;

/** Each fault once, as it was first given. An item's fault is the same one whatever its figures and name are now. */
export function distinctFindings(findings: readonly Finding[]): Finding[] {
  const distinct = new Map<string, Finding>();
  for (const finding of findings) {
    const key = 'itemId' in finding ? `${finding.code} ${finding.itemId}` : JSON.stringify(finding);
    if (!distinct.has(key)) distinct.set(key, finding);
  }
  return [...distinct.values()].slice(0, MAX_FINDINGS);
}
