import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { KeyedScans } from '@/common/scanning/KeyedScans';
import { t } from '@/i18n/t';
import type { CameraPage } from '@/platform/camera/messages';
import { Viewfinder } from '@/platform/camera/Viewfinder';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Footer } from '@/ui/layout/Footer';
import { Screen } from '@/ui/layout/Screen';
import { darkTheme } from '@/ui/theme';

import { CameraNews } from './CameraNews';
import { StageFace } from './StageFace';
import { useAnswers, type CodeTaker } from './useAnswers';
import { useCamera, type Camera } from './useCamera';

interface Props {
  many: boolean;
  onCode: CodeTaker;
  onClose(): void;
}

export function CameraScreen({ many, onCode, onClose }: Props): ReactElement {
  const page = useRef<CameraPage>(null);
  const isFinished = useRef(false);
  const { width, height } = useWindowDimensions();
  const { answers, ask } = useAnswers(onCode);
  const camera = useCamera(page, take);
  const taken = answers.filter((answer) => answer.taken).length;
  const beside = width > height;

  function take(code: string): void {
    if (isFinished.current) return;
    isFinished.current = !many;
    if (!many) onClose();
    void ask(code).then((answer) => page.current?.send({ type: 'beep', good: answer.taken }));
  }

  return (
    <Screen
      title={t('camera.scan')}
      subtitle={taken > 0 ? t('camera.taken', { scans: taken }) : undefined}
      body="fill"
      onBack={onClose}
      actions={<LensButtons camera={camera} />}
    >
      <View style={[styles.fill, beside && styles.beside]}>
        <View style={styles.stage}>
          {camera.stage !== 'broken' && <Viewfinder ref={page} onEvent={camera.hear} />}
          <StageFace camera={camera} />
        </View>
        {/* The list has a set share, so that the picture does not move under the user's aim as it grows. */}
        <View style={many || beside ? styles.share : styles.snug}>
          <ScrollView tabIndex={0}>
            <CameraNews camera={camera} answers={answers} many={many} />
          </ScrollView>
          {many && (
            <Footer>
              <Button grow kind="main" label={t('common.done')} onPress={onClose} />
            </Footer>
          )}
        </View>
      </View>
      <KeyedScans onCode={take} />
    </Screen>
  );
}

function LensButtons({ camera }: { camera: Camera }): ReactElement | null {
  if (!camera.picture) return null;
  const { torch, lenses } = camera.picture;
  return (
    <>
      {torch !== 'none' && (
        <IconButton
          icon={torch === 'on' ? 'flashlight-off' : 'flashlight'}
          label={t(torch === 'on' ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={camera.switchTorch}
        />
      )}
      {lenses.length > 1 && (
        <IconButton icon="camera-flip-outline" label={t('camera.nextLens')} onPress={camera.nextLens} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  stage: { flex: 3, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
  share: { flex: 2 },
  snug: { maxHeight: '55%' },
});
