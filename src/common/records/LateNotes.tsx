import type { ReactElement } from 'react';
import type { Day } from '@/domain/day';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Banner } from '@/ui/layout/Banner';
import { previewLate } from '@/data/records/late';
import { countedItems } from './counted-words';
import { Question, type Answering } from './Question';

/** Whether goods moved before a count of the same day. */
export function OrderQuestion(props: Answering & { text: string }): ReactElement {
  return (
    <Question
      yes={{ title: t('history.late.goodsFirst'), detail: t('history.late.goodsFirstHelp') }}
      no={{ title: t('history.late.countFirst'), detail: t('history.late.countFirstHelp') }}
      {...props}
    />
  );
}

/** What a late entry does where its items have been counted since its day, or on that very day. */
export function LateNotes({
  itemIds,
  day,
  storeId,
  toStoreId,
  ...answering
}: Answering & { itemIds: number[]; day: Day; storeId?: number; toStoreId?: number }): ReactElement | null {
  const { data, stale } = useRead(previewLate, { itemIds, day, storeId, toStoreId });
  if (!data || stale) return null;
  return (
    <>
      {data.later.length > 0 && (
        <Banner text={t('history.late.stockStays', { items: countedItems(data.later) })} />
      )}
      {data.sameDay.length > 0 && (
        <OrderQuestion
          text={t('history.late.whichFirst', { items: countedItems(data.sameDay), day })}
          {...answering}
        />
      )}
    </>
  );
}
