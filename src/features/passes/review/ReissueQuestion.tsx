import type { ReactElement } from 'react';

import { countedItems } from '@/common/records/counted-words';
import { OrderQuestion } from '@/common/records/LateNotes';
import type { Answering } from '@/common/records/Question';
import type { Crossing } from '@/data/records/crossing';
import { countedSincePass } from '@/data/records/reissue';
import type { RecordLink } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';

/** If the goods had left before a count, that count has allowed for them, and they must not leave a second time. */
export function ReissueQuestion({
  mistaken,
  reissue: { storeId, lines },
  ...answering
}: Answering & { mistaken: RecordLink; reissue: Crossing }): ReactElement | null {
  const { data: counted = [] } = useRead(countedSincePass, { replacesId: mistaken.id, storeId, lines });
  if (counted.length === 0) return null;
  const items = countedItems(counted);
  return (
    <OrderQuestion text={t('passes.reissue.whichFirst', { number: mistaken.number, items })} {...answering} />
  );
}
