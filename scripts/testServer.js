/** Runs the server's tests on SQLite, and again on PostgreSQL when TEST_DATABASE_URL names one. */
import { run } from './run.js';
import { filesUnder } from './stamp.js';

const asked = process.argv.slice(2);
const files = (asked.length > 0 ? asked : ['server'])
  .flatMap(filesUnder)
  .filter((file) => file.endsWith('.test.js'));
const args = ['--test', '--test-reporter=spec', ...files];

console.log('Server tests on SQLite');
run(process.execPath, args, { TEST_DATABASE_URL: '' });
if (process.env.TEST_DATABASE_URL) {
  console.log('Server tests on PostgreSQL');
  run(process.execPath, args);
} else {
  console.log('Set TEST_DATABASE_URL=postgres://… to run them on PostgreSQL too.');
}
