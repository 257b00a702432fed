import { createRequire } from 'node:module';
import sharp from 'sharp';

const PAGE_WIDTH = 1200;
const PAGE_HEIGHT = 900;
const MARGIN = 120;
const ROW_HEIGHT = 80;
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
);

interface MenuImageOptions {
  isDark?: boolean;
  rotationDegrees?: number;
}

function renderText(text: string, color: string) {
  const markup = `<span foreground="${color}">${text.replaceAll('&', '&amp;')}</span>`;
  return sharp({
    text: {
      text: markup,
      font: 'Inter Medium 34',
      fontfile: FONT_FILE,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
}

/** Renders a JPEG of a menu. Each row has text at the left margin and, optionally, at the right. */
export async function renderMenuImage(
  rows: string[][],
  { isDark = false, rotationDegrees = 0 }: MenuImageOptions = {},
) {
  const [color, background] = isDark
    ? ['#f4efe6', '#22303a']
    : ['#222222', '#f7f1e3'];
  const layers = rows.flatMap((cells, rowIndex) =>
    cells.map(async (text, cellIndex) => {
      const { data, info } = await renderText(text, color);
      const left = cellIndex === 0 ? MARGIN : PAGE_WIDTH - MARGIN - info.width;
      return { input: data, left, top: MARGIN + rowIndex * ROW_HEIGHT };
    }),
  );
  const page = await sharp({
    create: { width: PAGE_WIDTH, height: PAGE_HEIGHT, channels: 3, background },
  })
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
  return sharp(page).rotate(rotationDegrees, { background }).jpeg().toBuffer();
}
