export type PrintProblem =
  | { code: 'tooLongToPrint'; rows: number; max: number }
  | { code: 'pictureFailed' }
  | { code: 'pictureTooLong' }
  | { code: 'signatureEmpty' }
  | { code: 'signatureTooLong' }
  | { code: 'alreadySigned' }
  | { code: 'noLabels' }
  | { code: 'tooManyLabels'; labels: number; max: number }
  | { code: 'barcodeCharacters'; sku: string }
  | { code: 'barcodeTooLong'; sku: string }
  | { code: 'qrTooDense'; sku: string };
