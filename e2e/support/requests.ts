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
