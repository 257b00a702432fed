import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { getButton } from './prices';

const FONT_PATH = path.resolve(
  __dirname,
  '../../assets/fonts/Inter-Medium.ttf',
);
/** The first scan also starts the server's OCR worker. */
const SCAN_TIMEOUT_MS = 60_000;

/** Renders a menu of `[dish, price]` rows as a JPEG, in a bundled font. */
async function renderMenuPhoto(page: Page, rows: string[][]) {
  const font = await readFile(FONT_PATH, 'base64');
  const menuPage = await page.context().newPage();
  await menuPage.setViewportSize({ width: 900, height: 1200 });
  await menuPage.setContent(`
    <style>
      @font-face { font-family: Menu; src: url(data:font/ttf;base64,${font}); }
      body { margin: 80px; font: 30px Menu; color: #2b2118; background: #f7efdf; }
      h1 { font-weight: normal; text-align: center; color: #9c2f12; }
      p { display: flex; justify-content: space-between; margin: 44px 0; }
    </style>
    <h1>Menu</h1>
    ${rows.map(([dish, price]) => `<p><span>${dish}</span><span>${price}</span></p>`).join('')}`);
  await menuPage.evaluate(() => document.fonts.load('30px Menu'));
  const buffer = await menuPage.screenshot({ type: 'jpeg' });
  await menuPage.close();
  return { name: 'menu.jpg', mimeType: 'image/jpeg', buffer };
}

export async function openSnapMenu(page: Page): Promise<void> {
  await getButton(page, 'Add a meal, menu or place').click();
  await getButton(page, /^Snap menu/).click();
  await expect(page.getByText('Add a whole menu at once')).toBeVisible();
}

/** Photographs a menu of `rows` at the preselected restaurant. */
export async function takeMenuPhoto(
  page: Page,
  app: AppDriver,
  rows: string[][],
): Promise<void> {
  await expect(page.getByText(/^Nearest to you/)).toBeVisible();
  await app.pickPhoto(
    getButton(page, 'Take photo'),
    await renderMenuPhoto(page, rows),
  );
}

export async function waitForScanResult(page: Page): Promise<void> {
  await expect(
    page.getByText(/^(Check the menu|Couldn’t read this menu)/),
  ).toBeVisible({ timeout: SCAN_TIMEOUT_MS });
}
