const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

const ROOT = join(__dirname, '..');
// The page can load nothing. Web views from before 2022 run WebAssembly only under 'unsafe-eval'.
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
].join('; ');
// A web view too old for the script says so, where the app would otherwise wait for ever.
const ON_ERROR = `onerror = function (reason) {
  ReactNativeWebView.postMessage(JSON.stringify({ type: 'broken', reason: String(reason) }));
};`;

/** The page that phones scan with, as one text that holds its script and the decoder. */
function cameraPage() {
  const { outputFiles } = buildSync({
    entryPoints: [join(ROOT, 'src/platform/camera/page/on-phone.web.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
    loader: { '.wasm': 'binary' },
  });
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>html, body { height: 100%; margin: 0; overflow: hidden }</style>
<body><script>${ON_ERROR}</script><script>${outputFiles[0].text}</script></body>`;
}

/** Writes the page as a package for Metro to bundle, and gives its folder. */
function writeCameraPage() {
  const folder = join(ROOT, '.cache/camera-page');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'index.js'), `exports.html = ${JSON.stringify(cameraPage())};`);
  return folder;
}

module.exports = { cameraPage, writeCameraPage };
