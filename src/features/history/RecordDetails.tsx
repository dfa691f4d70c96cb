import type { ReactElement } from 'react';
import type { RecordHead } from '@/data/records/records';
import { KINDS } from '@/domain/records/kinds';
import { isolated } from '@/i18n/bidi';
import { recordName } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { Facts } from '@/ui/text';
import { recordFacts } from '@/common/records/record-facts';

/** The rest of a record's header, and the records and the party that it names. */
export function RecordDetails({ head }: { head: RecordHead }): ReactElement {
  const navigation = useAppNavigation();
  const { parent, replaces, replacedBy, partyId } = head;
  const links = [
    parent && {
      id: parent.id,
      label: KINDS[head.kind].settles ? t('history.parent', { number: parent.number }) : recordName(parent),
    },
    replaces && { id: replaces.id, label: t('history.replaces', { number: replaces.number }) },
    replacedBy && { id: replacedBy.id, label: t('history.replacedBy', { number: replacedBy.number }) },
  ].filter((link) => link !== null);
  return (
    <>
      <Facts facts={recordFacts(head)} />
      {links.map(({ id, label }) => (
        <Button
          key={id}
          icon="file-link-outline"
          label={label}
          onPress={() => navigation.push('Record', { id })}
        />
      ))}
      {partyId !== null && (
        <Button
          kind="text"
          icon="account-outline"
          label={t('parties.open', { name: isolated(head.partyName) })}
          onPress={() => navigation.push('Party', { id: partyId })}
        />
      )}
    </>
  );
}
