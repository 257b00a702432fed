import type { Page } from '@playwright/test';

/** Responds to every request to `url` with an API error. */
export function failRequests(
  page: Page,
  url: string,
  status: number,
  code: string,
) {
  return page.route(url, route =>
    route.fulfill({
      status,
      headers: { 'access-control-allow-origin': '*' },
      json: { code, message: code },
    }),
  );
}

/** The server handles each matching request, but its response never arrives. */
export async function loseResponses(
  page: Page,
  method: string,
  url: string,
): Promise<void> {
  await page.route(url, async route => {
    if (route.request().method() !== method) {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });
}
