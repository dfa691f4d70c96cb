const DATABASE = 'gate-pass-keys';
const STORE = 'keys';
const NAME = 'signing';

function inStore<T>(mode: IDBTransactionMode, ask: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  return new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open(DATABASE);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  }).then((database) =>
    new Promise<T>((resolve, reject) => {
      const transaction = database.transaction(STORE, mode, { durability: 'strict' });
      const request = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    }).finally(() => database.close()),
  );
}

export const keyFile = {
  read: (): Promise<Uint8Array | undefined> => inStore('readonly', (store) => store.get(NAME)),
  async write(key: Uint8Array): Promise<void> {
    await inStore('readwrite', (store) => store.put(key, NAME));
  },
};
