import { useState, type ReactElement } from 'react';

import { WholeOnlySwitch } from '@/common/items/WholeOnlySwitch';
import { addUnit, deleteUnit, listUnitUse, updateUnit, type StoredUnit } from '@/data/items/units';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { FieldNote } from '@/ui/controls/FieldNote';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { FormDialog } from '@/ui/overlays/FormDialog';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryRow } from './EntryRow';

function UnitDialog({ unit, onClose }: { unit?: StoredUnit; onClose(): void }): ReactElement {
  const books = useBooks();
  const form = useForm({
    initialValues: { code: unit?.code ?? '', wholeOnly: unit?.wholeOnly ?? false },
    submit: (values, token) =>
      unit
        ? books.write(updateUnit, { id: unit.id, ...values }, { token })
        : books.write(addUnit, values, { token }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t(unit ? 'inventory.units.edit' : 'inventory.units.add')}
      form={form}
      confirm={t('common.save')}
      onClose={onClose}
    >
      <TextField
        label={t('inventory.field.unitCode')}
        required
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        {...form.field('code')}
      />
      <WholeOnlySwitch form={form} />
      <FieldNote error={form.errorOf('wholeOnly')} />
    </FormDialog>
  );
}

export function UnitsScreen(): ReactElement {
  const [editing, setEditing] = useState<{ unit?: StoredUnit } | null>(null);
  const [deleting, setDeleting] = useState<StoredUnit | null>(null);
  return (
    <Screen
      title={t('inventory.units.title')}
      body="rows"
      footer={
        <Button
          grow
          kind="main"
          icon="plus"
          label={t('inventory.units.add')}
          onPress={() => setEditing({})}
        />
      }
    >
      <Loaded read={useRead(listUnitUse)}>
        {(units) =>
          units.map((unit) => (
            <EntryRow
              key={unit.id}
              name={unit.code}
              items={unit.items}
              detail={t(unit.wholeOnly ? 'inventory.field.wholeOnly' : 'inventory.units.decimals')}
              actions={
                unit.builtIn
                  ? undefined
                  : {
                      editLabel: t('inventory.units.editNamed', { name: unit.code }),
                      onEdit: () => setEditing({ unit }),
                      onDelete: () => setDeleting(unit),
                    }
              }
            />
          ))
        }
      </Loaded>
      {editing && <UnitDialog {...editing} onClose={() => setEditing(null)} />}
      {deleting && (
        <DeleteEntryDialog
          id={deleting.id}
          name={deleting.code}
          command={deleteUnit}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
