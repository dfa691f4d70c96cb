export const camera = {
  scan: 'Scan',
  taken: 'Scanned: {{scans, number}}',
  aim: 'Put the cross on the code.',
  again: 'To count the same code again, move it out of the picture and back.',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  nextLens: 'Switch lens',
  waiting: 'One moment',
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose a photo',
  photoHint: 'The whole code must be in the photo, and sharp. The app keeps no picture.',
  whichCode: 'This photo has several codes. Which one?',
  trouble: {
    refused:
      'The camera is not allowed. Use a photo, or allow the camera in the settings of this device or browser.',
    noCamera: 'No camera could be opened. Close other apps that use it, or use a photo.',
    noCode: 'No code was found in this photo. Try from closer, in good light.',
    notAPhoto: 'This picture could not be opened. Use a JPEG or PNG photo.',
    broken:
      'The code reader could not start. If this keeps happening, update the browser or Android System WebView.',
  },
} as const;
