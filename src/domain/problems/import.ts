type ExportProblem = { code: 'stopped' } | { code: 'sheetTooLong'; max: number };

type FileProblem =
  | { code: 'notATable' | 'fileEmpty' | 'workbookLocked' | 'workbookDamaged' | 'noItemRows' | 'importStale' }
  | { code: 'tooManyRows' | 'tooManyColumns'; max: number }
  | { code: 'unpacksTooLarge'; limitMb: number };

type Question =
  | { code: 'whichEncoding'; likeliest: string }
  | { code: 'whichSheet'; sheets: string }
  | { code: 'whichSkuColumn' | 'whichNameColumn' | 'whichQuantityColumn'; headings: string }
  | { code: 'whichDecimalMark'; row: number; value: string };

/** Why a row was refused, repaired, merged or skipped. `row` is the other row concerned. */
type RowProblem =
  | { code: 'noName' | 'extraCells' | 'lostDigits' | 'cellError' | 'totalRow' | 'headingRow' | 'captionRow' }
  | { code: 'skuRepaired' | 'skuGenerated'; sku: string }
  | { code: 'skuCollision'; sku: string; other: string; row: number }
  | { code: 'unitsDiffer' | 'unitAssumed'; unit: string }
  | { code: 'barcodeLeftOut'; barcode: string; item: string }
  | { code: 'addedUp' | 'repeatSkipped'; row: number }
  | { code: 'addedUpRenamed'; row: number; name: string }
  | { code: 'repeatUnit'; row: number; unit: string };

export type ImportProblem = ExportProblem | FileProblem | Question | RowProblem;
