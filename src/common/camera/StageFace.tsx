import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { t } from '@/i18n/t';
import { cameraWays } from '@/platform/camera/ways';
import { Icon } from '@/ui/controls/Icon';
import { Spinner } from '@/ui/controls/Spinner';
import { darkTheme, RADIUS, space } from '@/ui/theme';

import { photoLabel, type Camera } from './useCamera';

const { background, onBar, primary, onPrimary } = darkTheme.colors;
const CORNERS_AND_CROSS = 'M4 22V4H22 M78 4H96V22 M96 78V96H78 M22 96H4V78 M43 50H57 M50 43V57';

/** What is drawn over the camera page. Touches go through to the page, unless photos come from the picker. */
export function StageFace({ camera: { stage, openPicker } }: { camera: Camera }): ReactElement {
  if (stage === 'photo' && cameraWays().photoFrom === 'picker')
    return (
      <TouchableRipple role="button" aria-label={photoLabel()} onPress={openPicker} style={styles.face}>
        <PhotoSign />
      </TouchableRipple>
    );
  return (
    <View style={[styles.face, styles.untouchable]}>
      {stage === 'waiting' && <Spinner size="large" color={primary} aria-label={t('camera.waiting')} />}
      {stage === 'photo' && <PhotoSign />}
      {stage === 'broken' && <Icon name="camera-off-outline" size={48} color={onBar} />}
      {stage === 'live' && (
        <Svg aria-hidden width="70%" height="70%" viewBox="0 0 100 100" fill="none" strokeLinecap="square">
          <Path d={CORNERS_AND_CROSS} stroke={background} strokeWidth={2.6} />
          <Path d={CORNERS_AND_CROSS} stroke={primary} strokeWidth={1.4} />
        </Svg>
      )}
    </View>
  );
}

function PhotoSign(): ReactElement {
  return (
    <View aria-hidden style={styles.sign}>
      <Icon name={cameraWays().photoFrom === 'cameraApp' ? 'camera' : 'image'} size={40} color={onPrimary} />
      <Text variant="titleMedium" style={styles.label}>
        {photoLabel()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  sign: {
    maxWidth: '85%',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    borderRadius: RADIUS,
    backgroundColor: primary,
  },
  label: { color: onPrimary, textAlign: 'center' },
});
