import { hasContactDetails } from '../../../domain/dish-name.js';
import { removeItemNumbers } from '../item-names.js';
import type { ItemPrice, MenuItem, MenuLocale } from '../menu-item.js';
import {
  isAddOn,
  isFillingName,
  isInterfaceText,
  isNotice,
  isOtherProduct,
  isSizeName,
} from '../vocabulary.js';
import { chooseNames, type NamedGroup } from './choose-names.js';
import { findHeading, findSizeHeadings } from './headings.js';
import { splitName } from './name-score.js';
import { groupPrices } from './price-groups.js';
import {
  applyHeadingPrices,
  findNameStyles,
  pairColumns,
} from './shared-prices.js';
import { shortenNames } from './shorten-names.js';
import type { TextCell } from './text-cell.js';
import { tokenize, type Token } from './tokenize.js';
import { mergeVariants } from './variants.js';

const MIN_NAME_SCORE = 0.35;
/** A name below this score is kept only in a style that the page uses for names. */
const MIN_UNSTYLED_NAME_SCORE = 0.65;
const MAX_PRICES_PER_ITEM = 8;

function isDish(group: NamedGroup, nameStyles: Set<string>): boolean {
  const { name } = splitName(group.name.text);
  const hasNameStyle = nameStyles.has(group.name.cell.style);
  return (
    group.nameScore >=
      (hasNameStyle ? MIN_NAME_SCORE : MIN_UNSTYLED_NAME_SCORE) &&
    group.prices.length <= MAX_PRICES_PER_ITEM &&
    (!isAddOn(name) || (hasNameStyle && /^extra/i.test(name))) &&
    !isNotice(name) &&
    !isOtherProduct(name) &&
    !hasContactDetails(name)
  );
}

/** Returns the styles of text that stands between most pairs of items, and so is no heading. */
function findItemStyles(gaps: Token[][]): Set<string> {
  const counts = new Map<string, number>();
  for (const gap of gaps) {
    for (const style of new Set(gap.map(token => token.cell.style))) {
      counts.set(style, (counts.get(style) ?? 0) + 1);
    }
  }
  return new Set(
    [...counts]
      .filter(([, count]) => count > Math.max(3, gaps.length * 0.45))
      .map(([style]) => style),
  );
}

function listPrices(group: NamedGroup, sizeHeadings: string[]): ItemPrice[] {
  const prices = group.prices.map(({ amount, size }, index) => {
    const columnHeading = group.tokens[index]?.cell.columnHeading ?? '';
    const isSizeColumn =
      isSizeName(columnHeading) ||
      (group.prices.length > 1 && !isInterfaceText(columnHeading));
    const heading =
      sizeHeadings.length === group.prices.length
        ? sizeHeadings[index]
        : undefined;
    return {
      amount,
      size: size ?? ((isSizeColumn && columnHeading) || heading),
    };
  });
  return prices.filter(
    (price, index) =>
      price.size !== undefined ||
      prices.findIndex(other => other.amount === price.amount) === index,
  );
}

/** Turns a section that lists only fillings, such as Chicken and Tofu under Pad Thai, into one item. */
function mergeFillings(items: MenuItem[]): MenuItem[] {
  const sections: MenuItem[][] = [];
  for (const item of items) {
    const section = sections.at(-1);
    if (section?.[0]?.section === item.section) section.push(item);
    else sections.push([item]);
  }
  return sections.flatMap(sectionItems => {
    const name = sectionItems[0]?.section;
    const areFillings = sectionItems.every(
      item => isFillingName(item.name) && item.prices.length === 1,
    );
    if (!name || !areFillings || sectionItems.length < 2) return sectionItems;
    const prices = sectionItems.flatMap(item =>
      item.prices.map(({ amount }) => ({ amount, size: item.name })),
    );
    return { name, section: null, prices, isLowConfidence: false };
  });
}

/** Reads the items of a document: finds its prices, then each one's name, then the headings between them. */
export function readCells(cells: TextCell[], locale: MenuLocale): MenuItem[] {
  const tokens = tokenize(cells, locale);
  const namedGroups = pairColumns(
    tokens,
    mergeVariants(tokens, chooseNames(tokens, groupPrices(tokens))),
  );
  const nameStyles = findNameStyles(tokens, namedGroups);
  const groups = applyHeadingPrices(tokens, namedGroups, nameStyles).filter(
    group => isDish(group, nameStyles),
  );
  const gaps = groups.map((group, index) => {
    const previous = groups[index - 1];
    return tokens.slice(
      previous ? Math.max(previous.end, previous.nameIndex) + 1 : 0,
      Math.min(group.start, group.nameIndex),
    );
  });
  const itemStyles = findItemStyles(gaps);
  const names = removeItemNumbers(
    shortenNames(groups.map(group => group.name)),
  );

  let section: string | null = null;
  let sizeHeadings: string[] = [];
  const items = groups.map((group, index) => {
    const gap = gaps[index] ?? [];
    const heading = findHeading(gap, style => itemStyles.has(style));
    sizeHeadings = findSizeHeadings(gap) ?? (heading ? [] : sizeHeadings);
    section = heading ?? section;
    return {
      name: names[index] ?? '',
      section,

      prices: listPrices(group, sizeHeadings),
      isLowConfidence: false,
    };
  });
  return mergeFillings(
    items.filter(item => !isOtherProduct(item.section ?? '')),
  );
}
