import type { ReactElement } from 'react';

import type { CountLine } from '@/data/counts/count-lines';
import { t } from '@/i18n/t';
import { ChipWrap } from '@/ui/controls/Chips';
import { Tag } from '@/ui/controls/Tag';

/** Warns of an item that is only partly counted. Posting leaves the lots that have no figure as they are. */
export function LotsLeftTag({ line: { entry, lotsLeft } }: { line: CountLine }): ReactElement | null {
  if (!entry || !lotsLeft) return null;
  return (
    <ChipWrap>
      <Tag tone="amber" icon="alert" label={t('counts.lotsLeft', { lots: lotsLeft })} />
    </ChipWrap>
  );
}
