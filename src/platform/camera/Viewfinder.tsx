import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { CameraPage, PageEvent, Report } from './messages';

export interface ViewfinderProps {
  /** Takes commands once the page has reported that it is ready. */
  ref: Ref<CameraPage>;
  onEvent: Report;
}

/** Only a secure origin may use the camera. Nothing is loaded from it. */
const ORIGIN = 'https://localhost/';

/** The camera page. Hermes has no WebAssembly, so on a phone it runs in a web view. */
export function Viewfinder({ ref, onEvent }: ViewfinderProps): ReactElement | null {
  const view = useRef<ComponentRef<typeof WebView>>(null);
  const [source, setSource] = useState<{ html: string; baseUrl: string }>();
  useEffect(
    () => void import('web-view-pages/camera').then(({ html }) => setSource({ html, baseUrl: ORIGIN })),
    [],
  );
  useImperativeHandle(
    ref,
    () => ({
      send: (command) => view.current?.injectJavaScript(`cameraPage.send(${JSON.stringify(command)}); true`),
    }),
    [],
  );
  const lost = (): void => onEvent({ type: 'broken', reason: 'The web view stopped' });
  if (!source) return null;
  return (
    <WebView
      ref={view}
      source={source}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as PageEvent)}
      onError={lost}
      onRenderProcessGone={lost}
      onContentProcessDidTerminate={lost}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      // The system asks once for the app. Without this, iOS would ask again for the page at every opening.
      mediaCapturePermissionGrantType="grant"
      domStorageEnabled={false}
      cacheEnabled={false}
      scrollEnabled={false}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
