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
import { findHeadings, findSizeHeadings } from './headings.js';
import { splitName } from './name-score.js';
import { getSharedDepth, groupPrices } from './price-groups.js';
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
const MIN_VARIANT_PRICE_SHARE = 0.5;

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

/** Returns the text between two items, from where the node of the `previous` one ends. */
function listGap(
  tokens: Token[],
  previous: NamedGroup | undefined,
  group: NamedGroup,
): Token[] {
  const end = Math.min(group.start, group.nameIndex);
  if (!previous) return tokens.slice(0, end);
  const previousEnd = Math.max(previous.end, previous.nameIndex);
  const depth = getSharedDepth(tokens, previousEnd, end);
  const gap = tokens.slice(previousEnd + 1, end);
  const start = gap.findIndex(token => token.sharedDepth === depth);
  return start === -1 ? [] : gap.slice(start);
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
  const [first] = prices;
  // After the dish's own price, a much lower one is a surcharge: "Risotto 20, shrimp 6".
  const minAmount = first?.size
    ? 0
    : MIN_VARIANT_PRICE_SHARE * Number(first?.amount);
  return prices.filter(
    (price, index) =>
      Number(price.amount) >= minAmount &&
      (price.size !== undefined ||
        prices.findIndex(other => other.amount === price.amount) === index),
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
  const gaps = groups.map((group, index) =>
    listGap(tokens, groups[index - 1], group),
  );
  const headings = findHeadings(gaps, nameStyles);
  const names = removeItemNumbers(
    shortenNames(groups.map(group => group.name)),
  );

  let section: string | null = null;
  let sizeHeadings: string[] = [];
  const items = groups.map((group, index) => {
    const gap = gaps[index] ?? [];
    const heading = headings[index];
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
