import Papa from 'papaparse';

/** Tells Excel that the file is UTF-8. */
export const BOM = '\uFEFF';
export const LINE_END = '\r\n';

// Papa's own pattern misses a formula that has a line break in it.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** Fields as part of a CSV line. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export const csvFields = (fields, delimiter = ',') =>
  Papa.unparse([fields], { delimiter, escapeFormulae: FORMULA, quotes: (field) => /[,;\t]/.test(field) });

export const sendCsv = (reply, name, content) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(content);
