import path from 'node:path';
import type { Client } from 'pg';
import { expect, type Page } from '@playwright/test';
import type { ApiDriver } from './ApiDriver';
import type { AppDriver } from './AppDriver';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots/console');

interface ConsoleFixtures {
  page: Page;
  api: ApiDriver;
  database: Client;
}

/** Each test gets a team member of its own, because an address is sent only five codes an hour. */
async function createTeamEmail({ api, database }: ConsoleFixtures) {
  const { id, username } = await api.createUser();
  const email = `${username}@fairplate.example`;
  await database.query(`UPDATE users SET role = 'team' WHERE id = $1`, [id]);
  await database.query(
    `INSERT INTO identities (provider, subject, email, user_id, created_at) VALUES ('email', $1, $1, $2, now())`,
    [email, id],
  );
  return email;
}

/** Completes the sign-in page that `page` shows. */
export async function enterConsoleCode(
  { page, api }: Omit<ConsoleFixtures, 'database'>,
  email: string,
) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await api.getLoggedCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Returns the team member's email address. */
export async function signInToConsole(fixtures: ConsoleFixtures) {
  const { page, api } = fixtures;
  const email = await createTeamEmail(fixtures);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${api.url}/admin`);
  await enterConsoleCode(fixtures, email);
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  return email;
}

export function openSection(page: Page, name: string) {
  return page
    .getByRole('navigation', { name: 'Console' })
    .getByRole('link', { name: new RegExp(`^${name}`) })
    .click();
}

export async function searchFor(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: 'Search' }).click();
}

/** Presses a button that posts a form, and waits for the resulting notice. */
export async function submitForm(
  page: Page,
  buttonName: string,
  expectedNotice: string,
) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('status')).toHaveText(expectedNotice);
}

/** Saves the page narrow and wide, and checks its width and accessibility. */
export async function takeConsoleScreenshot(
  { page, app }: { page: Page; app: AppDriver },
  name: string,
) {
  for (const [suffix, width] of [
    ['.small', 320],
    ['', 1280],
  ] as const) {
    await page.setViewportSize({ width, height: 800 });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`),
      scale: 'css',
    });
    const scrollWidth = await page.evaluate(
      () => document.documentElement.scrollWidth,
    );
    expect.soft(scrollWidth, `the width of ${name}`).toBe(width);
  }
  await app.expectAccessible(name);
}
