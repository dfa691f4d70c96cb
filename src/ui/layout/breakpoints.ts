import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAnyDialogOpen } from '../overlays/open-dialogs';

const RAIL_WIDTH = 600;
/** The smallest iPad, upright, is 744 wide. A phone on its side can be too, but its notch takes the room. */
const UPRIGHT_TABLET = { width: 740, height: 600 };
const WIDE_WIDTH = 840;

/** Whether there is room for a navigation rail, and so for more than a phone's one narrow column. */
export function useRail(): boolean {
  return useWindowDimensions().width >= RAIL_WIDTH;
}

/**
 * `twoPane` has room for a detail beside its list, and `wide` for a table there. Panes wait to change until no dialog
 * is open: it would go with its pane, and people turn the phone to sign.
 */
export function usePanes(): { twoPane: boolean; wide: boolean } {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_WIDTH;
  const twoPane = wide || (width >= UPRIGHT_TABLET.width && height >= UPRIGHT_TABLET.height);
  const [panes, setPanes] = useState({ twoPane, wide });
  const covered = useAnyDialogOpen();
  if (!covered && (panes.twoPane !== twoPane || panes.wide !== wide)) setPanes({ twoPane, wide });
  return panes;
}
