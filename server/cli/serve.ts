import { buildApp } from '../app';
import { openEngine } from '../database/open';
import { refusePlainListener } from '../http/encryption';
import type { App } from '../http/routes';
import { prune } from '../prune';
import { createServices } from '../services';
import type { Settings } from '../settings';

const PRUNE_EVERY_MS = 3_600_000;
const SHUTDOWN_GRACE_MS = 20_000;

/** Stops taking requests and lets those under way finish. */
async function shutDown(app: App) {
  // A kept-alive connection that falls idle after this point would otherwise hold the server open.
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweeping);
  clearTimeout(deadline);
}

/** Starts the server, and stops it cleanly on SIGINT or SIGTERM. */
export async function serve(settings: Settings, webRoot: string) {
  refusePlainListener(settings);
  const services = createServices(await openEngine(settings), settings);
  // JSON lines on standard output. At this level no request is logged, so neither are addresses or names.
  const app = await buildApp(services, { webRoot, logger: { level: 'warn' } });
  const tidy = () => prune(services).catch((err: unknown) => app.log.error({ err }, 'pruning failed'));
  const pruning = setInterval(tidy, PRUNE_EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(pruning);
    await services.db.destroy();
  });
  await tidy();
  const address = await app.listen({ port: settings.port, host: settings.host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(app));
  console.log(`Sales CRM is running at ${address}`);
  return { app, address };
}
