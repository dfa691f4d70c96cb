import * as original from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

export * from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const FLAGS = original.SQLITE_DESERIALIZE_RESIZEABLE | original.SQLITE_DESERIALIZE_FREEONCLOSE;

/**
 * expo-sqlite passes each of `sqlite3_deserialize`'s 64-bit sizes as one argument, where its build takes two halves.
 * The flags are lost, so a database opened from bytes is never freed, and one that grows overwrites other memory.
 */
export function Factory(module) {
  const open = module.cwrap('sqlite3_deserialize', 'number', [
    'number',
    'string',
    ...Array(6).fill('number'),
  ]);
  const api = original.Factory(module);
  const { SQLITE_NULL, SQLITE_TEXT, SQLITE_BLOB } = original;

  // The library's own way checks the statement three times for each value, which is much of a long report's time.
  function valueOf(statement, column) {
    const type = module._sqlite3_column_type(statement, column);
    if (type === SQLITE_NULL) return null;
    if (type === SQLITE_TEXT) return module.UTF8ToString(module._sqlite3_column_text(statement, column));
    if (type === SQLITE_BLOB) return api.column_blob(statement, column).slice();
    return module._sqlite3_column_double(statement, column);
  }

  return Object.assign(api, {
    row(statement) {
      const values = [];
      const columns = module._sqlite3_data_count(statement);
      while (values.length < columns) values.push(valueOf(statement, values.length));
      return values;
    },
    deserialize(database, schema, bytes) {
      const size = bytes.byteLength;
      const address = module._sqlite3_malloc(size);
      if (size > 0 && !address) throw new Error('There is too little memory to open the database');
      module.HEAPU8.set(bytes, address);
      const code = open(database, schema, address, size, 0, size, 0, FLAGS);
      if (code !== original.SQLITE_OK)
        throw new Error(`Error code ${code}: the database could not be opened`);
    },
  });
}
