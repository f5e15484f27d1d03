const CAPACITY = 300;

/** Keeps the most recently used prepared statements. `release` frees one that is dropped. */
export function cacheStatements({ prepare, release = () => {} }) {
  const statements = new Map();
  return {
    get(sql) {
      const statement = statements.get(sql) ?? prepare(sql);
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > CAPACITY) {
        const [[oldestSql, oldest]] = statements;
        statements.delete(oldestSql);
        release(oldest);
      }
      return statement;
    },
    forget: (sql) => statements.delete(sql),
  };
}
