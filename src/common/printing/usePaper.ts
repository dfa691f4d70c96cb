import { useSyncExternalStore } from 'react';

import { getPrintChoices } from '@/data/settings/print-choices';
import type { Paper } from '@/domain/printing/paper';
import { useRead } from '@/ui/books/reads';

// The buttons and the preview of a record stand apart on its screen, and both follow this one choice.
let choice: { recordId: number; paper: Paper } | null = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) choice = null;
  };
}

interface PaperChoice {
  /** The paper chosen for this record, or else the remembered one once it has been read. */
  paper: Paper | undefined;
  chosen: Paper | undefined;
  choose(paper: Paper): void;
}

export function usePaper(recordId: number): PaperChoice {
  const remembered = useRead(getPrintChoices).data?.paper;
  const chosen = useSyncExternalStore(subscribe, () =>
    choice?.recordId === recordId ? choice.paper : undefined,
  );
  return { paper: chosen ?? remembered, chosen, choose: (paper) => choosePaper(recordId, paper) };
}

function choosePaper(recordId: number, paper: Paper): void {
  choice = { recordId, paper };
  for (const listener of listeners) listener();
}
