import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { takeLog, type TakenLog } from '@/data/gate/take-log';
import { MOST_LOG_BYTES, readLogFile } from '@/domain/gate/log-file';
import { ok } from '@/domain/problem';
import { useLongJob } from '@/features/backup/useLongJob';
import { t } from '@/i18n/t';
import { pickFile } from '@/platform/exchange/files';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { Progress } from '@/ui/layout/states';

import { LogOutcome } from './LogOutcome';

export function TakeLogScreen(): ReactElement {
  const books = useBooks();
  const { start, busy, done, result } = useLongJob<TakenLog | null>();
  const choose = (): void =>
    start(async ({ onProgress }) => {
      const file = await pickFile({ maxBytes: MOST_LOG_BYTES });
      if (!file.ok) return file;
      if (!file.value) return ok(null);
      const log = await readLogFile(file.value.bytes, books.sha256);
      return log.ok ? takeLog(books, log.value, onProgress) : log;
    });
  return (
    <Screen
      title={t('gate.log.title')}
      footer={
        <Button
          grow
          kind="main"
          icon="file-import-outline"
          label={t('gate.log.choose')}
          busy={busy}
          onPress={choose}
        />
      }
    >
      {result?.ok === false && <Problems problems={result.problems} />}
      {result?.ok && result.value ? (
        <LogOutcome log={result.value} />
      ) : (
        <Text variant="bodyLarge">{t('gate.log.how')}</Text>
      )}
      {done !== undefined && <Progress label={t('common.loading')} done={done} />}
    </Screen>
  );
}
