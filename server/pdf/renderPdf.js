import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const INK = '#110E11';
export const MUTED = '#55555F';
export const RULE = '#C9CAD1';

const MARGIN = 56;

// PDF's built-in fonts stop at Latin-1. DejaVu covers every Latin alphabet, Greek and Cyrillic.
// Chinese, Japanese, Korean, Thai and Indic letters print as boxes.
const fontFile = (name) => createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const FONTS = { regular: fontFile('DejaVuSans'), bold: fontFile('DejaVuSans-Bold') };

/** The bytes of an A4 PDF. `draw(doc)` gets a pdfkit document with the fonts 'regular' and 'bold'. */
export async function renderPdf(title, draw) {
  const doc = new PDFDocument({ size: 'A4', margin: MARGIN, font: null, info: { Title: title } });
  for (const [name, file] of Object.entries(FONTS)) doc.registerFont(name, file);
  await draw(doc.font('regular').fontSize(10).fillColor(INK));
  doc.end();
  return buffer(doc);
}

/** The room between the side margins. */
export const printableWidth = ({ page }) => page.width - page.margins.left - page.margins.right;
