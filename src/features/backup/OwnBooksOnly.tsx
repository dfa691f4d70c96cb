import type { ReactNode } from 'react';

import { isSampleStore } from '@/data/settings/sample-mark';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Banner } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';

/** Stands in for a screen that has no business in the sample store. Unreadable books still get their screen. */
export function OwnBooksOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { data: isSample, failed } = useRead(isSampleStore);
  if (isSample === false || failed) return children;
  return <Screen title={title}>{isSample && <Banner text={t('problems.sampleNotKept')} />}</Screen>;
}
