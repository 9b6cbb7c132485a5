/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe, which `readTable`
 * takes off again. Numbers are written as they are, negative ones too.
 * @param {(string | number | null | undefined)[][]} rows
 */
export async function toCsv(rows) {
  const { stringify } = await import('csv-stringify/sync');
  return stringify(rows, {
    escape_formulas: true,
    record_delimiter: 'windows',
    // With a record delimiter of its own, the library would leave a lone line break unquoted.
    quoted_match: /[\r\n]/,
  });
}
