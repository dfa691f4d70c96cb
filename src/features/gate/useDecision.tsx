import { useState, type ReactElement } from 'react';

import { NoScans } from '@/common/scanning/NoScans';
import type { GateAction } from '@/domain/gate/gate-entry';
import type { Result } from '@/domain/problem';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { TextField } from '@/ui/controls/TextField';
import { useAction } from '@/ui/hooks/useAction';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { useNotify } from '@/ui/overlays/Notices';

/** The pass that is before the gate, and how to record what becomes of it. */
export interface Waiting {
  number: string;
  record(action: GateAction, note: string): Promise<Result<void>>;
}

interface Question {
  action: GateAction;
  needsReason: boolean;
  suggested?: string;
}

function NoteDialog({
  number,
  record,
  action,
  needsReason,
  suggested = '',
  onClose,
}: Waiting & Question & { onClose(): void }): ReactElement {
  const form = useForm({
    initialValues: { note: suggested },
    submit: ({ note }) => record(action, note),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={inOneLine(t(`gate.${action}`), number)}
      form={form}
      confirm={t(`gate.mark.${action}`)}
      onClose={onClose}
    >
      <NoScans>
        <TextField
          label={t(needsReason ? 'common.reason' : 'returns.note')}
          required={needsReason}
          autoFocus={!suggested}
          {...form.field('note')}
        />
      </NoScans>
    </FormDialog>
  );
}

interface Decision {
  markAsLeft(waiting: Waiting): void;
  ask(waiting: Waiting, question: Question): void;
  /** Null unless a note is being asked for. */
  dialog: ReactElement | null;
}

/** Mark as left and Stopped, for Verify and for a guard's phone. */
export function useDecision(onDecided: () => void): Decision {
  const notify = useNotify();
  const [asked, setAsked] = useState<(Waiting & Question) | null>(null);
  async function decide(
    { number, record }: Waiting,
    action: GateAction,
    note: string,
  ): Promise<Result<void>> {
    const recorded = await record(action, note);
    if (recorded.ok) {
      notify(t(`gate.marked.${action}`, { number }));
      onDecided();
    }
    return recorded;
  }
  const leave = useAction((waiting: Waiting) => decide(waiting, 'left', ''));
  return {
    markAsLeft: (waiting) => void leave.run(waiting),
    ask: (waiting, question) => setAsked({ ...waiting, ...question }),
    dialog: asked && (
      <NoteDialog
        {...asked}
        record={(action, note) => decide(asked, action, note)}
        onClose={() => setAsked(null)}
      />
    ),
  };
}
