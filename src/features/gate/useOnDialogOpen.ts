import { useState } from 'react';

import { useAnyDialogOpen } from '@/ui/overlays/open-dialogs';

/** Calls back as a dialog or the camera opens. It does so while rendering, so the callback may only set state. */
export function useOnDialogOpen(onOpen: () => void): void {
  const isOpen = useAnyDialogOpen();
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen === wasOpen) return;
  setWasOpen(isOpen);
  if (isOpen) onOpen();
}
