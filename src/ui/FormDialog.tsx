import type { ReactElement, ReactNode } from 'react';

import { Problems } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Form } from './useForm';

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
