import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { Loaded } from './states';
import type { Pages } from '../books/reads';
import { useSteady } from '../steady';

interface Props<Row> extends Omit<FlashListProps<Row>, 'data'> {
  pages: Pages<Row>;
}

/** How far beyond the screen rows are drawn. It is the list's own choice on a phone, and half its choice in a browser. */
export const DRAW_DISTANCE = 250;
/** Otherwise a new first row arrives out of sight, above the one that was first. */
const UNANCHORED = { disabled: true };

/** A list that asks for its next page as the end comes near. */
export function PagedList<Row>({ pages, ...list }: Props<Row>): ReactElement {
  const flashList = useRef<FlashListRef<Row>>(null);
  const loadMore = useSteady(pages.loadMore);
  // Another search or filter starts from its top.
  useEffect(() => {
    if (pages.stale) flashList.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pages.stale]);
  return (
    <Loaded read={pages}>
      {(rows) => (
        <FlashList
          ref={flashList}
          data={rows}
          drawDistance={DRAW_DISTANCE}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={UNANCHORED}
          {...list}
        />
      )}
    </Loaded>
  );
}
