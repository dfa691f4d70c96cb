import type { ReactElement } from 'react';

import { Question, type Answering } from '@/common/records/Question';
import type { OtherBooks } from '@/domain/backup/numbering';
import { recordNumber } from '@/domain/records/series';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';

/** A business that was set up afresh under another spelling must not issue those books' numbers again. */
export function SameBusiness({
  other,
  backup,
  ...answering
}: Answering & { other: OtherBooks; backup: string }): ReactElement {
  const numbers = inOneLine(...other.ahead.map((counter) => recordNumber(counter, counter.highest)));
  return (
    <Question
      text={t('backup.same.question', { business: other.business, numbers, backup })}
      yes={{ title: t('backup.same.yes'), detail: t('backup.same.yesHelp') }}
      no={{ title: t('backup.same.no'), detail: t('backup.same.noHelp') }}
      {...answering}
    />
  );
}
