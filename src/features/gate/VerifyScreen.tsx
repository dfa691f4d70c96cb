import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useScanner } from '@/common/scanning/useScanner';
import { verifyPass } from '@/data/gate/verify';
import { cleanText } from '@/domain/text';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { TextField, type Focusable } from '@/ui/controls/TextField';
import { Screen } from '@/ui/layout/Screen';
import { Loaded, Loading } from '@/ui/layout/states';

import { RecordedPass } from './RecordedPass';
import { Verdict } from './Verdict';

/** Of a long text that matched nothing, as much as is worth repeating. */
const ECHOED_CHARACTERS = 60;

export function VerifyScreen(): ReactElement {
  const [asked, setAsked] = useState('');
  const [blank, setBlank] = useState(false);
  const field = useRef<Focusable>(null);
  const scanner = useScanner((code) => setAsked(code));
  const read = useRead(verifyPass, asked, { enabled: asked !== '' });
  const answered = asked !== '' && scanner.text === '';

  function submit(): void {
    setBlank(cleanText(scanner.text) === '');
    scanner.input.onSubmitEditing();
  }
  // Enter keeps the focus for the next scan. The button is for someone who typed, and now wants to read.
  function submitTyped(): void {
    if (cleanText(scanner.text) !== '') Keyboard.dismiss();
    submit();
  }
  // The field empties itself for the next scan, so one wrong letter would mean typing all of it again.
  function correct(): void {
    scanner.setText(asked);
    field.current?.focus();
  }

  return (
    <Screen
      title={t('reports.verify.title')}
      footer={
        !answered && <Button grow kind="main" label={t('reports.verify.action')} onPress={submitTyped} />
      }
    >
      <TextField
        label={t('reports.verify.field')}
        hint={asked === '' ? t('reports.verify.hint') : undefined}
        error={blank && asked === '' && scanner.text === '' ? t('problems.required') : undefined}
        autoFocus
        autoCapitalize="characters"
        returnKeyType="search"
        inputRef={(input) => (field.current = input)}
        {...scanner.input}
        onSubmitEditing={submit}
      />
      {asked !== '' && (
        <Loaded read={read}>
          {(answer) =>
            read.stale ? (
              <Loading />
            ) : (
              <>
                <Verdict answer={answer} typed={asked.slice(0, ECHOED_CHARACTERS)} />
                {answered && answer.verdict === 'noMatch' && answer.cause !== 'altered' && (
                  <Button icon="pencil-outline" label={t('reports.verify.correct')} onPress={correct} />
                )}
                {answer.pass && <RecordedPass pass={answer.pass} />}
              </>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
