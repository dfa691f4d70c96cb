import type { ReactElement } from 'react';

import { countedItems } from '@/common/records/counted-words';
import { OrderQuestion } from '@/common/records/LateNotes';
import type { Answering } from '@/common/records/Question';
import { previewUndo } from '@/data/records/undo';
import type { RecordLink } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { useToday } from '@/ui/hooks/useToday';

/** If the mistaken pass's goods were still on the shelf at a count since, cancelling it must not add them again. */
export function ReissueQuestion({
  pass,
  ...answering
}: Answering & { pass: RecordLink }): ReactElement | null {
  const preview = useRead(previewUndo, { id: pass.id, today: useToday() }).data;
  if (!preview?.ok || preview.value.countedSince.length === 0) return null;
  const items = countedItems(preview.value.countedSince);
  return (
    <OrderQuestion text={t('passes.reissue.whichFirst', { number: pass.number, items })} {...answering} />
  );
}
