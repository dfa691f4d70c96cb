import type { ReactElement } from 'react';

import { findSameDocument } from '@/data/parties/party-headers';
import type { Header } from '@/domain/records/record';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/layout/Banner';

/** For an inward note. It only warns, since one invoice may come on several trucks. */
export function SameDocumentWarning({ header }: { header: Header }): ReactElement | null {
  const navigation = useAppNavigation();
  const { partyName, partyCompany, reference } = header;
  const note = useRead(findSameDocument, { partyName, partyCompany, reference }).data;
  if (!note) return null;
  return (
    <Banner tone="amber" text={t('parties.sameDocument', note)}>
      <IconButton
        icon="file-link-outline"
        label={t('parties.open', { name: note.number })}
        onPress={() => navigation.push('Record', { id: note.id })}
      />
    </Banner>
  );
}
