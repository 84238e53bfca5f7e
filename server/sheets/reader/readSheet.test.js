import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CFB, utils } from '@e965/xlsx';
import iconv from 'iconv-lite';
import { ENCODINGS } from '../../../rules/sheetFile.js';
import { csv, workbook } from '../../testing/sheets.js';
import { textOf } from './cells.js';
import { createSheetReader } from './readSheet.js';

const reader = createSheetReader();
after(reader.close);

const ROWS = [
  ['Employee No', 'Full Name', 'Pay'],
  ['00417', 'José Muñoz, Jr', '4.750.000,50'],
  ['00418', 'Zoë O’Neil', '€ 5'],
];
const CLEAN = csv(ROWS);

const read = (file, choices) => reader.read(Buffer.from(file), choices);
const textsOf = ({ columns, rows }) => [
  columns.map(({ name }) => name),
  ...rows.map(({ cells }) => cells.map(textOf)),
];

/** An .xlsx of ROWS whose worksheet XML has been through `edit`. */
function editedWorkbook(edit) {
  const zip = CFB.read(workbook({ Staff: ROWS }), { type: 'buffer' });
  const part = CFB.find(zip, '/xl/worksheets/sheet1.xml');
  CFB.utils.cfb_add(
    zip,
    '/xl/worksheets/sheet1.xml',
    Buffer.from(edit(Buffer.from(part.content).toString())),
  );
  return Buffer.from(CFB.write(zip, { type: 'buffer', fileType: 'zip', compression: true }));
}

const withLink = (range) =>
  editedWorkbook((xml) =>
    xml.replace('</worksheet>', `<hyperlinks><hyperlink ref="${range}" location="A1"/></hyperlinks>$&`),
  );

for (const [form, file] of Object.entries({
  'a link on its names': withLink('B2:B3'),
  commas: CLEAN,
  semicolons: csv(ROWS, { delimiter: ';' }),
  tabs: csv(ROWS, { delimiter: '\t' }),
  'quotes everywhere': csv(ROWS, { delimiter: ';', quotes: true }),
  'a BOM': `\uFEFF${CLEAN}`,
  'Windows-1252': iconv.encode(CLEAN, 'windows-1252'),
  'UTF-16': iconv.encode(csv(ROWS, { delimiter: '\t' }), 'utf-16'),
  CRLF: csv(ROWS, { newline: '\r\n' }),
  'mixed line ends': CLEAN.replace('\n', '\r\n'),
  'a title with commas above semicolons': `Payroll, March, by employee no\n\n${csv(ROWS, { delimiter: ';' })}`,
  'a sep= line': `sep=;\n${csv(ROWS, { delimiter: ';' })}`,
  'empty rows': `\n${CLEAN.replaceAll('\n', '\n\n,,\n')}\n\n`,
  'padded cells': csv(ROWS.map((row) => row.map((cell) => ` ${cell}\u00A0`))),
  'zeros kept by a formula': CLEAN.replace('00417', '"=""00417"""'),
  xlsx: workbook({ Staff: ROWS }),
  xls: workbook({ Staff: ROWS }, { bookType: 'biff8' }),
  'a cover worksheet and a title': workbook({ Cover: [['Confidential']], Staff: [['March'], [], ...ROWS] }),
  'a hidden worksheet': workbook(
    { Old: [ROWS[0], ['1', 'Gone']], Staff: ROWS },
    { edit: (book) => utils.book_set_sheet_visibility(book, 'Old', 1) },
  ),
  'a number formatted with zeros': workbook({
    Staff: ROWS.with(1, ROWS[1].with(0, { t: 'n', v: 417, z: '00000' })),
  }),
  'a formatted cell in the farthest corner': editedWorkbook((xml) =>
    xml
      .replace('A1:C3', 'A1:XFD1048576')
      .replace('</sheetData>', '<row r="1048576"><c r="XFD1048576" s="0"/></row>$&'),
  ),
})) {
  test(`a file with ${form} reads like a clean one`, async () =>
    assert.deepEqual(textsOf(await read(file)), ROWS));
}

