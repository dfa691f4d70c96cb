import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBroughtDetails } from '@/common/parties/useBroughtDetails';
import { listParties, partyKey } from '@/data/parties/parties';
import { findParty } from '@/data/parties/party-names';
import { nameOn } from '@/domain/parties/party';
import type { Suggestion } from '@/domain/parties/suggestion';
import type { DraftKind } from '@/domain/records/draft';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { useRail } from '@/ui/layout/breakpoints';
import { space } from '@/ui/theme';

import type { HeaderValues } from './header-values';
import { PartyChoice } from './PartyChoice';

/** On a phone, more would push the vehicle, which is required, out of sight. Typing finds the rest. */
const SHOWN = { phone: 4, tablet: 6 };

interface Props {
  kind: DraftKind;
  form: Form<HeaderValues>;
  field: ReturnType<Form<HeaderValues>['field']>;
}

/** The name, over the recent receivers or suppliers that it could be. One tap fills in their details. */
export function PartyField({ kind, form, field }: Props): ReactElement {
  // Only typing narrows the suggestions, so the right one is still there after a tap on the wrong one.
  const [search, setSearch] = useState('');
  const parties = useRead(listParties, { kind, search }).data ?? [];
  const shown = useRail() ? SHOWN.tablet : SHOWN.phone;
  const isChosen = ({ partyName, partyCompany }: Suggestion): boolean =>
    partyName === form.values.partyName && partyCompany === form.values.partyCompany;
  const details = useBroughtDetails(kind, form);
  const { data: saved, stale } = useRead(findParty, nameOn(form.values));
  const renamed = saved && !stale && saved.key !== partyKey(form.values);
  const choose = (party: Suggestion): void => {
    details.choose(party);
    Keyboard.dismiss();
  };
  return (
    <View>
      <TextField
        required
        label={t(`passes.${kind}.partyName`)}
        autoCapitalize="words"
        hint={renamed ? t('parties.nowCalled', { name: inOneLine(saved.name, saved.company) }) : undefined}
        {...field}
        onChangeText={(partyName) => {
          details.type(partyName);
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
      {details.takenFrom !== null && (
        <ChipWrap>
          <Chip
            icon="undo"
            label={t('parties.keepDetails', { name: details.takenFrom })}
            onPress={details.keep}
          />
        </ChipWrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});
