import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { setPartyHidden } from '@/data/parties/party-edits';
import type { SavedParty } from '@/data/parties/party-names';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { useAction } from '@/ui/hooks/useAction';
import { Banner } from '@/ui/layout/Banner';
import { ActionMenu, type MenuChoice } from '@/ui/overlays/ActionMenu';
import { Facts, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { EarlierNames } from './EarlierNames';
import { PartyDialog } from './PartyDialog';

/** Who a party is, with the actions that change that. */
export function PartyDetails({ party }: { party: SavedParty }): ReactElement {
  const { id, name, company, phone, address, taxId } = party;
  const books = useBooks();
  const navigation = useAppNavigation();
  const [editing, setEditing] = useState(false);
  const setHidden = useAction((hidden: boolean) => books.write(setPartyHidden, { id, hidden }));
  const merge: MenuChoice = {
    icon: 'call-merge',
    label: t('parties.merge.title'),
    detail: t('parties.merge.help'),
    onPress: () => navigation.push('MergeParty', { id }),
  };
  const hide: MenuChoice = {
    icon: 'eye-off-outline',
    label: t('parties.hide'),
    detail: t('parties.hideHelp'),
    onPress: () => void setHidden.run(true),
  };
  return (
    <View style={styles.details}>
      <View style={styles.head}>
        <View style={styles.name}>
          <Text variant="titleLarge" role="heading" selectable>
            {isolated(name)}
          </Text>
          {company !== '' && <Muted selectable>{isolated(company)}</Muted>}
        </View>
        <IconButton icon="pencil-outline" label={t('parties.edit')} onPress={() => setEditing(true)} />
        <ActionMenu label={t('parties.options', { name })} choices={party.hidden ? [merge] : [merge, hide]} />
      </View>
      {party.hidden && (
        <Banner icon="eye-off-outline" text={t('parties.isHidden')}>
          <Button kind="text" label={t('parties.unhide')} onPress={() => void setHidden.run(false)} />
        </Banner>
      )}
      {phone + taxId + address !== '' && (
        <Facts
          facts={[
            [t('passes.header.phone'), phone],
            [t('parties.taxId'), taxId],
            [t('parties.address'), address],
          ]}
        />
      )}
      <EarlierNames partyId={id} />
      {editing && <PartyDialog party={party} onClose={() => setEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
  name: { flex: 1 },
});
