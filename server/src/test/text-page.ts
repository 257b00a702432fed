import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import type { GreyImage } from '../integrations/ocr/index.js';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  ),
  'Page',
);

const WIDTH = 1000;
const HEIGHT = 700;

/** Draws a white page. The pen starts black, in a font whose capitals are 25 pixels high. */
export function drawPage(draw: (context: SKRSContext2D) => void): GreyImage {
  const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'black';
  context.font = '34px Page';
  draw(context);
  const { data } = context.getImageData(0, 0, WIDTH, HEIGHT);
  const pixels = Uint8Array.from(
    { length: WIDTH * HEIGHT },
    (_, index) => data[4 * index] ?? 0,
  );
  return { pixels, width: WIDTH, height: HEIGHT };
}
