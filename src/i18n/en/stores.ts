export const stores = {} as const;

export const storesProblems = {
  packMissing: 'This item no longer has that pack. Enter the quantity again.',
  packSplits: 'That is {{quantity, quantity}} {{unit}}, and {{unit}} cannot be split.',
  tooManyPacks: 'An item can have up to {{max}} packs.',
  packNameTaken: '{{name}} is already this item’s unit or one of its packs.',
  codeRepeated: '{{typed}} is on this item twice. Each code is for the unit or for one pack.',
  serialNeedsWhole: 'Serial numbers need a unit of whole numbers, such as pcs, and {{unit}} takes fractions.',
  trackingLocked:
    'This cannot change while any of its batches or numbers is in stock, lent or being counted.',
  notARange: 'The first and last must differ in one number only, going up, as in SN001 to SN050.',
  tooManySerials:
    'One line holds up to {{max}} serial numbers or batches. Check the range, or enter the rest on another record.',
  lotRepeated: '{{lot}} is given twice. Remove one.',
  lotsExceed:
    'The batches or numbers come to {{given, quantity}} {{unit}}, but the quantity is {{quantity, quantity}}.',
  lotEmpty: 'Enter a quantity for {{lot}}.',
  lotNotHere: '{{lot}} is not available here. Choose another.',
  lotShort: 'There is only {{available, quantity}} {{unit}} of {{lot}}.',
  lotExpired: '{{lot}} expired on {{day, day}}. Confirm that it should go, or choose another.',
  restExpired:
    'Only {{available, quantity}} {{unit}} of {{item}} can go, since the rest has expired. To take expired stock, choose its batch.',
  batchMissing: 'Enter the batch for {{quantity, quantity}} {{unit}}.',
  serialsMissing: 'Serial numbers are missing for {{quantity, quantity}} {{unit}}.',
  serialInStock: 'Serial number {{lot}} is already in stock.',
  serialOut: 'Serial number {{lot}} is out on {{number}}. Record its return first.',
  serialIsOne: '{{lot}} is a serial number, so its quantity is 1 or 0.',
  expiryDiffers: '{{lot}} is in the books with the expiry {{day, day}}. Check the batch and the date.',
  tooFewWithoutLot: 'Stock with no batch or number is only {{available, quantity}} {{unit}}.',
  lotNeeded: 'Say which batch or serial number of {{item}} this is.',
  notTracked: '{{item}} is not tracked by batch or serial number.',
  storeNeeded: '{{item}} is in several stores. Say which one this quantity is for.',
  overStoreStock:
    'Not enough {{item}}: {{available, quantity}} {{unit}} in {{store}}, {{elsewhere, quantity}} in {{other}}, {{wanted, quantity}} needed.',
  sameStore: 'The goods are in this store already. Choose another to move them to.',
  storeMissing: 'That store has been deleted. Choose another.',
  duplicateStore: 'There is already a store called {{name}}.',
  storeArchived: '{{store}} is archived. Bring it back in Settings first.',
  storeHoldsStock: '{{store}} still holds stock. Transfer it first.',
  storeBusy: '{{store}} has goods out on loan or a count under way. Finish those first.',
  storeHasRecords: '{{store}} has records, so it cannot be deleted. Archive it instead.',
  storeFirst: '{{store}} is the first store, which cannot be deleted. Rename or archive it instead.',
  storeLast: '{{store}} is the only store in use, so it must stay.',
} as const;
