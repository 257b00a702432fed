import { isTag, type AnyNode, type Element } from 'domhandler';
import type { CellRole, TextCell } from '../text/text-cell.js';

export type Format = Pick<
  TextCell,
  'style' | 'emphasis' | 'role' | 'columnHeading'
>;

export const INLINE_TAGS = new Set(
  'a abbr b big cite code data em font i ins label mark small span strong sub sup time u wbr bdi img'.split(
    ' ',
  ),
);
/** The first match decides. */
const ROLE_PATTERNS: [CellRole, RegExp][] = [
  [
    'description',
    /desc|ingredient|subtitle|allergen|zutaten|badge|\btags?\b|\bnotes?\b/,
  ],
  ['section', /(?:section|category|group|cat)\W?(?:title|name|head)/],
  ['name', /(?:name|title|nombre|nome|titel|titulo)\b/],
  [
    'price',
    /(?:price|cost|amount|preis|precio|prix|prezzo|preco)s?(?![\w-]*(?:list|item|row|table))\b/,
  ],
];
const BOLD_PATTERN = /font-weight: ?(?:bold|[6-9]00)|\b(?:semi)?bold\b/;
const MAX_STYLE_ANCESTORS = 3;

/** Returns how the text of `element` looks, as far as its tag, classes and inline style show. */
export function getFormat(element: Element, parent: Format): Format {
  const {
    class: className = '',
    style = '',
    itemprop = '',
    color = '',
    size = '',
  } = element.attribs;
  const words = `${className} ${itemprop}`
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .replaceAll('_', '-')
    .toLowerCase();
  const isInline = INLINE_TAGS.has(element.name);
  const isBold =
    ['b', 'strong', 'dt', 'th'].includes(element.name) ||
    BOLD_PATTERN.test(`${style} ${words}`);
  const isCell = element.name === 'td';
  const ownStyle = [
    element.name,
    // Generated class names differ for each element, and hold digits.
    words.split(/\s+/).find(name => !/\d/.test(name)),
    style.match(/(?:font-size|(?<!-)color|background[\w-]*):[^;]+/g),
    color,
    size,
    isCell ? listTableCells(element.parent).indexOf(element) : '',
  ]
    .join('.')
    .replaceAll(' ', '');
  const isSmallPrint = element.name === 'small';
  const role = isSmallPrint
    ? 'description'
    : ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  const isHeading = /^(?:h[1-6]|caption|summary|legend)$/.test(element.name);
  const emphasis = isHeading
    ? 'heading'
    : (parent.emphasis ?? (isBold ? 'bold' : null));
  // A class describes the element's own text, not the blocks of a container.
  const inheritsRole =
    parent.role !== null &&
    (isInline ||
      element.parent?.children.every(node => node === element || !isTag(node)));
  return {
    style: [
      ...parent.style.split(' ').slice(1 - MAX_STYLE_ANCESTORS),
      ownStyle,
    ].join(' '),
    emphasis: isSmallPrint ? null : emphasis,
    role: role ?? (inheritsRole ? parent.role : null),
    columnHeading: parent.columnHeading,
  };
}

export function listTableCells(row: AnyNode | null): Element[] {
  return row && isTag(row) ? row.children.filter(isTag) : [];
}
