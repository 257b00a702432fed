import { getMedian, getShare } from '../../../integrations/ocr/statistics.js';
import { CONTINUATION_PATTERN, countWords } from '../text/name-score.js';
import { isConnector, isSectionName } from '../vocabulary.js';
import { getGap, getPitch, isAligned, listRowNeighbours } from './geometry.js';
import type { Match } from './match-prices.js';
import type { Cell, Page } from './page.js';
import { joinText } from './phrases.js';
import { getProminence, isSameStyle } from './text-style.js';

const MAX_NAME_LENGTH = 80;
const MAX_WRAPPED_LINES = 2;
const MAX_FRAGMENT_GAP = 4;
const VARIANT_PATTERN = /^(?:with|w\/|con|com|c\/|mit|avec)\s/i;
/** A code and a portion that some menus print before each name: "M1-120g", "0,33 l". */
const PORTION_PATTERN =
  /^(?:\p{Lu}\d{1,2} ?[-–.:] ?)?(?:\d{2,4} ?(?:g|gr|ml)|0[.,]\d{1,2} ?[lI1|]?)\.? (?=\p{Lu})/u;

/** What the names of one page have in common. */
interface NameHabits {
  names: Set<Cell>;
  /** The usual distance to a name from the line above it. */
  itemPitch: number;
  /** The share of names that have an unpriced line in their own style below them. */
  plainDescriptionShare: number;
}

export function getNameHabits(matches: Match[]): NameHabits {
  const names = new Set(matches.map(match => match.name));
  const pitches = [...names].flatMap(name =>
    name.above ? getPitch(name, name.above) : [],
  );
  return {
    names,
    itemPitch: getMedian(pitches),
    plainDescriptionShare: getShare(
      [...names],
      name =>
        name.below !== undefined &&
        !names.has(name.below) &&
        isSameStyle(name, name.below),
    ),
  };
}

/** Whether `lower` continues the name that starts on `upper`. */
function isWrapped(
  upper: Cell,
  lower: Cell,
  match: Match,
  habits: NameHabits,
): boolean {
  const [lastWord = '', firstWord = ''] = [
    upper.words.at(-1)?.text,
    lower.words[0]?.text,
  ];
  const isOpen = isConnector(lastWord) || /[-/]$|\([^)]*$/.test(upper.text);
  if (
    upper.descriptionWords.length > 0 ||
    upper.text.length + lower.text.length >= MAX_NAME_LENGTH ||
    !(isOpen
      ? Math.abs(getProminence(upper, lower)) < 1.2
      : isSameStyle(upper, lower)) ||
    isSectionName(upper.text) ||
    (match.name !== upper && CONTINUATION_PATTERN.test(upper.text)) ||
    /^\d+[.)] /.test(lower.text)
  ) {
    return false;
  }
  const neighbours = [...habits.names].filter(name => isAligned(name, upper));
  const longestWidth = Math.max(
    0,
    ...neighbours.map(name => name.right - name.left),
  );
  const nextWordWidth = (lower.words[0]?.right ?? 0) - lower.left;
  const clues: [boolean, number][] = [
    [isOpen, 2],
    [/^\p{Ll}/u.test(lower.text) || isConnector(firstWord), 0.7],
    [lower.text.startsWith('('), 0.2],
    [upper.right - upper.left + nextWordWidth > longestWidth, 0.6],
    [getPitch(upper, lower) < 0.85 * habits.itemPitch, 0.7],
    [getPitch(upper, lower) > 1.15 * habits.itemPitch, -1],
    [lower.rowPrices === match.group && match.name === upper, 0.4],
    [lower.text.length > 1.5 * upper.text.length, -0.6],
    [lower.text.includes(', ') && !upper.text.includes(','), -0.6],
    [habits.plainDescriptionShare > 0.4, -0.9],
  ];
  return (
    clues.reduce(
      (score, [applies, weight]) => (applies ? score + weight : score),
      0,
    ) >= 1
  );
}

