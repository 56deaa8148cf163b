import { sql } from 'kysely';
import { isLoopback } from '../http/encryption';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { digest } from './secrets';

const WINDOW_MS = 15 * 60_000;

/** What each window allows. */
const LIMITS = {
  guessesAtAccountFromAddress: 10,
  guessesAtAccount: 100,
  /** Past this an address may still try each account twice, so one bad machine does not lock out its office. */
  wrongPasswordsFromAddress: 100,
  guessesAtAccountFromSuspectAddress: 2,
  wrongCodesFromAddress: 50,
  registrationsFromAddress: 10,
};

/** A count within a window, kept in the database so that every process shares it. Its key reveals no one. */
class Tally {
  private readonly key: string;
  private resetAt = 0;

  constructor(
    private readonly services: Services,
    parts: string[],
    private readonly userId: string | null = null,
  ) {
    this.key = digest(parts.join('\n'));
  }

  /** Counts an attempt before it is judged, so that attempts sent together cannot all slip under a limit. */
  async add() {
    const { db, clock } = this.services;
    const { count, resetAt } = await db
      .insertInto('attempts')
      .values({ key: this.key, userId: this.userId, count: 1, resetAt: clock().getTime() + WINDOW_MS })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`${sql.ref('attempts.count')} + 1` }))
      .returning(['count', 'resetAt'])
      .executeTakeFirstOrThrow();
    this.resetAt = resetAt;
    return count;
  }

  async addWithin(limit: number) {
    if ((await this.add()) <= limit) return;
    const seconds = Math.max(1, Math.ceil((this.resetAt - this.services.clock().getTime()) / 1000));
    const minutes = Math.ceil(seconds / 60);
    const reason = `Too many attempts. Try again in ${minutes} minute${minutes > 1 ? 's' : ''}.`;
    throw new HttpError(429, 'too_many_attempts', reason, { 'retry-after': String(seconds) });
  }

  async read() {
    const { db } = this.services;
    return (await db.selectFrom('attempts').select('count').where('key', '=', this.key).executeTakeFirst())?.count ?? 0;
  }

  async clear() {
    await this.services.db.deleteFrom('attempts').where('key', '=', this.key).execute();
  }
}

const endOldWindows = ({ db, clock }: Services) =>
  db.deleteFrom('attempts').where('resetAt', '<=', clock().getTime()).execute();

interface Guess {
  secret: 'password' | 'code';
  address: string;
  email: string;
  /** Whose account it is, where known. A password reset lifts the limits on it. */
  userId?: string;
}

/** Runs the check of a password or a code, unless too many have failed. Only a check that throws is held against anyone. */
export async function limitGuesses<Result>(services: Services, guess: Guess, check: () => Promise<Result>) {
  const { secret, address, email, userId } = guess;
  await endOldWindows(services);
  const fromAddress = new Tally(services, [secret, 'address', address]);
  const atAccountFromAddress = new Tally(services, [secret, 'both', address, email], userId);
  const atAccount = new Tally(services, [secret, 'account', email], userId);
  const wrong = await fromAddress.read();
  if (secret === 'code' && wrong >= LIMITS.wrongCodesFromAddress) await fromAddress.addWithin(0);
  await atAccountFromAddress.addWithin(
    wrong >= LIMITS.wrongPasswordsFromAddress
      ? LIMITS.guessesAtAccountFromSuspectAddress
      : LIMITS.guessesAtAccountFromAddress,
  );
  await atAccount.addWithin(LIMITS.guessesAtAccount);
  const result = await check().catch(async (error: unknown) => {
    await fromAddress.add();
    throw error;
  });
  await atAccountFromAddress.clear();
  await atAccount.clear();
  return result;
}

/** The server's own machine is not limited. */
export async function limitRegistrations(services: Services, address: string) {
  if (isLoopback(address)) return;
  await endOldWindows(services);
  await new Tally(services, ['registration', address]).addWithin(LIMITS.registrationsFromAddress);
}
