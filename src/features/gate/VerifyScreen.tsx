import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ScanButton } from '@/common/camera/ScanButton';
import { ScanArea } from '@/common/scanning/ScanArea';
import { useScanBox } from '@/common/scanning/useScanBox';
import { useScanner } from '@/common/scanning/useScanner';
import { verifyPass } from '@/data/gate/verify';
import type { Code } from '@/domain/scanning/code';
import { cleanText } from '@/domain/text';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { Screen } from '@/ui/layout/Screen';
import { Loaded } from '@/ui/layout/states';
import { useAnyDialogOpen } from '@/ui/overlays/open-dialogs';

import { RecordedPass } from './RecordedPass';
import { Verdict } from './Verdict';

/** Of a long text that matched nothing, as much as is worth repeating. */
const ECHOED_CHARACTERS = 60;

/** Mounted anew for each scan, so that it never shows an answer that was read for an earlier one. */
function Answer({ asked, onCorrect }: { asked: string; onCorrect(): void }): ReactElement {
  return (
    <Loaded read={useRead(verifyPass, asked)}>
      {(answer) => (
        <>
          <Verdict answer={answer} typed={asked.slice(0, ECHOED_CHARACTERS)} />
          {answer.verdict === 'noMatch' && answer.cause !== 'altered' && (
            <Button icon="pencil-outline" label={t('reports.verify.correct')} onPress={onCorrect} />
          )}
          {answer.pass && <RecordedPass pass={answer.pass} />}
        </>
      )}
    </Loaded>
  );
}

export function VerifyScreen(): ReactElement {
  const [asked, setAsked] = useState('');
  const [blank, setBlank] = useState(false);
  const ask = ({ text }: Code): void => {
    setBlank(false);
    setAsked(text);
  };
  const scanner = useScanner({ onScan: ask, onTyped: ask });
  const box = useScanBox(scanner);
  // A verdict belongs to one scan. It goes at the first key of the next, or when the camera opens.
  const cameraOpen = useAnyDialogOpen();
  const [cameraWasOpen, setCameraWasOpen] = useState(false);
  if (cameraOpen !== cameraWasOpen) setCameraWasOpen(cameraOpen);
  if (asked !== '' && (scanner.text !== '' || (cameraOpen && !cameraWasOpen))) setAsked('');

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
          <ScanButton kind={scanner.text === '' ? 'main' : 'outlined'} onCode={scanner.take} />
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
      {asked !== '' && <Answer key={asked} asked={asked} onCorrect={correct} />}
    </Screen>
  );
}
