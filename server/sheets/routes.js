import { buffer } from 'node:stream/consumers';
import { LARGEST_SHEET_BYTES, STAFF_HEADINGS } from '../../rules/sheetFile.js';
import { receiveFile } from '../http/multipart.js';
import { malformed } from '../http/refusal.js';
import { fileOf, oneOf } from '../http/schema.js';
import { BOM, csvFields, LINE_END, sendCsv } from './csvFile.js';
import { importSlips } from './payroll/importSlips.js';
import { createSheetReader } from './reader/readSheet.js';
import { slipsReport, slipsUpload, staffReport, staffUpload } from './schemas.js';
import { importStaff } from './staff/importStaff.js';

/** The text fields that `form` lists. One that is sent several times is a list. */
function readFields(sent, form) {
  const fields = {};
  for (const [name, { enum: allowed }] of Object.entries(form.properties)) {
    if (name === 'file' || !sent[name]) continue;
    const values = [sent[name]].flat().map(({ value }) => value);
    const value = values.length > 1 ? values : values[0];
    fields[name] = typeof value === 'string' ? value : JSON.stringify(value);
    if (allowed && !allowed.includes(fields[name]))
      throw malformed(`${name} must be ${allowed.map((one) => `“${one}”`).join(' or ')}.`);
  }
  return fields;
}

export function sheetRoutes(api, parts) {
  const reader = createSheetReader();
  api.addHook('onClose', reader.close);

  function addImport(url, { summary, form, report, run }) {
    // Any other query is refused, so that a misspelt dryRun cannot apply a sheet.
    const querystring = {
      type: 'object',
      properties: { dryRun: oneOf('true', 'false', '1', '0') },
      propertyNames: oneOf('dryRun'),
    };
    const schema = { summary, querystring, response: { 200: report } };
    api.post(url, { config: { access: 'hr', multipart: form }, schema }, async (request) => {
      const upload = await receiveFile(request, LARGEST_SHEET_BYTES);
      const bytes = await buffer(upload.chunks);
      const fields = readFields(upload.fields, form);
      const table = await reader.read(bytes, fields);
      const dryRun = ['true', '1'].includes(request.query.dryRun);
      return run(parts, request.caller, { table, fields, dryRun, filename: upload.filename || 'a sheet' });
    });
  }

  addImport('/employees/import', {
    summary: 'Add and update employees from a sheet, all or nothing. dryRun previews',
    form: staffUpload,
    report: staffReport,
    run: importStaff,
  });

  addImport('/slips/import', {
    summary: 'Publish a period’s slips from the payroll sheet, all or nothing. dryRun previews',
    form: slipsUpload,
    report: slipsReport,
    run: importSlips,
  });

  api.get(
    '/employees/import/template',
    {
      config: { access: 'hr' },
      schema: { summary: 'The staff sheet’s headings', response: { 200: fileOf('text/csv') } },
    },
    (request, reply) =>
      sendCsv(reply, 'staff-template', BOM + csvFields(Object.values(STAFF_HEADINGS)) + LINE_END),
  );
}
