import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/controls/Icon';
import { useTone } from '@/ui/controls/Tag';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Banner } from '@/ui/layout/Banner';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import type { ScanAnswer } from './useAnswers';
import type { Camera, Trouble } from './useCamera';

interface Props {
  camera: Camera;
  answers: ScanAnswer[];
  many: boolean;
}

/** Only the latest answers are shown, since the screen behind the camera lists everything that was scanned. */
const SHOWN_ANSWERS = 20;
const WORTH_RETRYING: readonly Trouble[] = ['refused', 'noCamera', 'broken'];

const withoutGs1Marks = (code: string): string => code.replace(/^\]\w\d/, '').replaceAll('\x1d', ' ');

/** What stands beside the picture: what went wrong or what to do, and then the answers, newest first. */
export function CameraNews({ camera, answers, many }: Props): ReactElement {
  const { stage, trouble, choices } = camera;
  return (
    <>
      {trouble && <TroubleBanner trouble={trouble} onRetry={camera.retry} />}
      {choices && (
        <Text variant="titleMedium" role="alert" style={styles.words}>
          {t('camera.whichCode')}
        </Text>
      )}
      {choices?.map((code) => (
        <Row key={code} icon="barcode" title={withoutGs1Marks(code)} onPress={() => camera.choose(code)} />
      ))}
      <View role="log">
        {answers
          .map((answer, index) => <Answer key={index} {...answer} isNewest={index === answers.length - 1} />)
          .slice(-SHOWN_ANSWERS)
          .reverse()}
      </View>
      {stage === 'live' && (
        <Muted style={styles.words}>
          {many ? `${t('camera.aim')} ${t('camera.again')}` : t('camera.aim')}
        </Muted>
      )}
      {stage === 'photo' && !trouble && !choices && (
        <Muted style={styles.words}>{t('camera.photoHint')}</Muted>
      )}
    </>
  );
}

function TroubleBanner({ trouble, onRetry }: { trouble: Trouble; onRetry(): void }): ReactElement {
  const text = t(`camera.trouble.${trouble}`);
  useAnnouncement(text);
  return (
    <View style={styles.words}>
      <Banner tone={trouble === 'refused' ? 'info' : 'red'} text={text}>
        {WORTH_RETRYING.includes(trouble) && (
          <Button kind="text" label={t('common.retry')} onPress={onRetry} />
        )}
      </Banner>
    </View>
  );
}

function Answer({ text, taken, isNewest }: ScanAnswer & { isNewest: boolean }): ReactElement {
  const colors = useColors();
  const { backgroundColor, color } = useTone(taken ? 'info' : 'amber');
  useAnnouncement(text);
  return (
    <View
      style={[
        styles.words,
        styles.answer,
        { borderColor: colors.outlineVariant },
        isNewest && { backgroundColor },
      ]}
    >
      <Icon name={taken ? 'check-bold' : 'alert'} color={color} />
      <Text variant={isNewest ? 'titleMedium' : 'bodyMedium'} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
});
