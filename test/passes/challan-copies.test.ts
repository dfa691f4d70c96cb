import { startDraft } from '@/data/records/drafts';
import { issuePass } from '@/data/records/passes';
import { getRecord } from '@/data/records/records';

import { openWorks } from '../printing/works';
import { must, passValues } from '../support/books';

describe.each(['reissued', 'repeated'])('a challan that is %s with a GSTIN from another state', (way) => {
  test.each([
    ['', 'betweenStates', 'Karnataka (29)'],
    ['Pune, Maharashtra', 'withinState', 'Pune, Maharashtra'],
  ])('after %j was typed as its place of supply, is taxed %s', async (typed, taxLayout, placeOfSupply) => {
    const { books, bolt } = await openWorks();
    const first = passValues([[bolt, 1]], { partyTaxId: '27BBBBB1111B1Z5', placeOfSupply: typed });
    const { id } = must(await books.write(issuePass, first));
    const source = way === 'reissued' ? { reissueOf: { id, reason: 'Wrong GSTIN' } } : { repeatOf: id };
    const { content } = await books.read(startDraft, { kind: 'pass', mark: '.', ...source });
    const header = { ...content.header, partyTaxId: '29BBBBB1111B1Z5' };
    const second = must(await books.write(issuePass, { ...content, header }));
    expect(await books.read(getRecord, second.id)).toMatchObject({ taxLayout, placeOfSupply });
  });
});
