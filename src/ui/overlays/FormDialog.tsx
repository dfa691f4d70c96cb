import type { ReactElement, ReactNode } from 'react';

import { Dialog } from './Dialog';
import { Button } from '../controls/Button';
import type { Form } from '../hooks/useForm';
import { Problems } from '../layout/Banner';

interface Props {
  title: string;
  form: Pick<Form<object>, 'dirty' | 'isSubmitting' | 'problems' | 'submit'>;
  /** The label of the button that submits. */
  confirm: string;
  danger?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({ title, form, confirm, danger, onClose, children }: Props): ReactElement {
  const kind = danger ? 'danger' : 'main';
  return (
    <Dialog
      title={title}
      onClose={onClose}
      sticky={form.dirty}
      actions={<Button grow kind={kind} label={confirm} busy={form.isSubmitting} onPress={form.submit} />}
    >
      {children}
      <Problems problems={form.problems} />
    </Dialog>
  );
}
