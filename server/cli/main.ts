#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { readSettings } from '../settings';

// This file runs bundled, as dist/server/main.js, beside dist/web.
const webRoot = fileURLToPath(new URL('../web', import.meta.url));

program.name('sales-crm').description('An offline-first sales CRM, on a server you run yourself.');

program
  .command('serve')
  .description('serve the API and the app')
  .action(async () => void (await (await import('./serve')).serve(readSettings(process.env), webRoot)));

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
