import { stringify } from 'csv-stringify/sync';

// In much of Europe a spreadsheet splits at semicolons. Quotes then shield only a line's first
// field, so in the others a formula that would begin a cell is marked as text.
const OTHER_SEPARATOR = /[;\t]/;
const BEFORE_FORMULA = /[;\t\r\n](?=[\s"]*[=+\-@])/g;

/** Answers with a file for a spreadsheet, in which people's text stays text. */
export function sendCsv(reply, { filename, columns, rows }) {
  const csv = stringify(rows, {
    header: true,
    columns,
    // Excel needs the mark to read UTF-8.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: OTHER_SEPARATOR,
    cast: {
      string: (text, { index }) => (index === 0 ? text : text.replace(BEFORE_FORMULA, "$&'")),
      boolean: (value) => (value ? 'yes' : 'no'),
    },
  });
  return reply
    .header('content-disposition', `attachment; filename="${filename}"`)
    .type('text/csv; charset=utf-8')
    .send(csv);
}
