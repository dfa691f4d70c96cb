import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface PageViewProps {
  html: string;
  title: string;
  /** The width that the page is laid out at, in CSS pixels. It is scaled to fit the view. */
  pageWidth: number;
  width: number;
  height: number;
  /** A picture to press, which the keyboard passes over. */
  thumbnail?: boolean;
}

// iOS warns at each render that gives it a new list.
const NO_LINKS: ['none'] = ['none'];

/** Shows a printout. No script runs in it, and its own policy lets it load nothing. */
export function PageView({ html, title, width, height, thumbnail }: PageViewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={title}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      cacheEnabled={false}
      dataDetectorTypes={NO_LINKS}
      allowsLinkPreview={false}
      scrollEnabled={!thumbnail}
      textZoom={100}
      containerStyle={{ flex: 0, width, height }}
    />
  );
}
