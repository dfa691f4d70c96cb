import { screen, waitFor } from '@testing-library/react-native';

import { listDrafts, saveDraft } from '@/data/records/drafts';
import { newToken, type Books } from '@/data/books/books';
import type { DraftContent } from '@/domain/records/draft';

import { openDeviceBooks, press, type, wipeDevice } from '../support/app';
import { must, passValues, setUpBusiness, type Amounts } from '../support/books';
import { scanInto } from '../support/keys';

const PATIENCE = { timeout: 15_000 };

export const eventually = (check: () => unknown) => waitFor(check, PATIENCE);
export const field = (label: string) => screen.findByLabelText(label, {}, PATIENCE);

export async function freshBooks(now?: () => number) {
  await wipeDevice();
  const books = await openDeviceBooks(now);
  await setUpBusiness(books);
  return books;
}

export async function seedDraft(
  books: Books,
  amounts: Amounts,
  partyName: string,
  more: Partial<DraftContent> = {},
) {
  const { header, lines } = passValues(amounts, { partyName });
  const draft = {
    token: newToken(),
    kind: 'pass' as const,
    content: { header, lines: [...lines], atItems: true, ...more },
  };
  must(await books.write(saveDraft, draft));
  return draft;
}

export const draftsIn = async (books: Books) => (await books.read(listDrafts)).map((draft) => draft.content);

export async function resume(partyName: string) {
  await press(/^Drafts/);
  await press(new RegExp(`^${partyName}`));
}

export async function startPass() {
  await press('New gate pass');
  await type('Receiver name', 'North depot');
  await press('By hand');
  await press('Next');
}

export async function addLine(item: string, quantity: string) {
  await press(new RegExp(`^Add ${item},`));
  await type(`Quantity of ${item}`, quantity);
}

export async function scan(code: string) {
  await scanInto(await field('Search or scan items'), code);
}
