import type { TextLine } from '../integrations/ocr/index.js';

const CHARACTER_WIDTH = 14;
const ROW_HEIGHT = 40;
const STYLES = {
  regular: { height: 20, strokeWidth: 3 },
  heading: { height: 28, strokeWidth: 5 },
  footnote: { height: 12, strokeWidth: 1.5 },
  description: { height: 16, strokeWidth: 2 },
};
const STYLE_MARKERS: Record<string, keyof typeof STYLES> = {
  '#': 'heading',
  '~': 'description',
  '^': 'footnote',
};

/**
 * Builds the word boxes that OCR returns for a page drawn as text. Three or more spaces separate
 * lines. `#` starts a heading, `~` small type, `^` very small type, and `¿` marks the next character as unclear.
 */
export function createTextLines(drawing: string): TextLine[] {
  return drawing.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(line => {
      let style = STYLES.regular;
      const words = [...line[0].matchAll(/([#~^]?)(\S+)/g)].map(
        ({ 1: marker = '', 2: markedText = '', index }) => {
          style = marker ? STYLES[STYLE_MARKERS[marker]!] : style;
          const characterConfidences = [...markedText.matchAll(/¿?./gu)].map(
            ([text]) => (text.startsWith('¿') ? 85 : 99),
          );
          const text = markedText.replaceAll('¿', '');
          const left = (line.index + index) * CHARACTER_WIDTH;
          const right = left + text.length * CHARACTER_WIDTH;
          const baseline = rowIndex * ROW_HEIGHT;
          return {
            text,
            confidence: 95,
            characterConfidences,
            glyphCount: text.length,
            otherReadings: [],
            left,
            right,
            baseline,
            ...style,
          };
        },
      );
      return { words };
    }),
  );
}
