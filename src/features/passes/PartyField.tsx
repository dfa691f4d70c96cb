import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { listParties } from '@/data/parties';
import type { Header } from '@/domain/document';
import type { DraftKind, Party } from '@/domain/draft';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip, ChipWrap } from '@/ui/Chips';
import { TextField } from '@/ui/TextField';
import type { Form } from '@/ui/useForm';

/** Few enough to be seen at once on a small phone, above the vehicle. Typing finds the rest. */
const SUGGESTIONS = 5;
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
      <ChipWrap>
        {parties.slice(0, SUGGESTIONS).map((party) => {
          const { partyName, partyCompany } = party;
          const name = inOneLine(partyName, partyCompany);
          const namesake = parties.some((other) => other !== party && other.partyName === partyName);
          return (
            <Chip
              key={name}
              label={shortened(namesake ? name : partyName)}
              accessibilityLabel={t(`passes.${kind}.suggestion`, { party: name })}
              selected={partyName === form.values.partyName && partyCompany === form.values.partyCompany}
              onPress={() => choose(party)}
            />
          );
        })}
      </ChipWrap>
    </View>
  );
}
