import type { Day } from '../day';
import type { Quantity } from '../quantity';

/** Refusals about packs, lots and stores. */
export type StoresProblem =
  | { code: 'packMissing' | 'notARange' | 'trackingLocked' | 'storeMissing' | 'sameStore' }
  | { code: 'packSplits' | 'batchMissing' | 'serialsMissing'; quantity: Quantity; unit: string }
  | { code: 'tooManyPacks' | 'tooManySerials'; max: number }
  | { code: 'packNameTaken' | 'duplicateStore'; name: string }
  | { code: 'codeRepeated'; typed: string }
  | { code: 'serialNeedsWhole'; unit: string }
  | { code: 'lotRepeated' | 'lotNotHere' | 'lotEmpty' | 'serialInStock' | 'serialIsOne'; lot: string }
  | { code: 'lotExpired' | 'expiryDiffers'; lot: string; day: Day }
  | { code: 'serialOut'; lot: string; number: string }
  | { code: 'lotsExceed'; given: Quantity; quantity: Quantity; unit: string }
  | { code: 'lotShort'; lot: string; available: Quantity; unit: string }
  | { code: 'restExpired'; item: string; available: Quantity; unit: string }
  | { code: 'tooFewWithoutLot'; available: Quantity; unit: string }
  | { code: 'lotNeeded' | 'storeNeeded' | 'notTracked'; item: string }
  | {
      code:
        'storeArchived' | 'storeHoldsStock' | 'storeBusy' | 'storeHasRecords' | 'storeFirst' | 'storeLast';
      store: string;
    }
  | {
      code: 'overStoreStock';
      item: string;
      unit: string;
      wanted: Quantity;
      available: Quantity;
      store: string;
      elsewhere: Quantity;
      other: string;
    };
