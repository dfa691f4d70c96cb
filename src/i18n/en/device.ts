export const device = {
  crash: {
    title: 'Something went wrong',
    body: 'Everything you saved is safe. If this keeps happening, share the log with whoever looks after the app. It holds no names or items.',
    shareLog: 'Share error log',
  },
} as const;

export const deviceProblems = {
  pdfFailed: 'The PDF could not be made. Your records are unchanged. Try again.',
  printFailed: 'Printing did not work. Your records are unchanged. Check the printer and try again.',
  noShareTarget: 'No app available to share',
  fileNotSaved: 'The file could not be saved. Try again, or choose another folder.',
  fileUnreadable: 'The file could not be read. Copy it to this device and choose it again.',
  logoUnreadable: 'This picture could not be read. Choose a PNG or JPEG picture.',
  dialogOpen: 'A window for this is already open. Close it and try again.',
  pickedFileTooLarge: 'This file is too large. The most is {{limitMb, number}} MB.',
} as const;
