import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { signDocument, type NewSignature } from '@/data/signatures';
import type { Problem } from '@/domain/problem';
import { PAD, signaturePath, type Point } from '@/domain/signature';
import { t } from '@/i18n/t';
import { Problems } from '@/ui/Banner';
import { useStore } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Muted } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { attempt } from '@/ui/useAction';

import { SignatureInk } from './SignatureInk';

interface Props {
  title: string;
  signing: Omit<NewSignature, 'path'>;
  onClose(): void;
}

export function SignatureDialog({ title, signing, onClose }: Props): ReactElement {
  const store = useStore();
  const colors = useColors();
  const [width, setWidth] = useState<number>(PAD.width);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [problems, setProblems] = useState<Problem[]>([]);
  const path = signaturePath(strokes);

  const pointOf = ({ nativeEvent }: GestureResponderEvent): Point => [
    (nativeEvent.locationX * PAD.width) / width,
    (nativeEvent.locationY * PAD.width) / width,
  ];
  function begin(event: GestureResponderEvent): boolean {
    const point = pointOf(event);
    setStrokes((drawn) => [...drawn, [point]]);
    setProblems([]);
    // Keeps Android's scroll view from taking the stroke over.
    return true;
  }
  function extend(event: GestureResponderEvent): void {
    const point = pointOf(event);
    setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]]);
  }
  async function save(): Promise<void> {
    const saved = await attempt(() => store.write(signDocument, { ...signing, path }));
    if (saved.ok) onClose();
    else setProblems(saved.problems);
  }

  return (
    <Dialog
      title={title}
      sticky
      onClose={onClose}
      actions={
        <>
          <Button grow label={t('common.clear')} onPress={() => setStrokes([])} />
          <Button grow kind="main" label={t('printing.signatures.save')} onPress={save} />
        </>
      }
    >
      <Muted>{t('printing.signatures.help')}</Muted>
      <View
        accessible
        role="img"
        aria-label={t('printing.signatures.pad')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={extend}
        style={[styles.pad, { borderColor: colors.outline, backgroundColor: colors.surfaceVariant }]}
      >
        <View style={styles.ink}>{path !== '' && <SignatureInk path={path} weight={5} />}</View>
      </View>
      <Problems problems={problems} />
    </Dialog>
  );
}

// In a browser, a finger on the pad would otherwise scroll the page. Phones ignore it.
const NO_PANNING: object = { touchAction: 'none' };

const styles = StyleSheet.create({
  pad: {
    aspectRatio: PAD.width / PAD.height,
    borderWidth: 1,
    borderRadius: RADIUS,
    userSelect: 'none',
    ...NO_PANNING,
  },
  ink: { flex: 1, pointerEvents: 'none' },
});
