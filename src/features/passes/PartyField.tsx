import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { listParties } from '@/data/parties';
import type { Header } from '@/domain/document';
import type { DraftKind, Party } from '@/domain/draft';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipBar } from '@/ui/Chips';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import type { Form } from '@/ui/useForm';

const LONGEST_CHIP = 32;

function shortened(text: string): string {
  const letters = [...text];
  return letters.length > LONGEST_CHIP ? `${letters.slice(0, LONGEST_CHIP - 1).join('')}…` : text;
}

interface Props {
  kind: DraftKind;
  form: Form<Header>;
  field: ReturnType<Form<Header>['field']>;
}

/** The name, over the recent receivers or suppliers that it could be. One tap fills in their last trip. */
export function PartyField({ kind, form, field }: Props): ReactElement {
  // Only typing narrows the suggestions, so the right one is still there after a tap on the wrong one.
  const [search, setSearch] = useState('');
  const parties = useRead(listParties, { kind, search }).data ?? [];
  const choose = (party: Party): void => {
    form.set(party);
    Keyboard.dismiss();
  };
  return (
    <View>
      <TextField
        required
        label={t(`passes.${kind}.partyName`)}
        autoCapitalize="words"
        {...field}
        onChangeText={(partyName) => {
          form.set({ partyName });
          setSearch(partyName);
        }}
      />
      {parties.length > 0 && (
        <View style={styles.suggestions}>
          <ChipBar>
            {parties.map((party) => {
              const { partyName, partyCompany } = party;
              const name = partyCompany ? `${partyName} · ${partyCompany}` : partyName;
              return (
                <Chip
                  key={name}
                  icon="history"
                  label={shortened(name)}
                  accessibilityLabel={t(`passes.${kind}.suggestion`, { party: name })}
                  selected={partyName === form.values.partyName && partyCompany === form.values.partyCompany}
                  onPress={() => choose(party)}
                />
              );
            })}
          </ChipBar>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { marginHorizontal: -space.lg, marginTop: space.xs } });
