import type { Quantity } from './quantity';

/** One way in which the books disagree with themselves. */
export type Finding =
  | { code: 'stockDiffers'; itemId: number; item: string; stock: Quantity; sum: Quantity }
  | { code: 'balanceBroken'; itemId: number; item: string }
  | { code: DocumentFault; documentId: number; number: string }
  | { code: 'numbersUnexplained' | 'gapOverlaps'; first: string; last: string }
  | { code: 'noSeries' }
  | { code: 'linkBroken'; table: string };

export type DocumentFault =
  | 'linesMissing'
  | 'movementsDiffer'
  | 'outstandingDiffers'
  | 'settlementStray'
  | 'cancellationWrong'
  | 'counterBehind'
  | 'sealBroken';
