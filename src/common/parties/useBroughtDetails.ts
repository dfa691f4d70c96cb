import { useState } from 'react';

import { findBrought } from '@/data/parties/party-headers';
import {
  emptied,
  fitting,
  stillBrought,
  takeSuggestion,
  type Brought,
  type PartyHeader,
  type Suggestion,
} from '@/domain/parties/suggestion';
import type { DraftKind } from '@/domain/records/draft';
import { searchKey } from '@/domain/text';
import { useRead } from '@/ui/books/reads';

interface BroughtDetails {
  choose(party: Suggestion): void;
  type(name: string): void;
  /** The name whose details were taken away when another was typed over it. */
  takenFrom: string | null;
  /** Puts those details back, for a name that was only being corrected. */
  keep(): void;
}

/**
 * Tapping a suggested party fills in its phone, vehicle and so on. This takes those values away again when another name
 * is typed, and leaves alone whatever the user typed.
 */
export function useBroughtDetails(
  kind: DraftKind,
  { values, set }: { values: PartyHeader; set(changes: Partial<PartyHeader>): void },
): BroughtDetails {
  const [opened] = useState(values);
  const atFirst = useRead(findBrought, { kind, header: opened }, { enabled: opened.partyName !== '' }).data;
  const [since, setBrought] = useState<Brought>();
  const [kept, setKept] = useState(false);
  const brought = since ?? atFirst ?? null;

  const isTheirs = (name: string): boolean => !!brought && searchKey(name) === searchKey(brought.partyName);
  const inForm = kept || isTheirs(values.partyName);
  const takenAway = brought && !inForm ? fitting(brought, values) : {};

  return {
    choose(party) {
      const taken = takeSuggestion(values, inForm ? brought : null, party);
      set(taken.changes);
      setBrought(taken.brought);
      setKept(false);
    },
    type(partyName) {
      if (brought && inForm && !kept && !isTheirs(partyName)) {
        const theirs = stillBrought(values, brought);
        setBrought({ ...theirs, partyName: brought.partyName });
        set({ ...emptied(theirs), partyName });
      } else {
        // A stray key, or a scan that lands in the field, changes the name only for a moment.
        set({ ...(isTheirs(partyName) && takenAway), partyName });
      }
    },
    takenFrom: brought && Object.keys(takenAway).length > 0 ? brought.partyName : null,
    keep() {
      set(takenAway);
      setKept(true);
    },
  };
}
