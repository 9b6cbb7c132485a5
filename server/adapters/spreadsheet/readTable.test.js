import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from './readTable.js';

const read = (content) => readTable(Buffer.from(content), (headers) => headers.includes('name'));
const cellsOf = async (content) => (await read(content)).rows.map((row) => row.cells);

test('reads the same cells in each encoding', async () => {
  const text = 'Name,Note\nCafé,“fine”\n';
  const windows = Buffer.from('Name,Note\nCaf\xe9,\x93fine\x94\n', 'latin1');
  const utf16 = Buffer.from(`\ufeff${text}`, 'utf16le');
  for (const content of [text, `\ufeff${text}`, windows, utf16, Buffer.from(utf16).swap16()]) {
    assert.deepEqual(await cellsOf(content), [['Café', '“fine”']]);
  }
});

test('reads the same cells with each separator and line ending', async () => {
  for (const separator of [',', ';', '\t', '|']) {
    for (const end of ['\n', '\r\n', '\r']) {
      const text = `Name${separator}Note${end}Mica${separator}"a,b;c${end}d"${end}`;
      assert.deepEqual(await cellsOf(text), [['Mica', 'a,b;c\nd']]);
    }
  }
});

test('finds the header under a title, and numbers rows as a spreadsheet does', async () => {
  const table = await read('Stock list, spring\n\n NAME ;Unit_Price\n;\nMica;4,35\nInk\n');
  assert.deepEqual(table.headers, ['name', 'unit price']);
  assert.deepEqual(table.rows, [
    { number: 5, cells: ['Mica', '4,35'] },
    { number: 6, cells: ['Ink', ''] },
  ]);
});

test('takes off only the apostrophe that guards a formula', async () => {
  const cells = await cellsOf("Name,Note\n'=1+1,'Tis\n'-30°,''+1\n");
  assert.deepEqual(cells.flat(), ['=1+1', "'Tis", '-30°', "'+1"]);
});

test('gives null without a header, and names a broken row', async () => {
  assert.equal(await read('Color,Size\nred,2\n'), null);
  assert.equal(await read(''), null);
  await assert.rejects(read('Name,Note\nMica,ok\n"Ink,open\n'), /Row 3 has a quotation mark/);
  await assert.rejects(read('Name,Price\nMica,4,35\n'), /Row 2 has more cells/);
});

test('a file with a freak number of rows or columns is refused', async () => {
  const refusalOf = (text) => readTable(Buffer.from(text), ([first]) => first === 'a');
  await assert.rejects(refusalOf(`a,b\n${','.repeat(200_000)}`), /too many columns/);
  await assert.rejects(
    refusalOf(`a${','.repeat(50_000)}${'\n1'.repeat(50_000)}`),
    /too many columns/,
  );
  await assert.rejects(refusalOf(`a,b${'\n'.repeat(2_000_001)}`), /too many rows/);
});
