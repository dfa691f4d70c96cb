import type { Books } from '@/data/books/books';
import { listSavedParties } from '@/data/parties/party-list';
import type { PartyValues } from '@/domain/parties/party';
import { t } from '@/i18n/t';
import type { Table } from '@/spreadsheets/table';

import { queryPages } from './query-pages';

// Import must know these headings in every language: see domain/import/parties/party-columns.ts.
const HEADINGS = {
  name: 'parties.name',
  company: 'passes.header.company',
  phone: 'passes.header.phone',
  address: 'parties.address',
  taxId: 'parties.taxId',
} as const;

export const partyHeading = (field: keyof PartyValues): string => t(HEADINGS[field]);

export function partiesTable(books: Books): Table {
  const fields = Object.keys(HEADINGS) as (keyof PartyValues)[];
  return {
    columns: fields.map((field) => ({ heading: partyHeading(field), type: 'text', width: 30 })),
    pages: () => queryPages(books, listSavedParties, {}, (party) => fields.map((field) => party[field])),
  };
}
