import { describe, expect, it } from 'vitest';
import { drawPage } from '../../test/text-page.js';
import { findGlyphs } from './find-glyphs.js';
import { findTextRegions } from './find-text-regions.js';
import { mapPoint } from './mesh.js';
import { halveImage } from './resample.js';
import { straightenPage } from './straighten-page.js';
import type { GreyImage } from './types.js';

const NAME = 'CHILES EN NOGADA';
const ROW_COUNT = 7;

/** Draws rows of a name and a distant price. `getAngle` gives the direction of each row, in radians. */
function drawRows(getAngle: (rowIndex: number) => number, font = '34px Page') {
  return drawPage(pen => {
    pen.font = font;
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
      pen.resetTransform();
      pen.translate(100, 150 + 65 * rowIndex);
      pen.rotate(getAngle(rowIndex));
      pen.fillText(NAME, 0, 0);
      pen.fillText('850', 700, 0);
    }
  });
}

function straighten(image: GreyImage) {
  const half = halveImage(image);
  const glyphs = findGlyphs(half, 5);
  const { page, mesh } = straightenPage(image, {
    image: half,
    regions: findTextRegions(glyphs),
    toOriginal: point => point,
  });
  const regions = findTextRegions(findGlyphs(page, 8)).sort(
    (a, b) => a.baseline - b.baseline,
  );
  const names = regions.filter(region => region.glyphs.length > 3);
  const prices = regions.filter(region => region.glyphs.length === 3);
  return { mesh, names, prices };
}

describe('straightenPage', () => {
  it.each([
    ['rotated', () => 0.12],
    ['fanned out by perspective', (rowIndex: number) => 0.03 * (rowIndex - 3)],
  ])(
    'brings each price within half a line of its name on a page that is %s',
    (_, getAngle) => {
      const { names, prices } = straighten(drawRows(getAngle));

      const offsets = names.map((name, index) =>
        Math.abs(name.baseline - prices[index]!.baseline),
      );
      expect(offsets.filter(offset => offset < 14)).toHaveLength(ROW_COUNT);
    },
  );

  it.each(['22px Page', '52px Page'])(
    'scales text of %s to the standard height',
    font => {
      const { names } = straighten(drawRows(() => 0, font));

      expect(names[0]?.capHeight).toBeCloseTo(25, -0.8);
    },
  );

  it('maps a line back to where the image has it', () => {
    const { mesh, names } = straighten(drawRows(() => 0.12));

    expect(
      mapPoint(mesh, { x: names[0]!.left, y: names[0]!.baseline }),
    ).toEqual({
      x: expect.closeTo(100, -1),
      y: expect.closeTo(150, -1),
    });
  });
});
