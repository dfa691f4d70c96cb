import { COPY_HOLDERS, PAPERS, type Copies, type Paper } from '@/domain/printing/paper';

import { getPreferences, type Preference } from './preferences';
import type { Db } from '../books/books';

export const PAPER: Preference<Paper> = { key: 'paper', fallback: 'A4' };
export const COPIES: Preference<Copies> = { key: 'copies', fallback: 1 };

export interface PrintChoices {
  paper: Paper;
  copies: Copies;
}

/** A choice that this version does not offer, from a restored file, must not stop the printing. */
export async function getPrintChoices(db: Db): Promise<PrintChoices> {
  const [paper, copies] = await getPreferences(db, PAPER, COPIES);
  return {
    paper: PAPERS.includes(paper) ? paper : PAPER.fallback,
    copies: copies in COPY_HOLDERS ? copies : COPIES.fallback,
  };
}
