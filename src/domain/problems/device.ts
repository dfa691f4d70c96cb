/** What is said when the device fails for a reason other than a full disk. */
export type DeviceFailure =
  'pdfFailed' | 'printFailed' | 'noShareTarget' | 'fileNotSaved' | 'fileUnreadable' | 'logoUnreadable';

export type DeviceProblem =
  { code: DeviceFailure } | { code: 'dialogOpen' } | { code: 'pickedFileTooLarge'; limitMb: number };
