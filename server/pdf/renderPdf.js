import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const INK = '#110E11';
export const MUTED = '#55555F';
export const RULE = '#C9CAD1';

const MARGIN = 56;

// PDF's built-in fonts stop at Latin-1. DejaVu covers the European alphabets, and Unifont, more plainly, the rest.
const { resolve } = createRequire(import.meta.url);
const FONTS = {
  regular: resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  bold: resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  universal: resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff'),
};
const BEYOND_DEJAVU =
  /[\u0900-\u0E7F\u0F00-\u109F\u1100-\u137F\u1780-\u18AF\u2E80-\uD7FF\uF900-\uFAFF\uFF00-\uFFEF]/;

/** pdfkit has no fallback font, so a text with such letters is set in the universal one as a whole. */
class Document extends PDFDocument {
  font(name, ...rest) {
    this.chosenFont = name;
    return super.font(name, ...rest);
  }

  text(words, ...rest) {
    if (!BEYOND_DEJAVU.test(words)) return super.text(words, ...rest);
    super.font('universal');
    super.text(words, ...rest);
    return super.font(this.chosenFont);
  }
}

/** The bytes of an A4 PDF. `draw(doc)` gets a pdfkit document with the fonts 'regular' and 'bold'. */
export async function renderPdf(title, draw) {
  const doc = new Document({ size: 'A4', margin: MARGIN, font: null, info: { Title: title } });
  for (const [name, file] of Object.entries(FONTS)) doc.registerFont(name, file);
  await draw(doc.font('regular').fontSize(10).fillColor(INK));
  doc.end();
  return buffer(doc);
}

/** The room between the side margins. */
export const printableWidth = ({ page }) => page.width - page.margins.left - page.margins.right;
