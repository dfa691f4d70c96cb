import { useState, type ReactElement } from 'react';

import { useShareAsPicture } from '@/common/printing/useShareAsPicture';
import { useShareAsText } from '@/common/printing/useShareAsText';
import type { RecordHead } from '@/data/records/records';
import { outstandingOnPass } from '@/data/records/returns';
import { KINDS } from '@/domain/records/kinds';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { useToday } from '@/ui/hooks/useToday';
import type { MenuChoice } from '@/ui/overlays/ActionMenu';

import { DateDialog } from './corrections/DateDialog';
import { DueDateDialog } from './corrections/DueDateDialog';
import { ReissueDialog } from './corrections/ReissueDialog';
import { undoAction, UndoDialog } from './corrections/UndoDialog';

const DIALOGS = { undo: UndoDialog, reissue: ReissueDialog, due: DueDateDialog, date: DateDialog };

export interface RecordAction extends MenuChoice {
  /** The others are also buttons under the record. */
  menuOnly?: boolean;
}

interface RecordActions {
  choices: RecordAction[];
  dialog: ReactElement | null;
}

/** What can be done with a record besides printing it, and the dialog of the correction that was chosen. */
export function useRecordActions(head: RecordHead | null | undefined): RecordActions {
  const navigation = useAppNavigation();
  const today = useToday();
  const shareAsText = useShareAsText();
  const picture = useShareAsPicture(head?.id ?? 0);
  const [asking, setAsking] = useState<keyof typeof DIALOGS | null>(null);
  const returnable = typeof head?.dueOn === 'string';
  const out = useRead(outstandingOnPass, head?.id ?? 0, { enabled: returnable }).data;
  if (!head) return { choices: [], dialog: null };

  const { id, kind, status } = head;
  const { numbered, opensGate, moves, movable, undo } = KINDS[kind];
  const stands = status === 'issued';
  const open = returnable && Boolean(out?.length);
  const choices = [
    numbered && {
      label: t('printing.shareText'),
      icon: 'message-text-outline',
      menuOnly: true,
      onPress: () => shareAsText(id),
    },
    numbered && {
      label: t('printing.sharePicture'),
      icon: 'image-outline',
      menuOnly: true,
      onPress: picture.share,
    },
    opensGate && {
      label: t('history.repeat'),
      icon: 'repeat',
      onPress: () => navigation.push('NewPass', { repeatOf: id }),
    },
    stands &&
      moves?.type === 'inward' && {
        label: t('history.labels'),
        icon: 'barcode',
        onPress: () => navigation.push('Labels', { recordId: id }),
      },
    open && {
      label: t('returns.changeDue'),
      icon: 'calendar-clock',
      menuOnly: true,
      onPress: () => setAsking('due'),
    },
    movable && {
      label: t('history.redate.action'),
      icon: 'calendar-edit',
      menuOnly: head.day <= today,
      onPress: () => setAsking('date'),
    },
    // A reissue copies only what is still out, which on a closed pass is nothing.
    stands &&
      opensGate &&
      (open || !returnable) && {
        label: t('history.cancel.reissue'),
        icon: 'file-replace-outline',
        onPress: () => setAsking('reissue'),
      },
    stands && undo !== null && { label: undoAction(kind), icon: undo, onPress: () => setAsking('undo') },
  ].filter((choice) => choice !== false);

  const Asking = asking && DIALOGS[asking];
  const dialog = (
    <>
      {Asking && <Asking head={head} onClose={() => setAsking(null)} />}
      {picture.easel}
    </>
  );
  return { choices, dialog };
}
