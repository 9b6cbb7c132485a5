import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
// @ts-expect-error The package has no types.
import subsetFont from 'subset-font';

const ICONS = 'node_modules/react-native-vector-icons';
const LATIN = String.fromCodePoint(...Array.from({ length: 0x160 }, (_, offset) => 0x20 + offset));

/**
 * The code of each icon whose name stands, quoted, in the source: under a tenth of the font.
 * @param {string[]} files
 */
export function iconsUsedIn(files) {
  /** @type {Record<string, number>} */
  const glyphs = JSON.parse(readFileSync(`${ICONS}/glyphmaps/Ionicons.json`, 'utf8'));
  const quoted = files
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
  const used = quoted.filter((name) => Object.hasOwn(glyphs, name)).sort();
  return Object.fromEntries(used.map((name) => [name, glyphs[name]]));
}

/**
 * Cuts the two fonts down to what the app uses, and has the page load them beside its script.
 * @param {string} website
 * @param {Record<string, number>} icons
 */
export async function addFonts(website, icons) {
  const fonts = [
    {
      family: 'Caprasimo-Regular',
      file: 'assets/fonts/Caprasimo-Regular.ttf',
      text: `${LATIN}‘’“”–—…•`,
      display: 'swap',
    },
    {
      family: 'Ionicons',
      file: `${ICONS}/Fonts/Ionicons.ttf`,
      text: String.fromCodePoint(...Object.values(icons)),
      display: 'block',
    },
  ];
  mkdirSync(join(website, 'assets'), { recursive: true });
  let tags = '';
  for (const { family, file, text, display } of fonts) {
    const bytes = await subsetFont(readFileSync(file), text, { targetFormat: 'woff2' });
    const path = `/assets/${family}.${hash('md5', bytes)}.woff2`;
    writeFileSync(join(website, path), bytes);
    tags += `<link rel="preload" href="${path}" as="font" crossorigin />`;
    tags += `<style>@font-face{font-family:${family};src:url(${path});font-display:${display}}</style>`;
  }
  const shell = join(website, 'index.html');
  writeFileSync(shell, readFileSync(shell, 'utf8').replace('</head>', `${tags}</head>`));
}
