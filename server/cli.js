#!/usr/bin/env node
import { InvalidArgumentError, program } from 'commander';
import { Refusal } from './refusals.js';
import { VERSION } from './version.js';

/** @param {string} text */
function wholeNumber(text) {
  if (!/^\d{1,7}$/.test(text)) throw new InvalidArgumentError('Give a whole number, such as 25.');
  return Number(text);
}

// Each command loads only when it is run, so that `--help` and mistakes answer at once.
program.name('craft-shop').description('Runs a craft supply store.').version(VERSION);

program
  .command('serve')
  .description('serve the API, and the website if it is built')
  .action(async () => {
    const { serve } = await import('./commands/serve.js');
    await serve();
  });

program
  .command('staff')
  .description('manage staff accounts')
  .command('add <email>')
  .description('create or promote a staff account; the password is prompted for, or piped in')
  .action(async (email) => (await import('./commands/addStaff.js')).addStaff(email));

program
  .command('import <file>')
  .description('import a Shopify, WooCommerce or Etsy catalog file')
  .option('--dry-run', 'report what would change, and change nothing')
  .option('--update-stock', "also set existing variants' stock from the file")
  .option('--untracked-stock <count>', 'starting stock where the file has no count', wholeNumber)
  .option('--copy-images', 'copy linked images into the store')
  .action(async (file, options) =>
    (await import('./commands/importCatalog.js')).importCatalog(file, options),
  );

program
  .command('export <file>')
  .description('write the catalog as a Shopify product CSV')
  .action(async (file) => (await import('./commands/exportCatalog.js')).exportCatalog(file));

program
  .command('backup <file>')
  .description('write the whole store, images included, to one file')
  .action(async (file) => (await import('./commands/backup.js')).backup(file));

program
  .command('restore <file>')
  .description('fill an empty store from a backup')
  .action(async (file) => (await import('./commands/restore.js')).restore(file));

program
  .command('check')
  .description('verify that stock, orders and payments agree')
  .action(async () => (await import('./commands/check.js')).check());

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a missing file or a full disk, explains itself.
  const { code, syscall, message } = /** @type {NodeJS.ErrnoException} */ (error);
  const isExpected = error instanceof Refusal || syscall || code === 'SQLITE_FULL';
  console.error(isExpected ? message : error);
  process.exitCode = 1;
}
