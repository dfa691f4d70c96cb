// Installs the package outside the checkout, from a tarball and from a git URL, and checks what each serves.
// The git URL gives the last commit, not uncommitted changes.
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { listen } from '../bin/server.js';

// Without npm's variables from this run, the installs behave as if typed in a terminal.
const env = /** @type {NodeJS.ProcessEnv} */ (
  Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_(registry|cache))|INIT_CWD)/.test(name)),
  )
);

/** @type {(args: string[], cwd: string) => void} */
const npm = (args, cwd) =>
  void execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

/** @param {string} origin */
async function checkEveryFileIsServed(origin) {
  assert.match(await (await fetch(origin)).text(), /<title>Gate Pass</);
  const worker = await (await fetch(`${origin}/service-worker.js`)).text();
  const paths = [...worker.matchAll(/url:"(\/[^"]+)"/g)].map(([, path]) => path);
  assert.ok(
    paths.some((path) => path?.endsWith('.wasm')),
    'SQLite is not among the files',
  );
  for (const path of paths) {
    const response = await fetch(`${origin}${path}`);
    assert.equal(response.status, 200, `${path} is not served`);
    await response.arrayBuffer();
  }
  return paths.length;
}

/** @type {(source: string, project: string) => Promise<void>} */
async function checkInstall(source, project) {
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{ "private": true }');
  npm(['install', '--no-audit', '--no-fund', source], project);

  const squatter = await listen(() => {}, 0);
  const args = ['--no', '--', 'gate-pass', '--port', String(squatter.port)];
  const refused = spawnSync('npx', args, { cwd: project, env, encoding: 'utf8', timeout: 60_000 });
  await squatter.close();
  assert.match(refused.stderr, /is in use/);

  // In a process group of its own, because npx does not pass every signal on.
  const server = spawn('npx', args, {
    cwd: project,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const [greeting] = await once(server.stdout, 'data', { signal: AbortSignal.timeout(60_000) });
    assert.ok(String(greeting).includes(squatter.origin));
    console.log(`${source}: serves the app and its ${await checkEveryFileIsServed(squatter.origin)} files`);
  } finally {
    if (server.pid) process.kill(-server.pid);
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'gate-pass-install-'));
try {
  npm(['pack', '--pack-destination', scratch], '.');
  await checkInstall(join(scratch, String(readdirSync(scratch)[0])), join(scratch, 'from-tarball'));
  await checkInstall(`git+${pathToFileURL('.')}`, join(scratch, 'from-git'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
