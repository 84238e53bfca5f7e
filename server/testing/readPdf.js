import { extractText } from 'unpdf';

/** A PDF's text, as a reader would copy it: one string a page. */
export const readPdfPages = async (bytes) => (await extractText(new Uint8Array(bytes))).text;

export const readPdf = async (bytes) => (await readPdfPages(bytes)).join('\n');
