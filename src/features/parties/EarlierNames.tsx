import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { separateParty } from '@/data/parties/party-edits';
import { otherNamesOf, type SavedParty } from '@/data/parties/party-names';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { Muted } from '@/ui/text';

const separating = ({ name, company }: SavedParty): string =>
  t('parties.separate.named', { name: inOneLine(name, company) });

/** The names that count under a party, each of which can be made a party again. */
export function EarlierNames({ partyId }: { partyId: number }): ReactElement | null {
  const books = useBooks();
  const { data: names = [] } = useRead(otherNamesOf, partyId);
  const [asked, setAsked] = useState<SavedParty>();
  const separate = useAction((id: number) => books.write(separateParty, id));
  const close = (): void => setAsked(undefined);
  if (names.length === 0) return null;
  return (
    <View>
      <Muted variant="bodySmall">{t('parties.otherNames')}</Muted>
      {names.map((earlier) => (
        <View key={earlier.id} style={styles.row}>
          <Text variant="bodyLarge" style={styles.name}>
            {inOneLine(earlier.name, earlier.company)}
          </Text>
          <Button
            kind="text"
            label={t('parties.separate.confirm')}
            accessibilityLabel={separating(earlier)}
            onPress={() => setAsked(earlier)}
          />
        </View>
      ))}
      {asked && (
        <ConfirmDialog
          title={separating(asked)}
          body={t('parties.separate.body')}
          confirm={t('parties.separate.confirm')}
          busy={separate.busy}
          onConfirm={() => void separate.run(asked.id).then(close)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
