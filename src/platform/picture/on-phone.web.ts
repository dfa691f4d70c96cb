import { drawPicture } from './draw.web';
import type { PictureJob } from './job';

// The script of the page that a phone's web view loads. config/web-view-pages.js builds it.

declare const window: {
  drawPicture(job: PictureJob): void;
  ReactNativeWebView: { postMessage(json: string): void };
};

window.drawPicture = async (job) =>
  window.ReactNativeWebView.postMessage(JSON.stringify(await drawPicture(job)));
