import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ScanButton } from '@/common/camera/ScanButton';
import { GateEntries } from '@/common/gate/GateEntries';
import { ScanArea } from '@/common/scanning/ScanArea';
import { useScanBox } from '@/common/scanning/useScanBox';
import { useScanner } from '@/common/scanning/useScanner';
import { answerAtGate, type GateAnswer } from '@/data/gate/answer';
import { recordAtGate } from '@/data/gate/gate-log';
import { withoutSignedText } from '@/domain/gate/pass-code';
import type { Code } from '@/domain/scanning/code';
import { cleanText } from '@/domain/text';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';

import { RecordedPass } from './RecordedPass';
import { useDecision, type Waiting } from './useDecision';
import { useOnDialogOpen } from './useOnDialogOpen';
import { Verdict } from './Verdict';

/** Of a long text that matched nothing, as much as is worth repeating. */
const ECHOED_CHARACTERS = 60;

interface AnswerProps {
  answer: GateAnswer;
  typed: string;
  onCorrect(): void;
}

function Answer({ answer, typed, onCorrect }: AnswerProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Verdict answer={answer} typed={typed.slice(0, ECHOED_CHARACTERS)} />
      {answer.verdict === 'noMatch' && answer.cause !== 'altered' && (
        <Button icon="pencil-outline" label={t('reports.verify.correct')} onPress={onCorrect} />
      )}
      {'record' in answer && (
        <Button label={t('settings.rows.check')} onPress={() => navigation.navigate('CheckBooks')} />
      )}
      {answer.pass && answer.verdict !== 'alreadyLeft' && <GateEntries record={answer.pass} />}
      {answer.pass && <RecordedPass pass={answer.pass} />}
    </>
  );
}

export function VerifyScreen(): ReactElement {
  const books = useBooks();
  const [asked, setAsked] = useState('');
  // Each scan is a read of its own, so that it never shows an answer that was read for an earlier one.
  const [turn, setTurn] = useState(0);
  const [blank, setBlank] = useState(false);
  const onCode = ({ text }: Code): void => {
    setBlank(false);
    setAsked(withoutSignedText(text));
    setTurn((last) => last + 1);
  };
  const scanner = useScanner({ onScan: onCode, onTyped: onCode });
  const box = useScanBox(scanner);
  const { markAsLeft, ask, dialog } = useDecision(() => setAsked(''));
  // A verdict belongs to one scan. It goes at the first key of the next, or when the camera opens.
  useOnDialogOpen(() => dialog || setAsked(''));
  if (asked !== '' && scanner.text !== '') setAsked('');

  const question = { typed: asked, turn };
  const read = useRead(answerAtGate, question, { enabled: asked !== '' });
  const answer = asked === '' || read.stale ? undefined : read.data;
  const pass = answer?.pass;
  const waiting: Waiting | null = pass
    ? {
        number: pass.number,
        record: (action, note) => books.write(recordAtGate, { passId: pass.id, action, note }),
      }
    : null;
  const mayLeave = answer?.verdict === 'valid' && !answer.pass.late;

  // Enter leaves the keyboard as it is. The button is for someone who typed, and now wants to read.
  function submitTyped(): void {
    const empty = cleanText(scanner.text) === '';
    setBlank(empty);
    if (!empty) Keyboard.dismiss();
    scanner.takeBox(scanner.text, null);
  }
  // The field empties itself for the next scan, so one wrong letter would mean typing all of it again.
  function correct(): void {
    scanner.setText(asked);
    box.onPressIn();
  }

  return (
    <Screen
      title={t('reports.verify.title')}
      footer={
        <>
          <ScanButton
            kind={mayLeave ? undefined : scanner.text === '' ? 'main' : 'outlined'}
            onCode={scanner.take}
          />
          {waiting && (
            <Button
              grow
              label={t('gate.stopped')}
              onPress={() => ask(waiting, { action: 'stopped', needsReason: true })}
            />
          )}
          {waiting && mayLeave && (
            <Button grow kind="main" label={t('gate.mark.left')} onPress={() => markAsLeft(waiting)} />
          )}
          {asked === '' && (
            <Button
              grow
              kind={scanner.text === '' ? 'outlined' : 'main'}
              label={t('reports.verify.action')}
              onPress={submitTyped}
            />
          )}
        </>
      }
    >
      <ScanArea scanner={scanner}>
        <TextField
          label={t('reports.verify.field')}
          hint={asked === '' ? t('reports.verify.hint') : undefined}
          error={blank && scanner.text === '' ? t('problems.required') : undefined}
          autoFocus
          autoCapitalize="characters"
          returnKeyType="search"
          {...box}
        />
      </ScanArea>
      {asked !== '' && (
        <Loaded read={{ ...read, data: answer }}>
          {(given) => <Answer answer={given} typed={asked} onCorrect={correct} />}
        </Loaded>
      )}
      {waiting && mayLeave && (
        <Button
          kind="text"
          label={t('gate.mark.withNote')}
          onPress={() => ask(waiting, { action: 'left', needsReason: false })}
        />
      )}
      {dialog}
    </Screen>
  );
}
