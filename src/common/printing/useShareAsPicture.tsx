import { useState, type ReactElement } from 'react';

import { refuse, type Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { logError } from '@/platform/errors/log';
import type { Handover } from '@/platform/exchange/handover';
import { shareFile } from '@/platform/exchange/share';
import { Easel } from '@/platform/picture/Easel';
import type { Drawn, EaselProps } from '@/platform/picture/job';
import { pictureOf } from '@/printouts/layout/picture';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

import { readRecordPages } from './stored-record';
import { usePaper } from './usePaper';

/** The record's slip as a PNG, for 80 mm unless its paper is 58 mm. The screen must render `easel`, which shows nothing. */
export function useShareAsPicture(id: number): { share(): void; easel: ReactElement | null } {
  const books = useBooks();
  const notify = useNotify();
  const paper = usePaper(id).paper === '58mm' ? '58mm' : '80mm';
  const [drawing, setDrawing] = useState<EaselProps | null>(null);
  const { run } = useAction(async (): Promise<Result<Handover>> => {
    const slip = await books.read(readRecordPages, { id, paper, copies: 'first' });
    if (!slip.ok) return slip;
    const job = pictureOf(slip.value, paper);
    if (!job.ok) return job;
    const drawn = await new Promise<Drawn>((onDone) => setDrawing({ job: job.value, onDone }));
    setDrawing(null);
    if ('reason' in drawn) {
      logError(new Error(drawn.reason));
      return refuse({ code: 'pictureFailed' });
    }
    const bytes = Uint8Array.from(atob(drawn.png), (byte) => byte.charCodeAt(0));
    const sent = await shareFile({ name: `${slip.value.name}.png`, mimeType: 'image/png', bytes });
    if (sent.ok && sent.value === 'downloaded') notify(t('printing.pictureSaved'));
    return sent;
  });
  return { share: () => void run(), easel: drawing && <Easel {...drawing} /> };
}
