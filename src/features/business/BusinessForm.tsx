import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLanguageMenu } from '@/common/language/LanguageMenus';
import type { Books } from '@/data/books/books';
import { getBusinessSetup, saveBusiness, type BusinessSetup } from '@/data/settings/business';
import { EMPTY_LETTERHEAD, type Letterhead } from '@/domain/business';
import { recordNumber, seriesValues, type SeriesValues } from '@/domain/records/series';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Folded } from '@/ui/controls/Folded';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Problems } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { LeaveGuard } from '@/ui/overlays/LeaveGuard';
import { Muted } from '@/ui/text';

import { LogoField } from './LogoField';
import { SeriesFields } from './SeriesFields';

interface Props {
  onSaved?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** What was typed on the first screen, which is drawn afresh after a change of language or a look at the sample. */
const unsavedSetups = new WeakMap<Books, Letterhead & SeriesValues>();

function Fields({ setup, onSaved, children }: Props & { setup: BusinessSetup }): ReactElement {
  const { business, passSeries, allSeries } = setup;
  const books = useBooks();
  const [shown] = useState(() => seriesValues(passSeries));
  const firstRun = business === null;
  const [resumed] = useState(() => (firstRun ? unsavedSetups.get(books) : undefined));
  const form = useForm({
    initialValues: resumed ?? { ...(business ?? EMPTY_LETTERHEAD), ...shown },
    submit: (values, token) =>
      books.write(saveBusiness, { letterhead: values, series: { values, shown } }, { token }),
    onDone: () => onSaved?.(),
  });
  const { taxId, footerNote, approverBox, securityBox, logo, prefix, nextNumber, width } = form.values;
  const unsaved = form.dirty || resumed !== undefined;
  useEffect(() => {
    if (firstRun && unsaved) unsavedSetups.set(books, form.values);
    else unsavedSetups.delete(books);
  }, [books, firstRun, unsaved, form.values]);

  return (
    <Screen
      title={t('settings.business.title')}
      actions={firstRun && <AppLanguageMenu unsaved={unsaved} />}
      footer={
        <>
          {form.problems.length > 0 && (
            <View style={styles.problems}>
              <Problems problems={form.problems} />
            </View>
          )}
          <Button grow kind="main" label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {children}
      <Muted>{t(firstRun ? 'settings.business.welcome' : 'settings.business.keptAsIssued')}</Muted>
      <TextField
        required
        label={t('settings.business.name')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField multiline label={t('settings.business.address')} {...form.field('address')} />
      <TextField
        label={t('settings.business.contact')}
        hint={t('settings.business.contactHint')}
        autoCapitalize="none"
        {...form.field('contact')}
      />
      <LogoField logo={logo} onChange={(chosen) => form.set({ logo: chosen })} />
      <Folded
        label={t('settings.business.more')}
        open={taxId !== '' || footerNote !== '' || approverBox || securityBox}
      >
        <TextField
          label={t('settings.business.taxId')}
          autoCapitalize="characters"
          {...form.field('taxId')}
        />
        <TextField label={t('settings.business.footerNote')} {...form.field('footerNote')} />
        <SwitchRow
          label={t('settings.business.approverBox')}
          value={approverBox}
          onChange={(on) => form.set({ approverBox: on })}
        />
        <SwitchRow
          label={t('settings.business.securityBox')}
          value={securityBox}
          onChange={(on) => form.set({ securityBox: on })}
        />
      </Folded>
      <Folded
        label={t('settings.business.numbering', { number: recordNumber(passSeries, passSeries.nextNumber) })}
        open={
          !firstRun || prefix !== shown.prefix || nextNumber !== shown.nextNumber || width !== shown.width
        }
      >
        <Section title={t('settings.business.series')}>
          <SeriesFields form={form} known={allSeries} firstRun={firstRun} />
        </Section>
      </Folded>
      {!firstRun && <LeaveGuard form={form} />}
    </Screen>
  );
}

/** The same form on the first run and in Settings. */
export function BusinessForm(props: Props): ReactElement {
  return <Loaded read={useRead(getBusinessSetup)}>{(setup) => <Fields setup={setup} {...props} />}</Loaded>;
}

const styles = StyleSheet.create({ problems: { width: '100%' } });
