const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

const ROOT = join(__dirname, '..');
const SCRIPTS = {
  camera: 'src/platform/camera/page/on-phone.web.ts',
  picture: 'src/platform/picture/on-phone.web.ts',
};
// A page can load nothing. Web views from before 2022 run WebAssembly only under 'unsafe-eval'.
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

/** A page that phones scan or draw with, as one text that holds its script and any WebAssembly. */
function webViewPage(name) {
  const { outputFiles } = buildSync({
    entryPoints: [join(ROOT, SCRIPTS[name])],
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

/** Writes the pages as a package for Metro to bundle, and gives its folder. */
function writeWebViewPages() {
  const folder = join(ROOT, '.cache/web-view-pages');
  mkdirSync(folder, { recursive: true });
  for (const name of Object.keys(SCRIPTS))
    writeFileSync(join(folder, `${name}.js`), `exports.html = ${JSON.stringify(webViewPage(name))};`);
  return folder;
}

module.exports = { webViewPage, writeWebViewPages };
