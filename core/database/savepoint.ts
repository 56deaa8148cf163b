import { sql, type Kysely } from 'kysely';
import { runPrepared } from './prepared';

/** A failure, such as a full disk, ended the whole transaction. Nothing more may be run in it. */
class TransactionLostError extends Error {}

/** Runs `work` inside an open transaction so that a throw undoes only its own writes. */
export async function underSavepoint<Schema, Result>(db: Kysely<Schema>, work: () => Promise<Result>) {
  const run = (statement: string) =>
    runPrepared(db, statement, () => ({ compile: () => sql.raw(statement).compile(db) }), []);
  await run('savepoint item');
  try {
    const result = await work();
    await run('release savepoint item');
    return result;
  } catch (error) {
    try {
      await run('rollback to savepoint item');
      await run('release savepoint item');
    } catch {
      throw new TransactionLostError('The transaction was lost', { cause: error });
    }
    throw error;
  }
}
