/** Writes `android/` and `ios/` afresh from app.config.js. Needs no native SDK. */
import { readFileSync, writeFileSync } from 'node:fs';
import { run } from './run.js';

// Prebuild rewrites the scripts in package.json to its own taste.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));

run('npx', ['expo', 'prebuild', '--clean', '--no-install'], { EXPO_NO_GIT_STATUS: '1' });
