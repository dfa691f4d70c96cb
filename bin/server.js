const { once } = require('node:events');
const { createServer } = require('node:http');
const { join } = require('node:path');
const serveFiles = require('serve-handler');

const BUILD_FOLDER = join(__dirname, '../dist');
const LOOPBACK = '127.0.0.1';

/**
 * @typedef {import('node:http').RequestListener} RequestListener
 * @param {string} folder
 * @returns {RequestListener}
 */
function appFiles(folder) {
  return (request, response) =>
    serveFiles(request, response, {
      public: folder,
      cleanUrls: false,
      directoryListing: false,
      etag: true,
      headers: [{ source: '**', headers: [{ key: 'Cache-Control', value: 'no-cache' }] }],
      // Any address opens the app, but a missing script stays missing.
      rewrites: [
        { source: request.headers.accept?.includes('text/html') ? '**' : '/', destination: '/index.html' },
      ],
    });
}

/**
 * Serves on loopback only. Port 0 takes a free one.
 * @param {RequestListener} respond
 * @param {number} port
 */
async function listen(respond, port) {
  const server = createServer().listen(port, LOOPBACK);
  await once(server, 'listening');
  const address = /** @type {import('node:net').AddressInfo} */ (server.address());
  const url = new URL(`http://${LOOPBACK}:${address.port}`);

  server.on('request', (request, response) => {
    // A browser keeps data by origin, so under a second name, such as localhost, the books would look empty.
    if (request.headers.host === url.host) respond(request, response);
    else response.writeHead(307, { Location: url.origin }).end();
  });

  async function close() {
    const closed = new Promise((resolve) => server.close(resolve));
    server.closeAllConnections();
    await closed;
  }
  return { origin: url.origin, port: address.port, close };
}

module.exports = { appFiles, BUILD_FOLDER, listen };
