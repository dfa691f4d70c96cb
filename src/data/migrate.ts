import { transaction, type Connection } from './connection';

/** "GATE" in ASCII. It tells this app's databases from other SQLite files. */
export const APPLICATION_ID = 0x47415445;

/** Brings a database up to date in one transaction. Its `user_version` is the number of migrations applied. */
export async function migrate(connection: Connection, migrations: readonly string[]): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version'))[0]?.[0]);
  if (version < migrations.length) {
    // With foreign keys on, rebuilding a table would cascade.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await transaction(connection, async () => {
      for (const migration of migrations.slice(version)) await connection.exec(migration);
      const broken = await connection.query('PRAGMA foreign_key_check');
      if (broken.length > 0) throw new Error('A migration broke a foreign key');
      await connection.exec(
        `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${migrations.length}`,
      );
    });
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}
