import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Overlay } from '@/ui/overlays/Overlay';

import { CameraScreen } from './CameraScreen';
import type { CodeTaker } from './useAnswers';

interface Props {
  /** A GS1 code comes as a scanner sends it: behind a prefix such as ]d2, and with its separators. */
  onCode: CodeTaker;
  /** Stays open for one code after another, and lists the answers. Otherwise the first code closes it. */
  many?: boolean;
  /** Makes it a button with a label, in place of an icon. */
  kind?: 'main' | 'tonal' | 'outlined';
}

/** Reads codes with the camera. The view lives inside the button, which must stay mounted while it is open. */
export function ScanButton({ onCode, many = false, kind }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  function open(): void {
    Keyboard.dismiss();
    setOpen(true);
  }
  const face = { icon: 'barcode-scan', label: t('camera.scan'), onPress: open };
  return (
    <>
      {kind ? <Button grow kind={kind} {...face} /> : <IconButton {...face} />}
      {isOpen && (
        <Overlay title={face.label} onClose={close}>
          <CameraScreen many={many} onCode={onCode} onClose={close} />
        </Overlay>
      )}
    </>
  );
}
