import { describe, expect, it } from 'vitest';
import { drawPage } from '../../test/text-page.js';
import { findGlyphs } from './find-glyphs.js';
import { findTextRegions } from './find-text-regions.js';

function findRegions(draw: Parameters<typeof drawPage>[0]) {
  return findTextRegions(findGlyphs(drawPage(draw), 8)).sort(
    (a, b) => a.left - b.left,
  );
}

describe('findGlyphs', () => {
  it('does not take the holes of letters for glyphs', () => {
    const glyphs = findGlyphs(
      drawPage(pen => pen.fillText('DODO', 100, 100)),
      8,
    );

    expect(glyphs.map(glyph => glyph.isDark)).toEqual([true, true, true, true]);
  });

  it('separates letters that an underline joins', () => {
    const page = drawPage(pen => {
      pen.fillText('MINT', 100, 100);
      pen.fillRect(90, 100, 400, 3);
    });

    const letters = findGlyphs(page, 8).filter(
      glyph => glyph.isDark && glyph.bottom - glyph.top > 20,
    );

    expect(letters).toHaveLength(4);
  });
});

describe('findTextRegions', () => {
  it('measures the baseline and the height of capitals', () => {
    const [region] = findRegions(pen =>
      pen.fillText('Happy Piglet Pie', 100, 200),
    );

    expect([region?.baseline, region?.capHeight]).toEqual([
      expect.closeTo(200, -0.6),
      expect.closeTo(25, -0.6),
    ]);
  });

  it('leaves a dot leader out of the name and the price', () => {
    const regions = findRegions(pen =>
      pen.fillText('MIGAS..............................725', 100, 200),
    );

    expect(regions.map(region => region.glyphs.length)).toEqual([5, 3]);
  });

  it('finds light text on a dark strip beside dark text', () => {
    const regions = findRegions(pen => {
      pen.fillText('Pozole', 100, 200);
      pen.fillRect(230, 0, 120, 700);
      pen.fillStyle = 'white';
      pen.fillText('900', 250, 200);
    });

    expect(regions.map(region => region.isDark)).toEqual([true, false]);
  });

  it('finds text in a shadow', () => {
    const regions = findRegions(pen => {
      pen.fillText('Tacos dorados', 100, 200);
      pen.fillText('Torta ahogada', 100, 500);
      pen.fillStyle = 'rgba(0, 0, 0, 0.55)';
      pen.fillRect(0, 350, 1000, 350);
    });

    expect(regions).toHaveLength(2);
  });

  it('ignores faint text that shows through from the other side', () => {
    const regions = findRegions(pen => {
      pen.fillText('Tacos dorados', 100, 200);
      pen.fillStyle = '#d8d8d8';
      pen.fillText('Torta', 100, 500);
    });

    expect(regions).toHaveLength(1);
  });

  it('keeps tightly set lines apart', () => {
    const regions = findRegions(pen => {
      pen.fillText('Happy piglet pie', 100, 200);
      pen.fillText('Filled flatbread', 100, 235);
    });

    expect(regions).toHaveLength(2);
  });

  it('finds nothing on a blank page', () => {
    expect(findRegions(() => {})).toEqual([]);
  });
});
