import { CompiledQuery, Kysely } from 'kysely';
import { expect, test } from 'vitest';
import { sqliteDialect } from './sqliteDialect';

/** A connection that answers a moment later, and logs each statement's start and end. */
function slowDatabase() {
  const log = [];
  const db = new Kysely({
    dialect: sqliteDialect({
      async query(sql) {
        log.push(`${sql} (`);
        await new Promise((resolve) => setTimeout(resolve));
        log.push(`) ${sql}`);
        if (sql.includes('broken')) throw new Error(sql);
        return [];
      },
      close: () => void log.push('closed'),
    }),
  });
  return { db, log, run: (sql, on = db) => on.executeQuery(CompiledQuery.raw(sql)) };
}

const alone = (...statements) => statements.flatMap((sql) => [`${sql} (`, `) ${sql}`]);

test('reads overlap, but never pass a write that was asked for first', async () => {
  const { log, run } = slowDatabase();
  await Promise.all(['select 1', 'select 2', 'update', 'select 3'].map((sql) => run(sql)));
  expect(log).toEqual(['select 1 (', 'select 2 (', ') select 1', ') select 2', ...alone('update', 'select 3')]);
});

test('a read never sees into a transaction', async () => {
  const { db, log, run } = slowDatabase();
  let outside;
  await Promise.all([
    run('select before'),
    db.transaction().execute(async (inside) => {
      outside = run('select outside');
      await run('insert', inside);
      await run('select inside', inside);
    }),
  ]);
  await outside;
  expect(log).toEqual(alone('select before', 'begin immediate', 'insert', 'select inside', 'commit', 'select outside'));
});

test('a failure gives up its turn, and closing waits for what is under way', async () => {
  const { db, log, run } = slowDatabase();
  await expect(run('select broken')).rejects.toThrow();
  await expect(db.transaction().execute((inside) => run('broken', inside))).rejects.toThrow();
  await Promise.all([run('select last'), new Promise((resolve) => setTimeout(resolve)).then(() => db.destroy())]);
  expect(log).toEqual([...alone('select broken', 'begin immediate', 'broken', 'rollback', 'select last'), 'closed']);
});
