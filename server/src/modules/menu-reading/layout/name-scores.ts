import { getMedian } from '../../../integrations/ocr/statistics.js';
import { isSectionName } from '../vocabulary.js';
import { isAligned } from './geometry.js';
import type { Cell, Page } from './page.js';
import { getMeanConfidence } from './phrases.js';
import { isMoreProminent, isSameStyle } from './text-style.js';
import { scoreWording } from './wording.js';

const MAX_DESCRIPTION_LINES = 6;
const ITEM_NUMBER_PATTERN = /^[A-Z]?\d{1,3}[a-z]?[.)] ?\p{L}/u;

/** Returns the more prominent line that `cell` is a description of, with no priced line between them. */
export function findTitle(cell: Cell): Cell | undefined {
  let line = cell.above;
  for (let count = 0; line && count < MAX_DESCRIPTION_LINES; count++) {
    if (isMoreProminent(line, cell))
      return isSectionName(line.text) ? undefined : line;
    if (line.rowPrices) return undefined;
    line = line.above;
  }
  return undefined;
}

/**
 * Scores how much each cell of `page` looks like the name of a dish, whatever its price. A plain
 * name scores about 0, a title above its description more, and a description below -1.
 */
export function scoreNames({ cells }: Page): Map<Cell, number> {
  const wordings = new Map(cells.map(cell => [cell, scoreWording(cell.text)]));
  const pricedCells = cells.filter(cell => cell.rowPrices);
  // Some menus print every name in lower case, or as a list of ingredients.
  const untitledWording = getMedian(
    pricedCells
      .filter(cell => !findTitle(cell) && cell.above?.rowPrices)
      .map(cell => wordings.get(cell) ?? 0),
  );

  return new Map(
    cells.map(cell => {
      const { above, below } = cell;
      const wording = Math.min(0, (wordings.get(cell) ?? 0) - untitledWording);
      const title = findTitle(cell);
      // The first dish of a section is under a more prominent line too, but the others in its style are not.
      const peers = pricedCells.filter(other => isSameStyle(other, cell));
      const titledShare = cell.rowPrices
        ? peers.filter(peer => findTitle(peer)).length / (peers.length + 1)
        : 1;
      const isTitle =
        cell.descriptionWords.length > 0 ||
        (below !== undefined && isMoreProminent(cell, below));
      const startsList =
        below?.rowPrices !== undefined &&
        cell.rowPrices !== undefined &&
        isSameStyle(cell, below);
      const features: [boolean, number][] = [
        [isTitle, 0.5],
        [
          title !== undefined && !isTitle && !startsList,
          -1.8 * titledShare ** 2,
        ],
        [
          above !== undefined &&
            !above.rowPrices &&
            isSameStyle(above, cell) &&
            (wordings.get(above) ?? 0) < -0.5,
          -0.5,
        ],
        [ITEM_NUMBER_PATTERN.test(cell.text), 0.6],
        [[above, below].some(line => line && isAligned(line, cell)), 0.3],
        [getMeanConfidence(cell.words) < 50, -0.6],
      ];
      return [
        cell,
        features.reduce(
          (score, [applies, weight]) => (applies ? score + weight : score),
          wording,
        ),
      ];
    }),
  );
}