test('an accent far down a long file still decides the encoding', async () => {
  const text = `Employee No,Full Name\n${'1,Plain Name Here\n'.repeat(30_000)}2,Muñoz`;
  for (const encoding of ['utf-8', 'windows-1252']) {
    assert.equal((await read(iconv.encode(text, encoding))).rows.at(-1).cells[1], 'Muñoz');
  }
});

test('the encoding is named, and another can be chosen', async () => {
  const text = 'Employee No,Full Name\r\n1,Michał Nowak';
  assert.equal((await read(`\uFEFF${text}`)).encoding, 'utf-8');
  assert.equal((await read(iconv.encode(text, 'windows-1250'))).encoding, 'windows-1252');
  const chosen = await read(iconv.encode(text, 'windows-1250'), { encoding: 'windows-1250' });
  assert.deepEqual([chosen.encoding, chosen.rows[0].cells[1]], ['windows-1250', 'Michał Nowak']);
  assert.ok(ENCODINGS.every(iconv.encodingExists));
});

test('rows keep the sheet’s own numbers', async () => {
  const rows = [['Title'], [], ROWS[0], ['1', 'Two\nlines'], [], ROWS[2]];
  for (const file of [csv(rows), workbook({ Staff: rows })]) {
    const table = await read(file);
    assert.deepEqual([table.headingRow, ...table.rows.map(({ number }) => number)], [3, 4, 6]);
  }
});

test('with two worksheets that could be meant, one must be chosen', async () => {
  const file = workbook({ February: ROWS.slice(0, 2), March: ROWS });
  await assert.rejects(read(file), {
    code: 'choose_worksheet',
    details: { worksheets: ['February', 'March'] },
  });
  assert.deepEqual(textsOf(await read(file, { worksheet: 'March' })), ROWS);
});

test('a formula gives its saved result, and a problem when it has none', async () => {
  const payOf = async (cell) =>
    (await read(editedWorkbook((xml) => xml.replace(/<c r="C2".*?<\/c>/, cell)))).rows[0].cells[2];
  assert.equal((await payOf('<c r="C2"><f>1+2</f><v>3</v></c>')).number, 3);
  assert.equal(await payOf('<c r="C2" t="str"><f>""</f><v></v></c>'), undefined);
  for (const unsaved of [
    '<c r="C2"><f>1+2</f></c>',
    '<c r="C2"><f>1+2</f><v></v></c>',
    '<c r="C2"><f>1+2</f><v /></c>',
  ]) {
    assert.match((await payOf(unsaved)).problem, /no saved result/);
  }
  assert.match((await payOf('<c r="C2" t="e"><f>1/0</f><v>#DIV/0!</v></c>')).problem, /gives an error/);
});

test('a workbook that unpacks too far is refused, whatever size it states', async () => {
  const heavy = editedWorkbook((xml) => xml + ' '.repeat(81 * 1024 * 1024));
  await assert.rejects(read(heavy), { status: 413, message: /unpacks/ });
  const SIZE_BEFORE_NAME = 22;
  heavy.writeUInt32LE(1000, heavy.lastIndexOf('xl/worksheets/sheet1.xml') - SIZE_BEFORE_NAME);
  await assert.rejects(read(heavy), { code: 'unreadable_sheet' });
});

for (const [fault, file, message] of [
  ['no bytes', '', /No headings/],
  ['a picture', Buffer.from('ffd8ffe000104a4649460001', 'hex'), /cannot be read as a sheet/],
  ['UTF-16 that lacks its BOM', Buffer.from(CLEAN, 'utf16le'), /CSV UTF-8/],
  ['a web page in it', '<!DOCTYPE html>\n<table><tr><td>Employee No</td></tr></table>', /is a web page/],
  ['a link that covers three whole columns', withLink('A1:C1048576'), /unpacks/],
  ['an open quotation mark', 'Employee No,Name\n1,"Ana\n2,Budi\n', /Row 2 has a quotation mark/],
  ['a cut-off workbook', workbook({ Staff: ROWS }).subarray(0, 3000), /damaged/],
  ['an endless cell', `Employee No,Pay\n1,${'1'.repeat(40_000)}`, /32,767 characters/],
  ['too many columns', `Employee No,Pay\n${'1,'.repeat(500)}`, /200 columns/],
]) {
  test(`a file with ${fault} is refused with the cause`, () => assert.rejects(read(file), { message }));
}
