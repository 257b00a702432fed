export { extractPdfText } from './extract-text.js';
export { InvalidPdfError } from './open-pdf.js';
export { renderPdfPages } from './render-page.js';
