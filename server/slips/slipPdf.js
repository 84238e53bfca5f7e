import { wallClockIn } from '../../rules/localTime.js';
import { formatAmount, formatMoney } from '../../rules/money.js';
import { formatFullDay, formatPeriod } from '../../rules/writtenDate.js';
import { INK, MUTED, printableWidth, renderPdf, RULE } from '../pdf/renderPdf.js';

const TITLES = { pay: 'Pay slip', holiday_bonus: 'Holiday bonus slip' };
const ALARM = '#B00E0E';
const AMOUNT_WIDTH = 190;
const PADDING = 6;

function drawRow(doc, label, amount, { font = 'regular', size = 10 } = {}) {
  const [left, width] = [doc.page.margins.left, printableWidth(doc)];
  const labelBox = { width: width - AMOUNT_WIDTH };
  const height = doc.font(font).fontSize(size).heightOfString(label, labelBox) + 2 * PADDING;
  if (doc.y + height > doc.page.maxY()) doc.addPage();
  const top = doc.y;
  doc.fillColor(INK).text(label, left, top + PADDING, labelBox);
  doc.text(amount, left, top + PADDING, { width, align: 'right' });
  doc.y = top + height;
  doc
    .moveTo(left, doc.y)
    .lineTo(left + width, doc.y)
    .lineWidth(0.5)
    .stroke(RULE);
}

function drawTable(doc, { lines, currency }, kind, title, total) {
  const own = lines.filter((line) => line.kind === kind);
  if (!own.length) return;
  doc.y += 20;
  drawRow(doc, title, currency, { font: 'bold' });
  for (const { label, amount } of own) drawRow(doc, label, formatAmount(amount, currency));
  drawRow(doc, `Total ${title.toLowerCase()}`, formatAmount(total, currency), { font: 'bold' });
}

/** The PDF of a presented slip. A withdrawn one says so, and carries as an attachment any `original` file. */
export function renderSlip(slip, company, original) {
  const dayOf = (instant) => formatFullDay(wallClockIn(instant, company.timeZone).date);
  const companyName = slip.companyName || company.name;
  return renderPdf(`${TITLES[slip.type]}, ${formatPeriod(slip.period)}`, (doc) => {
    if (slip.withdrawn) {
      doc
        .font('bold')
        .fontSize(16)
        .fillColor(ALARM)
        .text(`Withdrawn ${dayOf(slip.withdrawnAt)}: not valid`);
      doc.font('regular').fontSize(10).text(slip.withdrawalReason).fillColor(INK).moveDown(2);
      if (original) doc.file(original, { name: 'as-published.pdf' });
    }
    if (companyName) doc.font('bold').fontSize(12).text(companyName).moveDown(0.5);
    doc.font('bold').fontSize(20).text(TITLES[slip.type]);
    doc.font('regular').fontSize(12).fillColor(MUTED).text(formatPeriod(slip.period)).moveDown(1.5);
    doc.font('bold').fillColor(INK).text(slip.employeeName, { lineGap: 3 });
    doc.font('regular').fontSize(10).fillColor(MUTED);
    doc.text([slip.employeeNo, slip.position, slip.department].filter(Boolean).join(' · '));

    drawTable(doc, slip, 'earning', 'Earnings', slip.totalEarnings);
    drawTable(doc, slip, 'deduction', 'Deductions', slip.totalDeductions);
    doc.y += 20;
    drawRow(doc, 'Net', formatMoney(slip.net, slip.currency), { font: 'bold', size: 13 });
    doc
      .font('regular')
      .fontSize(9)
      .fillColor(MUTED)
      .moveDown(2)
      .text(`Published ${dayOf(slip.publishedAt)}`);
  });
}
