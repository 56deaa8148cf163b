import type { Compilable, CompiledQuery, Kysely } from 'kysely';

const MAX_COMPILED = 2000;
const compiledByEngine = new WeakMap<object, Map<string, CompiledQuery>>();

/**
 * Runs a query of the write path, compiling it once per `key`: building SQL costs more than running it.
 * `parameters` replace the ones that `build` bound, in order.
 */
export async function runPrepared<Schema, Result>(
  db: Kysely<Schema>,
  key: string,
  build: () => Compilable<Result>,
  parameters: readonly unknown[],
): Promise<Result[]> {
  const executor = db.getExecutor();
  const { adapter } = executor;
  let compiled = compiledByEngine.get(adapter);
  if (!compiled) compiledByEngine.set(adapter, (compiled = new Map()));
  let query = compiled.get(key);
  // Callers choose which fields an update sets, so there is no end to the keys.
  if (compiled.size > MAX_COMPILED) compiled.clear();
  if (!query) compiled.set(key, (query = build().compile()));
  const bound = { sql: query.sql, query: query.query, queryId: query.queryId, parameters };
  return (await executor.provideConnection((connection) => connection.executeQuery<Result>(bound))).rows;
}
