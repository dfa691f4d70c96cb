import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { HistoryFilter } from '@/data/records/history';
import type { Day, Period } from '@/domain/day';
import type { RecordKind } from '@/domain/records/kinds';
import type { TabRoutes } from '@/routes';

export interface HistoryChoices {
  search: string;
  period: Period | null;
  kind: RecordKind | null;
  show: 'open' | 'overdue' | null;
}

export const NO_CHOICES: HistoryChoices = { search: '', period: null, kind: null, show: null };

interface ChosenFilter {
  choices: HistoryChoices;
  choose(changes: Partial<HistoryChoices>): void;
  filter: HistoryFilter;
  narrowed: boolean;
}

/** What History is narrowed to. Arriving with `show` replaces the other choices, so that none hides a pass. */
export function useHistoryFilter(today: Day): ChosenFilter {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'History'>>();
  const asked = useRoute<RouteProp<TabRoutes, 'History'>>().params?.show;
  const [choices, setChoices] = useState(NO_CHOICES);
  const [answered, setAnswered] = useState<typeof asked>();
  if (asked !== answered) {
    setAnswered(asked);
    if (asked) setChoices({ ...NO_CHOICES, show: asked });
  }
  useEffect(() => {
    if (asked) navigation.setParams({ show: undefined });
  }, [asked, navigation]);

  const { show, ...plain } = choices;
  return {
    choices,
    choose: (changes) => setChoices((last) => ({ ...last, ...changes })),
    filter: { ...plain, open: show === 'open', overdueOn: show === 'overdue' ? today : null },
    narrowed: Object.values(choices).some(Boolean),
  };
}
