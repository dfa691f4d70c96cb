import wasmBytes from 'zxing-wasm/reader/zxing_reader.wasm';

import { openPage } from './page.web';
import type { CameraPage } from '../messages';

// The script of the page that a phone's web view loads. config/web-view-pages.js puts the decoder's bytes inside it.

declare const window: { cameraPage: CameraPage; ReactNativeWebView: { postMessage(json: string): void } };

window.cameraPage = openPage(document.body, { wasmBinary: wasmBytes as unknown as ArrayBuffer }, (event) =>
  window.ReactNativeWebView.postMessage(JSON.stringify(event)),
);
