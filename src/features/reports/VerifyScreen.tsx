import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { verifyPass, type Verification } from '@/data/verify';
import type { StoreDocument } from '@/domain/document';
import { cleanText } from '@/domain/text';
import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Loaded, Loading } from '@/ui/states';
import { Facts, Figure } from '@/ui/text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';

import { useScanner } from '../lines/useScanner';
import { useAppNavigation } from '../routes';
import { amount } from './definitions/parts';
import { describeVerdict, Verdict } from './Verdict';

/** Of a long text that matched nothing, as much as is worth repeating. */
const ECHOED_CHARACTERS = 60;

function RecordedPass({ pass }: { pass: StoreDocument }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Facts
        facts={[
          [t('reports.column.receiver'), inOneLine(pass.partyName, pass.partyCompany)],
          [t('reports.column.vehicle'), describeVehicle(pass.vehicleNo)],
          [t('reports.column.date'), formatDateTime(pass.issuedAt, pass.utcOffset)],
          [t('reports.column.driver'), pass.driverName],
        ]}
      />
      <View style={styles.lines}>
        {pass.lines.map(({ itemId, name, sku, remark, quantity, unit }) => (
          <Row
            key={itemId}
            title={name}
            detail={inOneLine(sku, remark)}
            end={<Figure>{amount(quantity, unit)}</Figure>}
          />
        ))}
      </View>
      <Button
        label={t('reports.verify.open', { number: pass.number })}
        onPress={() => navigation.navigate('Document', { id: pass.id })}
      />
    </>
  );
}

function Answer({ answer, typed }: { answer: Verification; typed: string }): ReactElement {
  const spoken = describeVerdict(answer, typed).join('. ');
  // The focus stays in the field for the next scan, so a screen reader would not come upon the answer.
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  return (
    <>
      <Verdict answer={answer} typed={typed} />
      {answer.pass && <RecordedPass pass={answer.pass} />}
    </>
  );
}

export function VerifyScreen(): ReactElement {
  const [asked, setAsked] = useState('');
  const [blank, setBlank] = useState(false);
  const scanner = useScanner((code) => setAsked(code));
  const read = useRead(verifyPass, asked, { enabled: asked !== '' });

  function submit(): void {
    setBlank(cleanText(scanner.text) === '');
    scanner.input.onSubmitEditing();
  }

  return (
    <Screen
      title={t('reports.verify.title')}
      footer={<Button grow kind="main" label={t('reports.verify.action')} onPress={submit} />}
    >
      <TextField
        label={t('reports.verify.field')}
        hint={asked === '' ? t('reports.verify.hint') : undefined}
        error={blank && asked === '' && scanner.text === '' ? t('problems.required') : undefined}
        autoFocus
        autoCapitalize="characters"
        returnKeyType="search"
        {...scanner.input}
        onSubmitEditing={submit}
      />
      {asked !== '' && (
        <Loaded read={read}>
          {(answer) =>
            read.stale ? <Loading /> : <Answer answer={answer} typed={asked.slice(0, ECHOED_CHARACTERS)} />
          }
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ lines: { marginHorizontal: -space.lg } });
