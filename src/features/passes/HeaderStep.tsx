import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Header } from '@/domain/document';
import type { DraftKind } from '@/domain/draft';
import { BY_HAND } from '@/domain/header';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { Chip, ChipWrap } from '@/ui/Chips';
import { Folded } from '@/ui/Folded';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import type { Form } from '@/ui/useForm';

import { PartyField } from './PartyField';
import { ReturnableFields } from './ReturnableFields';

interface Props {
  kind: DraftKind;
  form: Form<Header>;
}

/** Enter visits fields in the order in which they were asked of the form, so they are asked in screen order. */
export function HeaderStep({ kind, form }: Props): ReactElement {
  const { values, errorOf, field } = form;
  const isPass = kind === 'pass';
  const byHand = values.vehicleNo === BY_HAND;
  const reference = (): ReactNode => (
    <TextField
      label={t(`passes.${kind}.reference`)}
      hint={t(`passes.${kind}.referenceHint`)}
      autoCapitalize="characters"
      {...field('reference')}
    />
  );
  const more = values.issuedBy ? t(`passes.${kind}.moreWithIssuer`, { name: values.issuedBy }) : null;
  return (
    <>
      <PartyField kind={kind} form={form} field={field('partyName')} />
      {!isPass && reference()}
      <View style={styles.vehicle}>
        <TextField
          required={isPass}
          label={t('passes.header.vehicle')}
          autoCapitalize="characters"
          selectTextOnFocus
          {...field('vehicleNo')}
          value={describeVehicle(values.vehicleNo)}
        />
        <ChipWrap>
          <Chip
            icon="walk"
            label={t('common.byHand')}
            selected={byHand}
            onPress={() => form.set({ vehicleNo: byHand ? '' : BY_HAND })}
          />
        </ChipWrap>
      </View>
      <TextField label={t('passes.header.driver')} autoCapitalize="words" {...field('driverName')} />
      <TextField label={t('passes.header.company')} autoCapitalize="words" {...field('partyCompany')} />
      <TextField label={t('passes.header.phone')} inputMode="tel" {...field('partyPhone')} />
      {isPass && <TextField label={t('passes.header.destination')} {...field('destination')} />}
      <TextField multiline label={t('passes.header.remarks')} {...field('remarks')} />
      {isPass && <ReturnableFields form={form} purpose={field('purpose')} />}
      <Folded
        label={more ?? t('passes.header.more')}
        open={errorOf('issuedBy') !== undefined || (isPass && values.reference !== '')}
      >
        <TextField label={t(`passes.${kind}.issuedBy`)} autoCapitalize="words" {...field('issuedBy')} />
        {isPass && reference()}
      </Folded>
    </>
  );
}

const styles = StyleSheet.create({ vehicle: { gap: space.xs } });
