type ExportProblem = { code: 'stopped' } | { code: 'sheetTooLong'; max: number };

type FileProblem =
  | { code: 'notATable' | 'fileEmpty' | 'workbookLocked' | 'workbookDamaged' | 'noItemRows' | 'importStale' }
  | { code: 'tooManyRows' | 'tooManyColumns' | 'tooManyCells' | 'tooManyNewStores'; max: number }
  | { code: 'unpacksTooLarge' | 'oldWorkbookTooLarge'; limitMb: number };

/** `among` holds the likely answers, the likeliest first. */
type Question =
  | { code: `which${'Encoding' | 'Sheet' | 'SkuColumn' | 'NameColumn' | 'QuantityColumn'}`; among: string[] }
  | { code: 'whichPartyColumn' }
  | { code: 'whichDecimalMark' | 'whichDateOrder'; row: number; value: string };

/** Why a row was refused, repaired, merged or skipped. `row` is the other row concerned. */
type RowProblem =
  | { code: 'noName' | 'extraCells' | 'lostDigits' | 'cellError' | 'nameAmbiguous' | 'metArchived' }
  | { code: 'aboveHeader' | 'totalRow' | 'headingRow' | 'captionRow' | 'groupRow' | 'closedGroup' }
  | { code: 'serialsLeftOut' | 'notAnExpiry' | 'partBelowZero' | 'stockKept' | 'notAParty' }
  | { code: 'holdingLeftOut'; holding: string; quantity: number }
  | { code: 'detailLeftOut'; text: string }
  | { code: 'twoExpiries'; lot: string }
  | { code: 'skuRepaired' | 'skuGenerated'; sku: string }
  | { code: 'skuCollision'; sku: string; other: string; row: string }
  | { code: 'unitsDiffer' | 'unitAssumed' | 'unitKept'; unit: string; newUnit?: string }
  | { code: 'belowZero' | 'rounded' | 'inSmallerUnit'; quantity: number; unit?: string }
  | { code: 'packSizeUnknown'; pack: string; unit: string }
  | { code: 'addedUp' | 'repeatSkipped' | 'partRow' | 'otherRowRefused'; row: string }
  | { code: 'addedUpRenamed'; row: string; name: string }
  | { code: 'repeatUnit'; row: string; unit: string };

export type ImportProblem = ExportProblem | FileProblem | Question | RowProblem;
