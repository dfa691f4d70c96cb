import type { Day } from '../day';
import type { Quantity } from '../quantity';

export type RecordsProblem =
  | { code: 'nothingOut'; number: string }
  | { code: 'notOut' }
  | { code: 'moreThanOut'; item: string; out: Quantity; unit: string }
  | { code: 'noQuantities' }
  | { code: 'returnBeforeIssue'; issuedOn: Day }
  | { code: 'dayInFuture' | 'dayUnchanged' | 'alreadyUndone' | 'recordFinal' | 'passCancelled' }
  | { code: 'recordInFuture' | 'beforeParent' | 'afterFollower'; day: Day }
  | {
      code: 'dayBelowZero' | 'orderUnanswered' | 'countInFuture' | 'pastMovements' | 'undonePastCount';
      item: string;
      day: Day;
    }
  | { code: 'goodsMoveUnanswered' | 'itemDeleted'; item: string }
  | { code: 'wouldSplit'; item: string; unit: string }
  | { code: 'nothingMade' | 'tareOverGross' | 'twoDecimals' | 'valueTooLarge' }
  | { code: 'challanNumberLong'; number: string; max: number }
  | { code: 'countOverlaps' }
  | { code: 'nothingToCount' }
  | { code: 'countClosed' }
  | { code: 'notInCount'; item: string }
  | { code: 'inOtherCount'; item: string }
  | { code: 'nothingCounted' }
  | { code: 'countedTwice'; items: string }
  | { code: 'countOutdated'; item: string };
