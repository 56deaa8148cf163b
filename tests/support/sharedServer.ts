import { afterAll } from 'vitest';
import { startServer } from './server';

/** One server for a whole test file. Each test makes its own firm on it. */
export async function sharedServer(options = {}) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}
