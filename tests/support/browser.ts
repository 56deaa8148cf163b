import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { phone } from './chromium';
import { Phone } from './Phone';
import { startServer } from './server';

export { expect };

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer({ webRoot: resolve('dist/web') });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  firm: async ({ server }, provide) => provide(await server.firm()),

  /** Console errors and calls to other hosts. Any that a test leaves here fail it. */
  faults: async ({ browserName: _ }, provide) => {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  /** Opens a new browser that reports to `faults`, signed in as `user` if one is given. */
  phoneOf: async ({ browser, server, faults }, provide) => {
    const contexts = [];
    await provide(async (user, options = {}) => {
      const context = await browser.newContext({ ...phone, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      // Chromium logs each refused or blocked request itself.
      context.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !message.text().startsWith('Failed to load resource') &&
          faults.push(message.text()),
      );
      context.on(
        'request',
        (request) =>
          /^https?:/.test(request.url()) &&
          new URL(request.url()).hostname !== '127.0.0.1' &&
          faults.push(request.url()),
      );
      const app = new Phone(await context.newPage(), user?.address ?? server.address);
      await (user ? app.signIn(user) : app.open());
      return app;
    });
    for (const context of contexts) await context.close();
  },
});
