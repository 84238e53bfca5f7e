import QRCode from 'qrcode';
import { addressForm } from '../../rules/serverAddress.js';
import { issueCodes } from '../auth/signInCodes.js';
import { batches } from '../db/batches.js';
import { checkForm } from '../http/checkForm.js';
import { conflict } from '../http/refusal.js';
import { INK, MUTED, printableWidth, renderPdf, RULE } from '../pdf/renderPdf.js';
import { createPacer } from '../sheets/pacing.js';
import { selectStaff } from './progress.js';

const STRIP_HEIGHT = 144;
const STRIPS_A_PAGE = 5;
const QR_SIDE = 104;
const CODE_WIDTH = 205;

const STEPS = [
  '1. Install the Company HR app and open it.',
  '2. If it asks for the server, scan this square or type the address below.',
  '3. Tap “Use a one-time code”, and enter your email and code.',
];

function drawStrip(doc, top, { fullName, employeeNo, department, locationName, email, code }, server) {
  const [left, right] = [doc.page.margins.left, doc.page.margins.left + printableWidth(doc)];
  const width = right - left - QR_SIDE - 8;
  const write = (text, down, { font = 'regular', size = 9, color = INK, lines = 1 } = {}) =>
    doc
      .font(font)
      .fontSize(size)
      .fillColor(color)
      .text(text, left, top + down, { width, height: size * 1.3 * lines, ellipsis: true });

  write(fullName, 10, { font: 'bold', size: 11 });
  write([employeeNo, department, locationName].filter(Boolean).join(' · '), 25, { color: MUTED });
  write(code, 40, { font: 'bold', size: 13 });
  write(email, 58, { lines: 2 });
  // These are known to fit, and measuring them takes longer than drawing them.
  const unmeasured = { lineBreak: false };
  doc.fillColor(MUTED).text('Works once, for 7 days', left + CODE_WIDTH, top + 44, unmeasured);
  STEPS.forEach((step, index) => doc.text(step, left, top + 82 + index * 12, unmeasured));
  write(server.address, 120, { font: 'bold', lines: 2 });
  doc.image(server.square, right - QR_SIDE, top + (STRIP_HEIGHT - QR_SIDE) / 2, { width: QR_SIDE });

  const foot = top + STRIP_HEIGHT;
  doc.moveTo(left, foot).lineTo(right, foot).dash(4).stroke(RULE);
}

const findWaiting = (db, locationId) =>
  selectStaff(db, locationId)
    .leftJoin('locations', 'locations.id', 'employees.locationId')
    .select(['employees.id', 'role', 'fullName', 'employeeNo', 'department', 'email', 'locationId'])
    .select('locations.name as locationName')
    .where('firstSignInAt', 'is', null)
    // HR may not open another administrator's account.
    .where('role', '<>', 'hr_admin')
    .orderBy(
      ({ fn }) => fn('lower', ['locations.name']),
      (order) => order.nullsLast(),
    )
    .orderBy('locationId')
    .orderBy('department')
    .orderBy('searchText')
    .execute();

/**
 * New codes for everyone who has never signed in, as a PDF of strips to cut apart. Each location starts a page, so
 * that its pages can be sent there.
 */
export async function printCodeStrips(parts, actor, { locationId, ...fields }) {
  const { address } = checkForm(addressForm, fields);
  const waiting = await findWaiting(parts.db, locationId);
  if (!waiting.length)
    throw conflict('nobody_waiting', 'Everyone has signed in already, so there are no codes to print.');

  const pace = createPacer();
  const codes = [];
  for (const batch of batches(waiting)) {
    codes.push(...(await issueCodes(parts, actor, batch)));
    await pace();
  }
  const picture = await QRCode.toBuffer(address, { scale: 12, margin: 2 });
  return renderPdf('Sign-in codes', async (doc) => {
    // One picture that every strip refers to.
    const server = { address, square: doc.openImage(picture) };
    let place = 0;
    for (const [index, person] of waiting.entries()) {
      if (place === STRIPS_A_PAGE || (index && person.locationId !== waiting[index - 1].locationId)) {
        doc.addPage();
        place = 0;
      }
      drawStrip(doc, doc.page.margins.top + place * STRIP_HEIGHT, { ...person, code: codes[index] }, server);
      place += 1;
      await pace();
    }
  });
}
