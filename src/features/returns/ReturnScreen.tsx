import { useState, type ReactElement } from 'react';

import { findOpenPass, type OpenPass } from '@/data/records/returns';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';

import { ReturnForm } from './ReturnForm';

/** Record return, or Write off: part or all of what is out on a pass. */
export function ReturnScreen({ route }: ScreenProps<'RecordReturn'>): ReactElement {
  const { passId, writeOff: lost = false } = route.params;
  const read = useRead(findOpenPass, passId);
  // The form keeps the lines it opened with, since saving it changes them before it has left the screen.
  const [open, setOpen] = useState<OpenPass>();
  if (!open && read.data?.ok) setOpen(read.data.value);

  const title = t(lost ? 'returns.writeOff' : 'returns.record');
  if (open) return <ReturnForm title={title} lost={lost} {...open} />;
  return (
    <Screen title={title}>
      <Loaded read={read}>{(found) => !found.ok && <Problems problems={found.problems} />}</Loaded>
    </Screen>
  );
}
