export interface PdfText {
  text: string;
  x: number;
  /** From the top of the page, in points. */
  y: number;
  isBold?: boolean;
  size?: number;
}

const PAGE_HEIGHT = 842;

function drawText({ text, x, y, isBold = false, size = 11 }: PdfText): string {
  const escapedText = text.replace(/[()\\]/g, '\\$&');
  return `BT /${isBold ? 'Bold' : 'Regular'} ${size} Tf ${x} ${PAGE_HEIGHT - y} Td (${escapedText}) Tj ET`;
}

/** Builds an A4 PDF in Helvetica, with one page for each list of texts. */
export function createPdf(pages: PdfText[][]): Buffer {
  const defineFont = (name: string) =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
  const pageReferences = pages.map((_, index) => `${5 + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length} >>`,
    defineFont('Helvetica'),
    defineFont('Helvetica-Bold'),
    ...pages.flatMap((texts, index) => {
      const content = texts.map(drawText).join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 ${PAGE_HEIGHT}] /Contents ${6 + 2 * index} 0 R /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  const offsets = objects.map((object, index) => {
    const offset = file.length;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}`;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF`;
  return Buffer.from(file + table + trailer, 'latin1');
}
