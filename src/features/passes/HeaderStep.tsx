import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';

import type { DraftKind } from '@/domain/records/draft';
import type { HeaderValues } from './header-values';
import { KINDS } from '@/domain/records/kinds';
import { LateFields } from '@/common/records/LateFields';
import { t } from '@/i18n/t';
import { Folded } from '@/ui/controls/Folded';
import { TextField } from '@/ui/controls/TextField';
import type { Form } from '@/ui/hooks/useForm';
import { Page } from '@/ui/layout/Page';
import { space } from '@/ui/theme';

import { OptionalFields } from './OptionalFields';
import { PartyField } from './PartyField';
import { ReturnableFields } from './ReturnableFields';
import { VehicleField } from './VehicleField';

interface Props {
  kind: DraftKind;
  form: Form<HeaderValues>;
  /** Stands above the fields. */
  notice: ReactNode;
}

/** Enter visits fields in the order in which they were asked of the form, so they are asked in screen order. */
export function HeaderStep({ kind, form, notice }: Props): ReactElement {
  const { values, errorOf, field } = form;
  const isPass = KINDS[kind].opensGate;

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
      label={t(`passes.${kind}.reference`)}
      hint={t(`passes.${kind}.referenceHint`)}
      autoCapitalize="characters"
      {...field('reference')}
    />
  );
  const more = values.issuedBy ? t(`passes.${kind}.moreWithIssuer`, { name: values.issuedBy }) : null;
  return (
    <Page ref={page} contentContainerStyle={styles.page}>
      {notice}
      <PartyField kind={kind} form={form} field={field('partyName')} />
      {!isPass && reference()}
      <VehicleField required={isPass} {...field('vehicleNo')} />
      {isPass && (
        <View onLayout={({ nativeEvent }) => (returnableTop.current = nativeEvent.layout.y)}>
          <ReturnableFields form={form} purpose={field('purpose')} />
        </View>
      )}
      <OptionalFields
        fields={[
          { label: t('passes.header.driver'), autoCapitalize: 'words', ...field('driverName') },
          ...(isPass ? [{ label: t('passes.header.destination'), ...field('destination') }] : []),
          { label: t('passes.header.company'), autoCapitalize: 'words', ...field('partyCompany') },
          { label: t('passes.header.phone'), inputMode: 'tel', ...field('partyPhone') },
          { label: t('passes.header.remarks'), multiline: true, ...field('remarks') },
        ]}
      />
      <Folded
        label={more ?? t('passes.header.more')}
        open={
          errorOf('issuedBy') !== undefined ||
          (isPass && values.reference !== '') ||
          values.day !== '' ||
          values.paperNumber !== ''
        }
      >
        <TextField label={t(`passes.${kind}.issuedBy`)} autoCapitalize="words" {...field('issuedBy')} />
        {isPass && reference()}
        <LateFields
          label={t(`passes.${kind}.day`)}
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
