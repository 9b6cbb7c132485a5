import fs from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely';
import { Refusal } from '../../refusals.js';

const provider = new FileMigrationProvider({
  fs,
  // The provider imports what `join` returns, and on Windows only a URL can be imported.
  path: { join: (folder, name) => pathToFileURL(`${folder}/${name}`).href },
  migrationFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
});

/**
 * Applies the missing migrations, all or none. Several processes may call this at once.
 * @param {import('./database.js').Database} db
 */
export async function migrate(db) {
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Refusal(
      409,
      'newer_database',
      'This database was written by a newer release of craft-shop. It has not been changed. Upgrade craft-shop to open it.',
    );
  }
  throw error;
}
