import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const ENTRY_BUDGET_KB = 450;

/** The files that the page itself names, and so loads at every start. @param {string} website */
export const loadedAtStart = (website) =>
  readFileSync(join(website, 'index.html'), 'utf8').match(/(?<=(src|href)="\/)(?!api\/)[^"]+/g) ??
  [];

/** @param {string} website */
export const entryScripts = (website) =>
  loadedAtStart(website).filter((file) => file.endsWith('.js'));

/** Their size, gzipped. @param {string} website */
export const entryKilobytes = (website) =>
  entryScripts(website).reduce(
    (sum, file) => sum + statSync(join(website, `${file}.gz`)).size / 1000,
    0,
  );
