#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '#package' with { type: 'json' };
import { OperatorError } from './platform/operator-error';

process.on('uncaughtException', (error) => {
  console.error(error instanceof OperatorError ? error.message.replace(/\s+/g, ' ') : error);
  process.exit(1);
});

// Each command is imported when it runs, so that none pays for another's libraries.
const trades = new Command('trades').description('Trades Project Invoicing').version(manifest.version);

trades
  .command('serve')
  .description('run the server, with its settings from the environment')
  .action(async () => (await import('./commands/serve')).serve());

trades
  .command('demo')
  .description('run the server on an invented firm, in a folder of its own')
  .action(async () => (await import('./commands/demo')).demo());

trades
  .command('preview <file>')
  .description('work out the totals of a document in a JSON file, without a database')
  .option('--out <folder>', 'also write it there as document.pdf')
  .action(async (file: string, { out }: { out?: string }) => (await import('./commands/preview')).preview(file, out));

trades
  .command('user')
  .description('look after accounts')
  .command('reset-link <email>')
  .description('print a link with which that account chooses a new password')
  .action(async (email: string) => (await import('./commands/reset-link')).printResetLink(email));

await trades.parseAsync();
