import { useState, type ReactElement } from 'react';

import { addParty, updateParty } from '@/data/parties/party-edits';
import { findParty, type SavedParty } from '@/data/parties/party-names';
import { EMPTY_PARTY } from '@/domain/parties/party';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { Muted } from '@/ui/text';

import { MergeDialog } from './MergeDialog';

interface Props {
  /** Without one, it adds a party. */
  party?: SavedParty;
  onAdded?(id: number): void;
  onClose(): void;
}

export function PartyDialog({ party, onAdded, onClose }: Props): ReactElement {
  const books = useBooks();
  const [merging, setMerging] = useState(false);
  const { name, company, phone, address, taxId } = party ?? EMPTY_PARTY;
  const form = useForm({
    initialValues: { name, company, phone, address, taxId },
    submit: (values, token) =>
      party
        ? books.write(updateParty, { id: party.id, values }, { token })
        : books.write(addParty, values, { token }),
    onDone: (id) => {
      onClose();
      onAdded?.(id);
    },
  });
  // Correcting a misspelt name usually gives one that the list has already.
  const same = useRead(findParty, { name: form.values.name, company: form.values.company }).data;
  const canMerge = party && same && same.id !== party.id && form.errorOf('name') !== undefined;

  return (
    <FormDialog
      title={t(party ? 'parties.edit' : 'parties.add')}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <TextField
        required
        autoFocus={!party}
        label={t('parties.name')}
        hint={t('parties.nameHint')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      {canMerge && (
        <Button
          kind="tonal"
          icon="call-merge"
          label={t('parties.merge.confirm')}
          onPress={() => setMerging(true)}
        />
      )}
      <TextField label={t('passes.header.company')} autoCapitalize="words" {...form.field('company')} />
      <TextField label={t('passes.header.phone')} inputMode="tel" {...form.field('phone')} />
      <TextField label={t('parties.taxId')} autoCapitalize="characters" {...form.field('taxId')} />
      <TextField label={t('parties.address')} multiline {...form.field('address')} />
      {party && <Muted>{t('parties.editHelp')}</Muted>}
      {canMerge && merging && (
        <MergeDialog going={party} staying={same} onMerged={onClose} onClose={() => setMerging(false)} />
      )}
    </FormDialog>
  );
}
