import { useEffect, useState } from 'react';

import { readNotes, watchNotes, type DeviceNotes } from '@/platform/device/device-notes';

export function useDeviceNotes(): DeviceNotes {
  const [notes, setNotes] = useState(readNotes);
  useEffect(() => watchNotes(() => setNotes(readNotes())), []);
  return notes;
}
