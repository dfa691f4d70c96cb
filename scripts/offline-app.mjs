import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { buildSync } from 'esbuild';

const WORKER = 'service-worker.js';
// With this the browser itself refuses any request beyond the app's own files.
const POLICY = [
  "default-src 'self' data: blob:",
  "script-src 'self' blob: 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "form-action 'none'",
].join('; ');

/**
 * Adds what only a release build may have: the development server needs scripts that the policy forbids,
 * and a service worker would hide its changes.
 * @param {string} folder
 */
export function addReleaseTags(folder) {
  const page = join(folder, 'index.html');
  const tags = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" /><script src="/install.js" defer></script>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', `${tags}<title>`));
}

/**
 * Writes a service worker that keeps every file of the build, so that the app starts with its server gone.
 * @param {string} folder
 */
export function writeServiceWorker(folder) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path !== WORKER && statSync(join(folder, path)).isFile())
    .sort()
    .map((path) => ({
      url: `/${path.replaceAll(sep, '/')}`,
      revision: createHash('sha256')
        .update(readFileSync(join(folder, path)))
        .digest('hex')
        .slice(0, 16),
    }));
  buildSync({
    entryPoints: [`web/${WORKER}`],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
