import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import type { CountProgress } from '@/data/count-lines';
import { postCount } from '@/data/counts';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { ClockWarning } from '@/ui/ClockWarning';
import { FormDialog } from '@/ui/FormDialog';
import { TextField } from '@/ui/TextField';
import { useForm } from '@/ui/useForm';

/** The review marks every item to count again, so the dialog need only name the first few. */
const NAMED_PROBLEMS = 5;

export function PostCountDialog({ count, onClose }: { count: CountProgress; onClose(): void }): ReactElement {
  const store = useStore();
  const navigation = useAppNavigation();
  const form = useForm({
    initialValues: { note: '' },
    submit: ({ note }, token) => store.write(postCount, { countId: count.id, note }, { token }),
    onDone: ({ id }) => {
      onClose();
      navigation.popTo('Counts');
      navigation.navigate('Document', { id });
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
      <ClockWarning />
      <TextField label={t('counts.note')} {...form.field('note')} />
    </FormDialog>
  );
}
