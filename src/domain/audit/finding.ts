import type { Quantity } from '../quantity';

/** One way in which the books disagree with themselves. */
export type Finding =
  | { code: 'stockDiffers'; itemId: number; item: string; stock: Quantity; sum: Quantity }
  | { code: 'balanceBroken'; itemId: number; item: string }
  | { code: RecordFault; recordId: number; number: string }
  | { code: 'numbersUnexplained' | 'gapOverlaps'; first: string; last: string }
  | { code: 'noSeries' }
  | { code: 'linkBroken'; table: string };

export type RecordFault =
  | 'linesMissing'
  | 'movementsDiffer'
  | 'outstandingDiffers'
  | 'settlementStray'
  | 'cancellationWrong'
  | 'counterBehind'
  | 'sealBroken';
