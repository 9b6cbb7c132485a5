/** With the apostrophes, so that text which already starts with one comes back unchanged. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe, which `readTable`
 * takes off again. Numbers are written as they are, negative ones too.
 * @param {(string | number | null | undefined)[][]} rows
 */
export async function toCsv(rows) {
  const { stringify } = await import('csv-stringify/sync');
  return stringify(rows, {
    cast: { string: (text) => (FORMULA.test(text) ? `'${text}` : text) },
    record_delimiter: 'windows',
    // With a record delimiter of its own, the library would leave a lone line break unquoted.
    quoted_match: /[\r\n]/,
  });
}
