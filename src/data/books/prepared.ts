import type { Db } from './books';

/**
 * Builds a query of fixed shape once for each database, with `sql.placeholder` where its values go.
 * Drizzle takes longer to build a short query than SQLite takes to run it.
 */
export function prepared<Query>(build: (db: Db) => { prepare(): Query }): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db).prepare();
    built.set(db, query);
    return query;
  };
}
