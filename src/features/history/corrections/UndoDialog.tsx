import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { LeftWarning } from '@/common/gate/GateEntries';
import { ClockWarning } from '@/common/records/ClockWarning';
import type { RecordHead } from '@/data/records/records';
import { KINDS } from '@/domain/records/kinds';
import { recordName } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { useToday } from '@/ui/hooks/useToday';
import { Problems } from '@/ui/layout/Banner';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { useNotify } from '@/ui/overlays/Notices';
import type { CorrectionProps } from './correction';
import { countedItems } from '@/common/records/counted-words';
import { Question } from '@/common/records/Question';
import { previewUndo, undoRecord } from '@/data/records/undo';
import type { RecordKind } from '@/domain/records/kinds';

/** The kinds whose undoing has words of its own. Any other simply has its change to stock reversed. */
const OWN_WORDS = {
  pass: { action: 'history.cancel.pass', help: 'history.cancel.passHelp' },
  inward: { action: 'history.cancel.inward', help: 'history.cancel.inwardHelp' },
  return: { action: 'history.undo.action', help: 'history.undo.returnHelp' },
  writeOff: { action: 'history.undo.action', help: 'history.undo.writeOffHelp' },
  transfer: { action: 'history.undo.action', help: 'history.undo.transferHelp' },
  import: { action: 'history.undo.action', help: 'history.undo.importHelp' },
} as const;
const USUAL_WORDS = { action: 'history.undo.action', help: 'history.undo.help' } as const;
type Words = (typeof OWN_WORDS)[keyof typeof OWN_WORDS] | typeof USUAL_WORDS;

function wordsFor(kind: RecordKind): Words {
  return (OWN_WORDS as Partial<Record<RecordKind, Words>>)[kind] ?? USUAL_WORDS;
}

export function undoAction(kind: RecordKind): string {
  return t(wordsFor(kind).action);
}

function undoHelp({ kind, dueNow }: RecordHead): string {
  return t(dueNow === null ? wordsFor(kind).help : 'history.cancel.returnableHelp');
}

/** Cancel, or Undo. Where the shelf has been counted since, it asks whether goods move now. */
export function UndoDialog({ head, onClose }: CorrectionProps): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const { id, kind } = head;
  const verb = KINDS[kind].undo ?? 'undo';
  const number = recordName(head);
  const form = useForm({
    initialValues: { reason: '', goodsMove: null as boolean | null },
    submit: ({ reason, goodsMove }, token) =>
      books.write(undoRecord, { id, reason, goodsMove: goodsMove ?? undefined }, { token }),
    onDone: () => {
      notify(t(`history.${verb}.done`, { number }));
      onClose();
    },
  });
  const preview = useRead(previewUndo, { id, today: useToday() }, { enabled: !form.saved }).data;
  const counted = preview?.ok ? preview.value.countedSince : [];
  const [firstCount] = counted;
  const goodsLeft = form.problems.some(({ code }) => code === 'overStock');
  return (
    <FormDialog
      danger
      title={t(`history.${verb}.title`, { number })}
      form={form}
      confirm={undoAction(kind)}
      onClose={onClose}
    >
      <LeftWarning record={head} />
      {firstCount ? (
        <Question
          text={t('history.undo.goodsMove', { items: countedItems(counted), day: firstCount.day })}
          yes={{ title: t('history.undo.move'), detail: t('history.undo.moveHelp') }}
          no={{ title: t('history.undo.stay'), detail: t('history.undo.stayHelp') }}
          answer={form.values.goodsMove ?? undefined}
          error={form.errorOf('goodsMove')}
          onAnswer={(goodsMove) => form.set({ goodsMove })}
        />
      ) : (
        <Text variant="bodyLarge">{goodsLeft ? t(`history.${verb}.goodsLeft`) : undoHelp(head)}</Text>
      )}
      <ClockWarning />
      {/* The keyboard would cover the question, so the field waits to learn whether there is one. */}
      {preview && (
        <TextField label={t('common.reason')} required autoFocus={!firstCount} {...form.field('reason')} />
      )}
      {preview?.ok === false && form.problems.length === 0 && <Problems problems={preview.problems} />}
    </FormDialog>
  );
}