/** Returns the parts of the name that a wide space or glare split from `name` on its row. */
function listFragments(
  { name, group, relation }: Match,
  page: Page,
  habits: NameHabits,
): Cell[] {
  if (relation !== 'row') return [name];
  const [left, right] = ([-1, 1] as const).map(direction => {
    const [item] = listRowNeighbours(
      name,
      [...page.cells, ...page.groups],
      direction,
    );
    const cell = page.cells.find(cell => cell === item);
    const isFragment =
      cell &&
      !habits.names.has(cell) &&
      cell.left < group.left &&
      getGap(cell, name) < MAX_FRAGMENT_GAP &&
      isSameStyle(cell, name) &&
      countWords(cell.text) <= 3 &&
      (direction > 0 ||
        !(
          name.above &&
          isAligned(name.above, name) &&
          name.below &&
          isAligned(name.below, name)
        ));
    return isFragment ? [cell] : [];
  });
  return [...(left ?? []), name, ...(right ?? [])];
}

/** Returns the cells that make up the name of `match`, in reading order. */
export function listNameCells(
  match: Match,
  page: Page,
  habits: NameHabits,
): Cell[] {
  const cells = listFragments(match, page, habits);
  const isFree = (cell: Cell | undefined): cell is Cell =>
    cell !== undefined &&
    !habits.names.has(cell) &&
    (!cell.rowPrices || cell.rowPrices === match.group);
  let [first, last] = [match.name, match.name];
  for (let count = 0; count < MAX_WRAPPED_LINES; count++) {
    if (isFree(last.below) && isWrapped(last, last.below, match, habits)) {
      last = last.below;
      cells.push(last);
    } else if (
      isFree(first.above) &&
      isWrapped(first.above, first, match, habits)
    ) {
      first = first.above;
      cells.unshift(first);
    }
  }
  return cells;
}

/** Returns the dish that `name` is a variant of: "Garlic bread" for an indented "with cheese" below it. */
export function findParent(name: Cell, habits: NameHabits): Cell | undefined {
  const isVariant = (cell: Cell) =>
    cell.hasDash || VARIANT_PATTERN.test(cell.text);
  if (!isVariant(name)) return undefined;
  let parent = name.above;
  while (parent && isVariant(parent)) parent = parent.above;
  if (!parent) return undefined;
  const isParent = name.hasDash
    ? parent.text.endsWith(':')
    : habits.names.has(parent) &&
      !/^\d/.test(parent.text) &&
      name.left > parent.left + name.height / 2;
  return isParent ? parent : undefined;
}

/** Joins the text of `cells`, and corrects the characters that recognition confuses. */
function joinName(cells: Cell[]): string {
  return cells
    .map(cell => cell.text.replace(/:$/, ''))
    .join(' ')
    .replace(/(?<=\p{Ll})- (?=\p{Ll})/gu, '')
    .replace(/^[^\p{L}\p{N}#("“¡¿]+|^["“]\S (?!.*["”])|^\((?!.*\))/u, '')
    .replace(PORTION_PATTERN, '')
    .replace(/ (?:with|w\/|and|&|con|com|mit|avec)$/, '')
    .replace(/(?<=\p{Lu}{2})0|(?<![\d\p{L}])0(?=\p{L}{3})/gu, 'O')
    .replace(
      /(?<=\p{Lu})[1!l](?=\p{Lu}{2})|(?<=\p{Lu}{3})[!l](?!\p{Ll})|(?<![\d\p{L}])[1l](?=[^\P{Ll}aeiouyàáâãèéêìíòóôõùúlt]\p{Ll}{2})/gu,
      'I',
    );
}

/** Returns the name of each dish, followed by its description where only that distinguishes it from another of the section. */
export function listDistinctNames(dishes: Cell[][]): string[] {
  const names = dishes.map(joinName);
  const keys = names.map(name => name.replace(/^\P{L}+/u, ''));
  return names.map((name, index) => {
    const description = joinText(dishes[index]?.at(-1)?.descriptionWords ?? []);
    const isRepeated = keys.filter(key => key === keys[index]).length > 1;
    return isRepeated ? `${name} ${description}`.trim() : name;
  });
}
