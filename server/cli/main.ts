#!/usr/bin/env node
// First, since it compiles only the schemas that are declared after it.
import 'zod/compile';
import { fileURLToPath } from 'node:url';
import { importKinds } from '@sales-crm/core/transfer/contract';
import { Argument, Option, program } from 'commander';
import { readSettings } from '../settings';

// This file runs bundled, as dist/server/main.js, beside dist/web.
const webRoot = fileURLToPath(new URL('../web', import.meta.url));

program.name('sales-crm').description('An offline-first sales CRM, on a server you run yourself.');

program
  .command('serve')
  .description('serve the API and the app')
  .action(async () => void (await (await import('./serve')).serve(readSettings(process.env), webRoot)));

program
  .command('import')
  .description('import a CSV file or an Excel workbook')
  .addArgument(new Argument('<list>').choices(importKinds))
  .argument('<file>')
  .option('--as <email>', 'the user who imports')
  .option('--dry-run', 'print the rows as read, as JSON, and save nothing')
  .addOption(new Option('--duplicates <action>', 'for records that exist').choices(['skip', 'update']).default('skip'))
  .addOption(new Option('--decimal <mark>', 'the decimal mark in numbers').choices(['.', ',']))
  .addOption(new Option('--dates <order>', 'whether the day or the month comes first').choices(['dmy', 'mdy']))
  .option('--encoding <name>', 'of a CSV file, such as windows-1252', 'utf-8')
  .option('--sheet <name>', 'of a workbook')
  .option('--column <header=field...>', 'what a column holds; with no field it is left out')
  .option('--value <topic:value=meaning...>', 'what an unknown stage, status, source, owner or role means')
  .action(async (kind, file, options) => (await import('./import')).importFile(kind, file, options));

program
  .command('backup')
  .argument('<file>')
  .description('write the whole database to a file; servers can keep running')
  .action(async (file: string) => (await import('./backupCommands')).backupCommand(readSettings(process.env), file));

program
  .command('restore')
  .argument('<file>')
  .description('fill an empty database, SQLite or PostgreSQL, from a backup')
  .option('--skip-numbers <count>', 'how far quotation and order numbers skip ahead', '1000')
  .action(async (file: string, { skipNumbers }: { skipNumbers: string }) =>
    (await import('./backupCommands')).restoreCommand(readSettings(process.env), file, skipNumbers),
  );

program
  .command('reset-password')
  .description('print a one-time code with which a user sets a new password')
  .argument('<email>')
  .action(async (email: string) => (await import('./resetPassword')).resetPassword(readSettings(process.env), email));

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
