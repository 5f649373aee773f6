// Compiles each SQL text once. Compiling costs more than most of our statements, and two calls to the native side.

/** `connection` is expo-sqlite's. Calls must not overlap, since a statement has one cursor. */
export function keepStatements(connection) {
  const kept = new Map();

  async function execute(sql, params, take) {
    if (!kept.has(sql)) kept.set(sql, await connection.prepareAsync(sql));
    const statement = kept.get(sql);
    try {
      return await take(await statement.executeAsync(params));
    } catch (error) {
      // One that stopped halfway could hold a lock. Finalizing it only repeats the error.
      kept.delete(sql);
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  return {
    exec: (script) => connection.execAsync(script),
    /** Always reads to the end: an unfinished query would keep the write-ahead log from being emptied. */
    all: (sql, params = []) => execute(sql, params, (result) => result.getAllAsync()),
    /** Resolves to the number of rows changed. */
    run: (sql, params = []) => execute(sql, params, ({ changes }) => changes),
  };
}
