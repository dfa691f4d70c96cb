import type { ReactElement } from 'react';

import type { PartyRow } from '@/data/parties/party-list';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';
import { Row } from '@/ui/layout/Row';

interface Props {
  party: PartyRow;
  selected?: boolean;
  onPress(): void;
}

export function PartyListRow({ party, ...row }: Props): ReactElement {
  return (
    <Row
      title={party.name}
      detail={inOneLine(party.company, party.phone, party.taxId)}
      end={
        (party.holdsGoods || party.hidden) && (
          <>
            {party.holdsGoods && <Tag tone="info" label={t('parties.show.holding')} />}
            {party.hidden && <Tag icon="eye-off-outline" label={t('parties.show.hidden')} />}
          </>
        )
      }
      {...row}
    />
  );
}
