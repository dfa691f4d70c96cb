import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { t } from '@/i18n/t';
import { PageView } from '@/platform/exchange/PageView';
import { previewOf, type Preview } from '@/printouts/layout/preview';
import type { Printout } from '@/printouts/layout/printout';
import { Icon } from '@/ui/controls/Icon';
import { Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import { Stage } from './Stage';

/** A slip is shown a little larger than life, and no more of it than fits a screen. */
const MOST_SCALE = 1.25;
const MOST_HEIGHT = 900;

function fit(preview: Preview, room: number): number {
  return Math.floor(Math.min(room, preview.width * MOST_SCALE));
}

/** The first page as it will print. Pressing it opens every page, to scroll and zoom. */
export function PrintoutPreview({ printout, paper }: { printout: Printout; paper: string }): ReactElement {
  const colors = useColors();
  const [room, setRoom] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const preview = useMemo(() => previewOf(printout), [printout]);
  const width = fit(preview, room - 2);
  const height = Math.min(MOST_HEIGHT, Math.floor((preview.height * width) / preview.width));
  const title = t('printing.preview.title');
  const page = { html: preview.html, pageWidth: preview.width, title };
  const caption = t('printing.preview.pages', { paper, count: preview.pages });
  return (
    <View onLayout={(event) => setRoom(event.nativeEvent.layout.width)}>
      <Pressable
        role="button"
        aria-label={t('printing.preview.enlarge')}
        onPress={() => setEnlarged(true)}
        style={({ pressed }) => [styles.preview, pressed && styles.pressed]}
      >
        {width > 0 && (
          <View aria-hidden style={[styles.sheet, { borderColor: colors.outline }]}>
            <PageView {...page} thumbnail width={width} height={height} />
          </View>
        )}
        <View style={styles.caption}>
          <Icon name="magnify-plus-outline" />
          <Muted>{caption}</Muted>
        </View>
      </Pressable>
      {enlarged && (
        <Stage title={title} subtitle={caption} onClose={() => setEnlarged(false)}>
          {(stage) => <PageView {...page} width={fit(preview, stage.width)} height={stage.height} />}
        </Stage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.8 },
  sheet: { borderWidth: 1, pointerEvents: 'none' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
