const CAPACITY = 300;

/** Keeps the most recently used prepared statements. `release` frees one that is dropped. */
export function cacheStatements({ prepare, release = () => {} }) {
  const statements = new Map();

  function drop(sql) {
    const statement = statements.get(sql);
    return statements.delete(sql) && release(statement);
  }

  return {
    get(sql) {
      const statement = statements.get(sql) ?? prepare(sql);
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > CAPACITY) drop(statements.keys().next().value);
      return statement;
    },
    drop,
    dropAll: () => [...statements.keys()].map(drop),
  };
}
