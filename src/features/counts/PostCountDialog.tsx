import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ClockWarning } from '@/common/records/ClockWarning';
import type { CountProgress } from '@/data/counts/count-lines';
import { postCount } from '@/data/counts/counts';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Banner } from '@/ui/layout/Banner';
import { FormDialog } from '@/ui/overlays/FormDialog';

/** The review marks every item to count again, so the dialog need only name the first few. */
const NAMED_PROBLEMS = 5;

export function PostCountDialog({ count, onClose }: { count: CountProgress; onClose(): void }): ReactElement {
  const books = useBooks();
  const navigation = useAppNavigation();
  const form = useForm({
    initialValues: { note: '' },
    submit: ({ note }, token) =>
      books.write(postCount, { countId: count.id, note, leaveOut: count.again > 0 }, { token }),
    onDone: ({ id }) => {
      onClose();
      navigation.popTo('Counts');
      navigation.navigate('Record', { id });
    },
  });
  return (
    <FormDialog
      title={t('counts.postTitle')}
      form={{ ...form, problems: form.problems.slice(0, NAMED_PROBLEMS) }}
      confirm={t('counts.confirmPost')}
      onClose={onClose}
    >
      <Text variant="bodyLarge">{t('counts.postHelp', { count: count.differences })}</Text>
      {count.again > 0 && <Banner tone="amber" text={t('counts.againHelp', { lines: count.again })} />}
      <ClockWarning />
      <TextField label={t('counts.note')} {...form.field('note')} />
    </FormDialog>
  );
}
