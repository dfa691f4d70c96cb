#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { appFiles, BUILD_FOLDER, listen } from './server.js';

const DEFAULT_PORT = 4780;
const USAGE = `Usage: gate-pass [--port N]

Serves Gate Pass to the browser on this computer, and to no other.

  --port N    The port, from 1 to 65535 (default ${DEFAULT_PORT}). The browser keeps separate books
              for each port, so always use the same one.
  --version   Show the version.
  --help      Show this text.`;

/** @type {(message: string, status?: number) => never} */
function fail(message, status = 1) {
  console.error(`gate-pass: ${message}`);
  process.exit(status);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string' },
        version: { type: 'boolean' },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    fail(`${/** @type {Error} */ (error).message}\n\n${USAGE}`, 2);
  }
}

/** @param {string} text */
function readPort(text) {
  const port = /^\d{1,5}$/.test(text) ? Number(text) : 0;
  if (port < 1 || port > 65535) fail(`--port needs a whole number from 1 to 65535, not "${text}".`, 2);
  return port;
}

/** @param {number} port */
async function serve(port) {
  if (!existsSync(join(BUILD_FOLDER, 'index.html')))
    fail('the app has not been built. Run "npm run build:web".');
  try {
    const { origin } = await listen(appFiles(BUILD_FOLDER), port);
    console.log(`Gate Pass is at ${origin}\nThe books are kept in the browser. Press Ctrl+C to stop.`);
  } catch (error) {
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (error);
    if (code === 'EADDRINUSE')
      fail(
        `port ${port} is in use. Gate Pass may be running already. Another --port works too, but has its own books.`,
      );
    fail(code === 'EACCES' ? `port ${port} is not open to this user. Choose one above 1023.` : message);
  }
}

const { help, version, port = String(DEFAULT_PORT) } = readOptions();
if (help) console.log(USAGE);
else if (version)
  console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
else await serve(readPort(port));
