import type { Db } from '@/data/books/books';
import { backgroundSubject, getBackground } from '@/data/printing/background';
import { getNumberedRecord } from '@/data/records/records';
import { getSignatures } from '@/data/records/signatures';
import { getPrintChoices } from '@/data/settings/print-choices';
import { refuse, type Result } from '@/domain/problem';
import type { Printout } from '@/printouts/layout/printout';
import { recordPages, type RecordOptions } from '@/printouts/records/record-pages';
import { recordText } from '@/printouts/records/record-text';

import { getPrintContext } from './stored-context';

/** The record as it stands now. Paper and copies are the remembered ones unless they are given. */
export async function readRecordPages(
  db: Db,
  wanted: { id: number } & Partial<Pick<RecordOptions, 'paper' | 'copies'>>,
): Promise<Result<Printout>> {
  const record = await getNumberedRecord(db, wanted.id);
  if (!record) return refuse({ code: 'recordMissing' });
  const remembered = await getPrintChoices(db);
  const { paper = remembered.paper, copies = remembered.copies } = wanted;
  return recordPages(
    record,
    {
      paper,
      copies,
      signatures: await getSignatures(db, record.id),
      background: await getBackground(db, backgroundSubject(record)),
    },
    await getPrintContext(db),
  );
}

export async function readRecordText(db: Db, id: number): Promise<Result<string>> {
  const record = await getNumberedRecord(db, id);
  if (!record) return refuse({ code: 'recordMissing' });
  return recordText(record, await getBackground(db, backgroundSubject(record)), await getPrintContext(db));
}
