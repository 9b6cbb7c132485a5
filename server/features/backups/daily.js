/** @import { Shop } from '../../shop.js' */
import { execFile } from 'node:child_process';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { perShop, timestamp } from '../../shop.js';
import { alertStaff } from '../notices/alerts.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));
const DAILY_FILE = /^\d{4}-\d\d-\d\d\.backup$/;
/** A backup is written twice on its way, and must never take the last of the store's disk. */
const ROOM_NEEDED = 4;
const SETTLING_MS = 5 * 60_000;

/** A store that has just started has better things to do than to copy itself. */
const readyAt = perShop((shop) => shop.now().getTime() + SETTLING_MS);

/**
 * Keeps one backup a day of a store on SQLite. PostgreSQL has its own tools and hosts for that.
 * @param {Shop} shop
 */
export async function keepDailyBackup(shop) {
  const { DATA_DIR, DATABASE_URL, BACKUPS_KEPT } = shop.settings;
  if (DATABASE_URL || BACKUPS_KEPT === 0 || shop.now().getTime() < readyAt(shop)) return;
  const folder = join(DATA_DIR, 'backups');
  await mkdir(folder, { recursive: true });
  const names = await readdir(folder);
  const earlier = names.filter((name) => DAILY_FILE.test(name)).sort();
  const today = `${timestamp(shop).slice(0, 10)}.backup`;
  if (earlier.includes(today)) return;

  const remove = (/** @type {string} */ name) =>
    rm(join(folder, name), { recursive: true, force: true });
  try {
    await Promise.all(names.filter((name) => name.startsWith('.partial-')).map(remove));
    await refuseWithoutRoom(folder, earlier.at(-1));
    await backUpInAnotherProcess(shop, join(folder, today));
    await Promise.all([...earlier, today].slice(0, -BACKUPS_KEPT).map(remove));
  } catch (error) {
    const { stderr, message } = /** @type {Error & { stderr?: string }} */ (error);
    await alertStaff(shop, {
      key: `backup ${today}`,
      text: `Today's backup failed: ${(stderr || message).split('\n')[0]}`,
    });
  }
}

/** @type {(folder: string, latest: string | undefined) => Promise<void>} */
async function refuseWithoutRoom(folder, latest) {
  const { bavail, bsize } = await statfs(folder);
  const size = latest ? (await stat(join(folder, latest))).size : 0;
  if (bavail * bsize < size * ROOM_NEEDED) throw new Error('the disk is nearly full.');
}

/** SQLite copies synchronously, which in the server would stall every shopper. @type {(shop: Shop, file: string) => Promise<unknown>} */
function backUpInAnotherProcess({ settings }, file) {
  const values = Object.entries(settings).filter(([, value]) => value !== undefined);
  const env = Object.fromEntries(values.map(([name, value]) => [name, String(value)]));
  return promisify(execFile)(process.execPath, [CLI, 'backup', file], {
    env,
    cwd: settings.DATA_DIR,
  });
}
