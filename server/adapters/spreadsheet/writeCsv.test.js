import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from './readTable.js';
import { toCsv } from './writeCsv.js';

test('no text can run as a formula, and all of it reads back unchanged', async () => {
  const cells = ['=1+1', '+1', '-x', '@a', '＝1', "'=1", "'tis", 'a,"b"', 'one\ntwo'];
  const csv = await toCsv([['text', 'number'], ...cells.map((cell) => [cell, -5])]);
  assert.doesNotMatch(csv, /^"?[=+\-@＝]/m);

  const table = await readTable(Buffer.from(csv), ([first]) => first === 'text');
  assert.deepEqual(
    table.rows.map((row) => row.cells),
    cells.map((cell) => [cell, '-5']),
  );
});
