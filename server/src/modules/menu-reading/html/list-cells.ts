import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import type { TextCell } from '../text/text-cell.js';
import {
  getFormat,
  INLINE_TAGS,
  listTableCells,
  type Format,
} from './cell-format.js';

const SKIPPED_TAGS = new Set(
  'head script style noscript template svg iframe select textarea del s strike'.split(
    ' ',
  ),
);
const SKIPPED_CLASS_PATTERN =
  /sr-only|screen-reader|visually-?hidden|(?:old|original|compare|was)[-_]?price|price[-_]+(?:old|was)|material-(?:icons|symbols)|star-?rating/i;
/** Within one element, text on a line belongs together more than text on two lines, and so on. */
const DEPTH_OFFSETS = { sameLine: 0.75, nextLine: 0.5, afterEmptyLine: 0.25 };

function getText(node: AnyNode): string {
  if (isText(node)) return node.data;
  return isTag(node) ? node.children.map(getText).join(' ') : '';
}

/** Returns the text of each column of `row` if the row holds headings, that is, no prices. */
function readHeadingRow(row: Element): string[] | undefined {
  const texts = listTableCells(row).flatMap(cell =>
    Array<string>(Math.min(Number(cell.attribs.colspan) || 1, 10)).fill(
      getText(cell).replace(/\s+/g, ' ').trim(),
    ),
  );
  const labels = texts.slice(1).filter(Boolean);
  const areHeadings =
    new Set(labels).size >= 2 &&
    labels.every(
      text => text.length <= 24 && !/\p{Sc}|^[\d.,\s-]+$/u.test(text),
    );
  return areHeadings ? texts : undefined;
}

/** Pairs of a cell's end and the start of the text after it, where markup splits a price or a word. */
const CONTINUATIONS: [RegExp, RegExp][] = [
  [/^\s*\p{Sc}\s*$|(?<!\d\s?)\p{Sc}$/u, /^\s*[\d.]/],
  [/\d\s?$/, /^\s*\p{Sc}\s*$/u],
  [/\d$/, /^[.,]\d/],
  [/\d[.,]$/, /^\d/],
  [/\p{L}$/u, /^['’]/],
  [/^\s*\p{Lu}$/u, /^\p{L}/u],
];
/** The same for text in one style, which visual editors split at random. */
const SAME_STYLE_CONTINUATIONS: [RegExp, RegExp][] = [
  [/\p{L}$/u, /^\p{Ll}/u],
  [/(?<![.,]\d)\d$/, /^\d(?!\d*[.,]\d)/],
  [/\S\s$/, /^\S/],
  [/\S$/, /^\s\S/],
];

function continuesCell(
  previous: TextCell,
  text: string,
  style: string,
): boolean {
  return [
    ...CONTINUATIONS,
    ...(previous.style === style ? SAME_STYLE_CONTINUATIONS : []),
  ].some(([end, start]) => start.test(text) && end.test(previous.text));
}

/** Flattens the visible text under `root` to cells, in document order. */
export function listCells(root: Element): TextCell[] {
  const cells: TextCell[] = [];
  let lineIndex = 0;
  let columnHeadings: string[] = [];
  // What lies between the last cell and the next one.
  let gap = { depth: 0, breakCount: 0, hasBlockEdge: true, hasSpace: false };

  function addText(text: string, format: Format, blockDepth: number) {
    if (text.trim() === '') {
      gap.hasSpace ||= text !== '';
      return;
    }
    const previous = cells.at(-1);
    const isSameLine = !gap.hasBlockEdge && gap.breakCount === 0;
    const spacedText = gap.hasSpace ? `  ${text}` : text;
    if (
      previous &&
      isSameLine &&
      continuesCell(previous, spacedText, format.style)
    ) {
      previous.text += spacedText;
    } else {
      const lineOffset =
        gap.breakCount > 1
          ? DEPTH_OFFSETS.afterEmptyLine
          : DEPTH_OFFSETS.nextLine;
      const depthInBlock = isSameLine
        ? gap.depth + DEPTH_OFFSETS.sameLine
        : blockDepth + lineOffset;
      cells.push({
        ...format,
        text,
        lineIndex,
        sharedDepth: gap.hasBlockEdge ? gap.depth : depthInBlock,
      });
    }
    gap = {
      depth: Infinity,
      breakCount: 0,
      hasBlockEdge: false,
      hasSpace: false,
    };
  }

  function addSuperscript(element: Element) {
    const text = getText(element).trim();
    const previous = cells.at(-1);
    // Raised digits are cents after a number, and footnotes or allergen codes elsewhere.
    if (
      previous &&
      /^\.?\d\d$/.test(text) &&
      /(?<![.,]\d?)\d\.?$/.test(previous.text)
    ) {
      previous.text = `${previous.text.replace(/\.$/, '')}.${text.slice(-2)}`;
    }
  }

  function breakLine() {
    gap.breakCount++;
    lineIndex++;
  }

  function crossEdge(element: Element) {
    if (INLINE_TAGS.has(element.name)) return;
    gap.hasBlockEdge = true;
    if (element.name !== 'td' && element.name !== 'th') lineIndex++;
  }

  function visit(
    element: Element,
    parentFormat: Format,
    depth: number,
    parentBlockDepth: number,
  ) {
    const { name, attribs } = element;
    if (
      SKIPPED_TAGS.has(name) ||
      SKIPPED_CLASS_PATTERN.test(attribs.class ?? '') ||
      attribs.style?.includes('line-through')
    )
      return;
    if (name === 'br') return breakLine();
    if (name === 'sup' && !/\p{Sc}/u.test(getText(element)))
      return addSuperscript(element);

    const format = getFormat(element, parentFormat);
    if (name === 'table') columnHeadings = [];
    if (name === 'tr')
      columnHeadings = readHeadingRow(element) ?? columnHeadings;
    if (name === 'td')
      format.columnHeading =
        columnHeadings[listTableCells(element.parent).indexOf(element)];
    const blockDepth = INLINE_TAGS.has(name) ? parentBlockDepth : depth;
    crossEdge(element);
    for (const child of element.children) {
      gap.depth = Math.min(gap.depth, depth);
      if (isText(child)) {
        (name === 'pre' ? child.data.split('\n') : [child.data]).forEach(
          (line, index) => {
            if (index > 0) breakLine();
            addText(line.replace(/[\s\u200b]+/g, ' '), format, blockDepth);
          },
        );
      } else if (isTag(child)) visit(child, format, depth + 1, blockDepth);
    }
    crossEdge(element);
  }

  visit(root, { style: '', emphasis: null, role: null }, 0, 0);
  return cells.map(cell => ({
    ...cell,
    text: cell.text.replace(/\s+/g, ' ').trim(),
  }));
}
