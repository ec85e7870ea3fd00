// The part of expo-sqlite that the app uses, on a real SQLite in memory.
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

const opening = initSqlJs().then(({ Database }) => new Database());

export async function openDatabaseAsync() {
  const database = await opening;
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => void database.run(sql, parameters),

    async getAllAsync(sql, parameters) {
      const [{ columns = [], values = [] } = {}] = database.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, at) => [column, row[at]])));
    },

    async withTransactionAsync(task) {
      database.run("BEGIN");
      try {
        await task();
        database.run("COMMIT");
      } catch (error) {
        database.run("ROLLBACK");
        throw error;
      }
    },
  };
}
