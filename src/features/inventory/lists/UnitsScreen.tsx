import { useState, type ReactElement } from 'react';

import { addUnit, deleteUnit, listUnitUse, updateUnit, type StoredUnit } from '@/data/units';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/FieldNote';
import { FormDialog } from '@/ui/FormDialog';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/states';
import { TextField } from '@/ui/TextField';
import { useForm } from '@/ui/useForm';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { EntryRow } from './EntryRow';
import { WholeOnlySwitch } from '../form/WholeOnlySwitch';

function UnitDialog({ unit, onClose }: { unit?: StoredUnit; onClose(): void }): ReactElement {
  const store = useStore();
  const form = useForm({
    initialValues: { code: unit?.code ?? '', wholeOnly: unit?.wholeOnly ?? false },
    submit: (values, token) =>
      unit
        ? store.write(updateUnit, { id: unit.id, ...values }, { token })
        : store.write(addUnit, values, { token }),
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
