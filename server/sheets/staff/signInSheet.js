import { issueCodes } from '../../auth/signInCodes.js';
import { batches } from '../../db/batches.js';
import { conflict } from '../../http/refusal.js';
import { INK, MUTED, printableWidth, renderPdf, RULE } from '../../pdf/renderPdf.js';
import { createPacer } from '../pacing.js';

const STRIP_HEIGHT = 80;
const STRIPS_A_PAGE = 9;
const CODE_WIDTH = 190;

function drawStrip(doc, top, { fullName, employeeNo, department, email }, code) {
  const [left, width] = [doc.page.margins.left, printableWidth(doc)];
  const cut = { width: width - CODE_WIDTH - 12, height: 16, ellipsis: true };
  const codeLeft = left + width - CODE_WIDTH;
  doc
    .font('bold')
    .fontSize(11)
    .fillColor(INK)
    .text(fullName, left, top + 12, cut);
  doc.fontSize(13).text(code, codeLeft - 20, top + 11, { width: CODE_WIDTH + 20, align: 'right' });
  doc
    .font('regular')
    .fontSize(9)
    .text(email, left, top + 44, { width, height: 24 });
  doc.fillColor(MUTED).text([employeeNo, department].filter(Boolean).join(' · '), left, top + 29, cut);
  doc.text('Sign-in code: works once, for 7 days', codeLeft, top + 29, { width: CODE_WIDTH, align: 'right' });
  const foot = top + STRIP_HEIGHT;
  doc
    .moveTo(left, foot)
    .lineTo(left + width, foot)
    .dash(4)
    .stroke(RULE);
}

/** New codes for everyone who has never signed in, as a PDF of strips to cut apart, by department. */
export async function printSignInCodes(parts, actor) {
  const employees = await parts.db
    .selectFrom('employees')
    .select(['id', 'role', 'fullName', 'employeeNo', 'department', 'email'])
    .where('active', '=', 1)
    .where('firstSignInAt', 'is', null)
    // HR may not open another administrator's account.
    .where('role', '<>', 'hr_admin')
    .orderBy('department')
    .orderBy('searchText')
    .execute();
  if (!employees.length)
    throw conflict('nobody_waiting', 'Everyone has signed in already, so there are no codes to print.');

  const pace = createPacer();
  const codes = [];
  for (const batch of batches(employees)) {
    codes.push(...(await issueCodes(parts, actor, batch)));
    await pace();
  }
  return renderPdf('Sign-in codes', async (doc) => {
    for (const [position, employee] of employees.entries()) {
      const place = position % STRIPS_A_PAGE;
      if (position && !place) doc.addPage();
      drawStrip(doc, doc.page.margins.top + place * STRIP_HEIGHT, employee, codes[position]);
      await pace();
    }
  });
}
