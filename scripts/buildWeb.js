/** Builds the website into the server's package, compressed ahead of time. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runQuietly } from './run.js';
import { filesUnder, stamp } from './stamp.js';
import { addFonts, iconsUsedIn } from './web/fonts.js';
import { writeServiceWorker } from './web/serviceWorker.js';
import { compileEntryEarly, deferSharedCode } from './web/startUp.js';

const OUTPUT = 'server/public';
const USED_ICONS = resolve('.expo/usedIcons.json');
const SOURCES = [
  'index.js',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'assets',
  'public',
  'screens',
  'scripts/web',
  'src',
  'server/rules',
];
// The top level, 11, saves 8% more and takes twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const inputs = SOURCES.flatMap(filesUnder).filter((file) => !file.endsWith('.test.js'));
const built = stamp(`${OUTPUT}/.built`, inputs);
if (!built.isFresh || !process.argv.includes('--if-stale')) {
  console.log('Building the website. The first time takes a few minutes.');
  const icons = iconsUsedIn(inputs);
  await mkdir(dirname(USED_ICONS), { recursive: true });
  await writeFile(USED_ICONS, JSON.stringify(icons));
  runQuietly('npx', ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT], {
    USED_ICONS,
  });
  deferSharedCode(OUTPUT);
  compileEntryEarly(OUTPUT);
  await addFonts(OUTPUT, icons);
  await writeServiceWorker(OUTPUT);
  await Promise.all(
    filesUnder(OUTPUT)
      .filter((file) => /\.(js|css)$/.test(file))
      .map(compress),
  );
  built.save();
}
