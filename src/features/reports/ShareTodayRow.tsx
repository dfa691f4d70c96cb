import type { ReactElement } from 'react';

import { summariseDay } from '@/data/gate/today';
import { ok } from '@/domain/problem';
import { t } from '@/i18n/t';
import { todayText } from '@/printouts/today-text';
import { useBooks } from '@/ui/books/BooksProvider';
import { useShareText } from '@/ui/hooks/useShareText';
import { Row } from '@/ui/layout/Row';

export function ShareTodayRow(): ReactElement {
  const books = useBooks();
  const share = useShareText(async () => ok(todayText(await books.read(summariseDay, Date.now()))));
  return (
    <Row
      icon="message-text-outline"
      title={t('gate.today.title')}
      detail={t('gate.today.about')}
      onPress={() => share()}
    />
  );
}
