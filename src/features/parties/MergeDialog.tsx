import type { ReactElement } from 'react';

import { mergeParties } from '@/data/parties/party-edits';
import type { SavedParty } from '@/data/parties/party-names';
import { withoutSeparators } from '@/domain/records/search-key';
import { searchKey } from '@/domain/text';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useNotify } from '@/ui/overlays/Notices';

interface Props {
  going: SavedParty;
  staying: SavedParty;
  onMerged(): void;
  onClose(): void;
}

const nameOf = ({ name, company }: SavedParty): string => inOneLine(name, company);

export function MergeDialog({ going, staying, onMerged, onClose }: Props): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const merge = useAction(async () => {
    const merged = await books.write(mergeParties, { id: going.id, intoId: staying.id });
    if (merged.ok) {
      notify(t('parties.merge.done', { name: staying.name }));
      onMerged();
    }
    return merged;
  });
  const taxIds = new Set(
    [going, staying].map(({ taxId }) => withoutSeparators(searchKey(taxId))).filter(Boolean),
  );
  const paragraphs = [
    t('parties.merge.body', { going: nameOf(going), staying: nameOf(staying) }),
    taxIds.size > 1 &&
      t('parties.merge.taxIdsDiffer', { going: isolated(going.taxId), staying: isolated(staying.taxId) }),
  ];
  return (
    <ConfirmDialog
      title={t('parties.merge.question')}
      body={paragraphs.filter(Boolean).join('\n\n')}
      confirm={t('parties.merge.confirm')}
      busy={merge.busy}
      onConfirm={() => void merge.run()}
      onClose={onClose}
    />
  );
}
