import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { StoreField } from '@/common/goods/StoreField';
import { SameDocumentWarning } from '@/common/parties/SameDocumentWarning';
import { LateFields } from '@/common/records/LateFields';
import { getChallanSetup } from '@/data/settings/challans';
import type { CrossingKind } from '@/domain/records/draft';
import { kindHas, KINDS } from '@/domain/records/kinds';
import { checkWeights, netWeight } from '@/domain/records/weights';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Folded } from '@/ui/controls/Folded';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { TextField, type TextFieldProps } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { Page } from '@/ui/layout/Page';
import { space } from '@/ui/theme';

import { wordsFor, type HeaderValues } from './header-values';
import { OptionalFields } from './OptionalFields';
import { PartyField } from './PartyField';
import { ReturnableFields } from './ReturnableFields';
import { VehicleField } from './VehicleField';

interface Props {
  kind: CrossingKind;
  form: Form<HeaderValues>;
  /** Stands above the fields. */
  notice: ReactNode;
}

const FOLDED_FIELDS = ['issuedBy', 'partyAddress', 'partyTaxId'] as const;

function weightFields({ values, field }: Form<HeaderValues>): TextFieldProps[] {
  const weights = checkWeights(values, locale().decimalMark);
  const quantity = weights.ok ? netWeight(weights.value) : null;
  const net =
    quantity === null
      ? undefined
      : t('lines.labelled', {
          label: t('passes.load.net'),
          name: t('common.amount', { quantity, unit: 'kg' }),
        });
  // A weighbridge may type its reading as fast as a scanner, so only an item's code is taken out of these.
  return [
    { label: t('passes.load.gross'), unit: 'kg', holds: 'reference', ...field('gross') },
    { label: t('passes.load.tare'), unit: 'kg', holds: 'reference', hint: net, ...field('tare') },
  ];
}

/**
 * Enter moves through the fields in the order of the calls to `field()`, so those calls must follow the order on
 * screen.
 */
export function HeaderStep({ kind, form, notice }: Props): ReactElement {
  const { values, errorOf, field } = form;
  const { lends, opensGate, valued } = KINDS[kind];
  const words = wordsFor(kind);
  const goesOut = words === 'pass';
  const hasParty = !kindHas(kind, 'betweenStores');
  const challans = useRead(getChallanSetup).data;
  const isChallan = valued && challans?.on === true && values.challan !== false;

  // A refused form takes the cursor to its first bad field, but a day has no cursor.
  const page = useRef<ScrollViewInstance>(null);
  const returnableTop = useRef(0);
  const noCursor = !form.isSubmitting && !errorOf('partyName') && !errorOf('vehicleNo');
  const dueRefused = noCursor && errorOf('dueOn');
  useEffect(() => {
    if (dueRefused) page.current?.scrollTo({ y: returnableTop.current });
  }, [dueRefused]);
  const dayRefused = noCursor && errorOf('day');
  useEffect(() => {
    if (dayRefused) page.current?.scrollToEnd();
  }, [dayRefused]);

  const reference = (): ReactNode => (
    <TextField
      holds="reference"
      label={t(`passes.${words}.reference`)}
      hint={t(`passes.${words}.referenceHint`)}
      autoCapitalize="characters"
      {...field('reference')}
    />
  );
  const partyFields = (): TextFieldProps[] => [
    { label: t('passes.header.company'), autoCapitalize: 'words', ...field('partyCompany') },
    { label: t('passes.header.phone'), inputMode: 'tel', ...field('partyPhone') },
  ];
  const taxFields = (): TextFieldProps[] => [
    { label: t('passes.load.address'), multiline: true, ...field('partyAddress') },
    { label: t('passes.load.taxId'), autoCapitalize: 'characters', ...field('partyTaxId') },
  ];
  const more = values.issuedBy ? t(`passes.${words}.moreWithIssuer`, { name: values.issuedBy }) : null;
  return (
    <Page ref={page} contentContainerStyle={styles.page}>
      {notice}
      {hasParty && <PartyField kind={kind} form={form} field={field('partyName')} />}
      <StoreField
        label={hasParty ? undefined : t('lines.fromStore')}
        value={values.storeId}
        // Choosing a transfer's other end as its start turns it round.
        onChange={(storeId) =>
          form.set(storeId === values.toStoreId ? { storeId, toStoreId: values.storeId } : { storeId })
        }
      />
      {!hasParty && (
        <StoreField
          label={t('lines.toStore')}
          value={values.toStoreId ?? null}
          error={errorOf('toStoreId')}
          onChange={(toStoreId) => form.set({ toStoreId })}
        />
      )}
      {!goesOut && reference()}
      {!goesOut && <SameDocumentWarning header={values} />}
      <VehicleField required={opensGate} {...field('vehicleNo')} />
      {lends && (
        <View onLayout={({ nativeEvent }) => (returnableTop.current = nativeEvent.layout.y)}>
          <ReturnableFields form={form} purpose={field('purpose')} />
        </View>
      )}
      {valued && challans?.on && (
        <SwitchRow
          label={t('passes.load.challan')}
          hint={t('passes.load.challanHint')}
          value={isChallan}
          onChange={(challan) => form.set({ challan })}
        />
      )}
      <OptionalFields
        fields={[
          ...(opensGate && values.dueOn === null
            ? [{ label: t('passes.header.purpose'), ...field('purpose') }]
            : []),
          { label: t('passes.header.driver'), autoCapitalize: 'words', ...field('driverName') },
          ...(opensGate ? [{ label: t('passes.header.destination'), ...field('destination') }] : []),
          ...(hasParty ? partyFields() : []),
          ...(isChallan ? taxFields() : []),
          ...(isChallan && challans.india
            ? [
                {
                  label: t('passes.load.placeOfSupply'),
                  hint: t('passes.load.placeHint'),
                  ...field('placeOfSupply'),
                },
              ]
            : []),
          { label: t('passes.header.remarks'), multiline: true, ...field('remarks') },
        ]}
      />
      <Folded
        label={more ?? t('passes.header.more')}
        open={
          FOLDED_FIELDS.some(errorOf) ||
          [goesOut && values.reference, values.day, values.paperNumber, values.gross, values.tare].some(
            Boolean,
          )
        }
      >
        <TextField label={t(`passes.${words}.issuedBy`)} autoCapitalize="words" {...field('issuedBy')} />
        {goesOut && reference()}
        <OptionalFields fields={[...weightFields(form), ...(hasParty && !isChallan ? taxFields() : [])]} />
        <LateFields
          label={t(`passes.${words}.day`)}
          day={values.day}
          error={errorOf('day')}
          paperNumber={field('paperNumber')}
          onDay={(day) => form.set({ day })}
        />
      </Folded>
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md } });
