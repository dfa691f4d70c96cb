import { getPrintContext } from '@/common/printing/stored-context';
import type { Db } from '@/data/books/books';
import { getBusiness } from '@/data/settings/business';
import { getPrintChoices } from '@/data/settings/print-choices';
import { refuse, type Result } from '@/domain/problem';
import type { Printout } from '@/printouts/layout/printout';
import { testPage } from '@/printouts/records/test-page';

export async function readTestPage(db: Db, now: number): Promise<Result<Printout>> {
  const letterhead = await getBusiness(db);
  if (!letterhead) return refuse({ code: 'noBusiness' });
  const { paper } = await getPrintChoices(db);
  return testPage(letterhead, paper, now, await getPrintContext(db));
}
