import { keepDailyBackup } from './daily.js';

/** @type {import('../feature.js').Feature} */
export const backups = { chores: [{ everySeconds: 600, run: keepDailyBackup }] };
