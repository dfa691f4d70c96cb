import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fromForm, toForm, type ItemFormValues } from '@/common/items/item-form';
import { ItemFields } from '@/common/items/ItemFields';
import { useNewItemForm, type ItemStart } from '@/common/items/useNewItemForm';
import type { Db, Tx } from '@/data/books/books';
import { getItemExtras } from '@/data/items/item-extras';
import { archiveItem, getItem, updateItem, type Item } from '@/data/items/items';
import type { ItemValues } from '@/domain/items/item';
import type { ItemExtras } from '@/domain/items/item-extras';
import type { Result } from '@/domain/problem';
import { quantityInput } from '@/i18n/format';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { useAppNavigation, type ScreenProps } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useForm, type Form } from '@/ui/hooks/useForm';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { LeaveGuard } from '@/ui/overlays/LeaveGuard';
import { useNotify } from '@/ui/overlays/Notices';
import { space } from '@/ui/theme';

import { ItemRemoval } from './ItemRemoval';

interface PageProps {
  form: Form<ItemFormValues>;
  item?: Item;
  children?: ReactNode;
}

function FormPage({ form, item, children }: PageProps): ReactElement {
  return (
    <Screen
      title={t(item ? 'inventory.form.edit' : 'inventory.addItem')}
      footer={
        <View style={styles.foot}>
          <Problems problems={form.problems} />
          <Button kind="main" label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
        </View>
      }
    >
      <ItemFields form={form} item={item} />
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
}

function AddItem({ start, onDone }: { start: ItemStart; onDone(): void }): ReactElement {
  const notify = useNotify();
  const form = useNewItemForm(start, (_id, { name }) => {
    notify(t('inventory.form.added', { name }));
    onDone();
  });
  return <FormPage form={form} />;
}

function valuesOf({ name, sku, barcode, category, unit, threshold, notes }: Item): ItemValues {
  return {
    name,
    sku,
    barcode,
    category: category ?? '',
    unit: unit.code,
    wholeOnly: false,
    opening: '',
    threshold: threshold > 0 ? quantityInput(threshold) : '',
    notes,
  };
}

async function updateAndArchive(
  tx: Tx,
  change: { id: number; values: ItemValues & ItemExtras },
): Promise<Result<void>> {
  const updated = await updateItem(tx, change);
  return updated.ok ? archiveItem(tx, change.id) : updated;
}

interface Edited {
  item: Item;
  extras: ItemExtras;
}

async function readEdited(db: Db, id: number): Promise<Edited | null> {
  const item = await getItem(db, id);
  return item && { item, extras: await getItemExtras(db, { id, mark: locale().decimalMark }) };
}

function EditForm({ item, extras, onDone }: Edited & { onDone(): void }): ReactElement {
  const books = useBooks();
  const notify = useNotify();
  const archiveAsked = useRef(false);
  const form = useForm({
    initialValues: toForm({ ...valuesOf(item), ...extras }),
    submit: async (values, token) => {
      const archives = archiveAsked.current;
      archiveAsked.current = false;
      const saved = await books.write(
        archives ? updateAndArchive : updateItem,
        { id: item.id, values: fromForm(values) },
        { token },
      );
      if (saved.ok && archives) notify(t('inventory.form.archived', { name: values.name }));
      return saved;
    },
    onDone,
  });
  function saveAndArchive(): void {
    archiveAsked.current = true;
    form.submit();
  }
  return (
    <FormPage form={form} item={item}>
      <ItemRemoval item={item} changed={form.dirty} onArchive={saveAndArchive} onDeleted={onDone} />
    </FormPage>
  );
}

function EditItem({ id, onDone }: { id: number; onDone(): void }): ReactElement {
  const read = useRead(readEdited, id);
  if (read.data) return <EditForm {...read.data} onDone={onDone} />;
  return (
    <Screen title={t('inventory.form.edit')}>
      <Loaded read={read}>
        {() => <EmptyState icon="package-variant" title={t('inventory.detail.gone')} />}
      </Loaded>
    </Screen>
  );
}

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>): ReactElement | null {
  const { id, ...start } = route.params ?? {};
  const navigation = useAppNavigation();
  const [done, setDone] = useState(false);

  // Leaves once the form and its guard have gone, and past Item detail to the list.
  useEffect(() => {
    if (done) navigation.pop(navigation.getState().routes.at(-2)?.name === 'ItemDetail' ? 2 : 1);
  }, [done, navigation]);

  const onDone = (): void => setDone(true);
  if (done) return null;
  return id === undefined ? <AddItem start={start} onDone={onDone} /> : <EditItem id={id} onDone={onDone} />;
}

const styles = StyleSheet.create({ foot: { flex: 1, gap: space.sm } });
