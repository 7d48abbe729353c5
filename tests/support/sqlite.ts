import Sqlite from 'libsql';

/** The device's SQLite under Node, in memory or in a file. */
export function openSqlite(path = ':memory:') {
  const db = new Sqlite(path);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, parameters) => db.prepare(sql).run(parameters),
    getAllAsync: async (sql) => db.prepare(sql).all(),
    closeAsync: async () => db.close(),
  };
}
