import { buildApp } from '../app';
import { openEngine } from '../database/open';
import { refusePlainListener } from '../http/encryption';
import { createServices } from '../services';
import type { Settings } from '../settings';

/** Starts the server, and stops it cleanly on SIGINT or SIGTERM. */
export async function serve(settings: Settings, webRoot: string) {
  refusePlainListener(settings);
  const engine = await openEngine(settings);
  const app = await buildApp(createServices(engine, settings), { webRoot, logger: { level: 'warn' } });
  app.addHook('onClose', () => engine.db.destroy());
  const address = await app.listen({ port: settings.port, host: settings.host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(`Sales CRM is running at ${address}`);
  return { app, address };
}
