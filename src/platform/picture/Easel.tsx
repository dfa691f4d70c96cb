import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { Drawn, EaselProps } from './job';

/** Draws one picture, unseen. A phone has no canvas, so it uses a web view's. */
export function Easel({ job, onDone }: EaselProps): ReactElement | null {
  const view = useRef<ComponentRef<typeof WebView>>(null);
  const [source, setSource] = useState<{ html: string }>();
  useEffect(() => void import('web-view-pages/picture').then(({ html }) => setSource({ html })), []);
  const lost = (): void => onDone({ reason: 'The web view stopped' });
  if (!source) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        ref={view}
        source={source}
        onLoad={() => view.current?.injectJavaScript(`drawPicture(${JSON.stringify(job)}); true`)}
        onMessage={({ nativeEvent }) => onDone(JSON.parse(nativeEvent.data) as Drawn)}
        onError={lost}
        onRenderProcessGone={lost}
        onContentProcessDidTerminate={lost}
        domStorageEnabled={false}
        cacheEnabled={false}
        textZoom={100}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
