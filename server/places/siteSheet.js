import QRCode from 'qrcode';
import { MUTED, renderPdf } from '../pdf/renderPdf.js';
import { currentPayload } from './siteCodes.js';

const CODE_POINTS = 380;

/** One page to post at the site: its name, its code and the code's version. */
export function renderSiteSheet(site) {
  return renderPdf(site.name, (doc) => {
    const centred = { align: 'center' };
    doc.font('bold').fontSize(28).text(site.name, centred);
    doc.font('regular').fontSize(14).text('Scan with the HR app to clock in or out', centred).moveDown(3);

    // Level Q still reads with a quarter of the print worn away. Squares stay sharp at any size.
    const { modules } = QRCode.create(currentPayload(site), { errorCorrectionLevel: 'Q' });
    const side = CODE_POINTS / modules.size;
    const [left, top] = [(doc.page.width - CODE_POINTS) / 2, doc.y];
    modules.data.forEach((dark, index) => {
      if (dark)
        doc.rect(
          left + (index % modules.size) * side,
          top + Math.floor(index / modules.size) * side,
          side,
          side,
        );
    });
    doc.fill('black');

    doc.y = top + CODE_POINTS;
    doc.moveDown(3).fillColor(MUTED).text(`Version ${site.qrVersion}`, centred);
  });
}
