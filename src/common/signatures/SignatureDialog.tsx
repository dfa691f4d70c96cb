import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Stage } from '@/common/printing/Stage';
import { signRecord, type NewSignature } from '@/data/records/signatures';
import { PAD, signaturePath, type Point } from '@/domain/records/signature';
import { t } from '@/i18n/t';
import { expectAnotherTap } from '@/platform/device/taps';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useDiscardQuestion } from '@/ui/overlays/useDiscardQuestion';
import { RADIUS, space, useColors } from '@/ui/theme';

import { SignatureInk } from './SignatureInk';

interface Props {
  title: string;
  signing: Omit<NewSignature, 'path'>;
  onClose(): void;
}

function pointOf({ nativeEvent }: GestureResponderEvent, scale: number): Point {
  return [nativeEvent.locationX / scale, nativeEvent.locationY / scale];
}

export function SignatureDialog({ title, signing, onClose }: Props): ReactElement {
  const books = useBooks();
  const colors = useColors();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const path = signaturePath(strokes);
  const { requestClose, question } = useDiscardQuestion(path !== '', onClose);

  function begin(point: Point): void {
    // Two quick dots are part of a signature, and no double tap.
    expectAnotherTap();
    setStrokes((drawn) => [...drawn, [point]]);
  }
  function extend(point: Point): void {
    setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]]);
  }
  const save = useAction(async () => {
    const saved = await books.write(signRecord, { ...signing, path });
    if (saved.ok) onClose();
    return saved;
  });

  const buttons = (
    <>
      <Button grow label={t('common.clear')} onPress={() => setStrokes([])} />
      <Button
        grow
        kind="main"
        label={t('printing.signatures.save')}
        disabled={path === ''}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
  return (
    <Stage
      title={title}
      subtitle={t('printing.signatures.help')}
      footer={question ?? buttons}
      onClose={requestClose}
    >
      {(stage) => {
        const scale = Math.min(
          1,
          (stage.width - space.xl) / PAD.width,
          (stage.height - space.xl) / PAD.height,
        );
        return (
          <View
            accessible
            role="img"
            aria-label={t('printing.signatures.pad')}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={(event) => begin(pointOf(event, scale))}
            onResponderMove={(event) => extend(pointOf(event, scale))}
            style={[
              styles.pad,
              { width: PAD.width * scale, borderColor: colors.outline, backgroundColor: colors.background },
            ]}
          >
            <View style={[styles.line, { borderColor: colors.outlineVariant }]} />
            <View style={styles.ink}>{path !== '' && <SignatureInk path={path} weight={5} />}</View>
          </View>
        );
      }}
    </Stage>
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
  line: {
    position: 'absolute',
    start: '6%',
    end: '6%',
    bottom: '22%',
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
  ink: { flex: 1, pointerEvents: 'none' },
});
