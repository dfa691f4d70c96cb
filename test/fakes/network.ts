/** Every attempt to reach a network since the last test ended, or since before the app was loaded. A test fails on any. */
export const networkCalls: string[] = [];

export function watchNetwork() {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    function refuse(address?: unknown) {
      networkCalls.push(`${name} ${address ?? ''}`.trim());
      throw new TypeError('Network request failed');
    }
    Object.defineProperty(globalThis, name, { value: refuse, configurable: true, writable: true });
  }
}
