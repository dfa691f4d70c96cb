import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { listParties } from '@/data/parties/parties';
import type { DraftKind, Party } from '@/domain/records/draft';
import type { HeaderValues } from './header-values';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { useRail } from '@/ui/layout/breakpoints';
import { space } from '@/ui/theme';

import { PartyChoice } from './PartyChoice';

/** On a phone, more would push the vehicle, which is required, out of sight. Typing finds the rest. */
const SHOWN = { phone: 4, tablet: 6 };

interface Props {
  kind: DraftKind;
  form: Form<HeaderValues>;
  field: ReturnType<Form<HeaderValues>['field']>;
}

/** The name, over the recent receivers or suppliers that it could be. One tap fills in their last trip. */
export function PartyField({ kind, form, field }: Props): ReactElement {
  // Only typing narrows the suggestions, so the right one is still there after a tap on the wrong one.
  const [search, setSearch] = useState('');
  const parties = useRead(listParties, { kind, search }).data ?? [];
  const shown = useRail() ? SHOWN.tablet : SHOWN.phone;
  const isChosen = ({ partyName, partyCompany }: Party): boolean =>
    partyName === form.values.partyName && partyCompany === form.values.partyCompany;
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
        <View style={styles.choices}>
          {parties.slice(0, shown).map((party, index) => (
            <PartyChoice
              key={index}
              kind={kind}
              party={party}
              selected={isChosen(party)}
              onPress={() => choose(party)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});
