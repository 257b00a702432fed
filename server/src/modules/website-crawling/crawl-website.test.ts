import { afterAll, expect, test, vi } from 'vitest';
import { createFakeWebFetcher } from '../../../dev/websites/fake-web-fetcher.js';
import { createTextRecognizer } from '../../integrations/ocr/index.js';
import { createWebFetcher } from '../../integrations/web-fetcher/index.js';
import { createMenuHtml, DELI_LINES, US } from '../../test/menu-reading.js';
import { redirectTo, startWebsite } from '../../test/website.js';
import { createMenuReader } from '../menu-reading/menu-reader.js';
import { crawlWebsite } from './crawl-website.js';

const OPERATOR = {
  publicUrl: 'https://fairplate.example',
  contactEmail: 'hello@fairplate.example',
};
const MENU = createMenuHtml(...DELI_LINES);
const DRINKS = createMenuHtml(
  'Iced tea $2.50',
  'Lemonade $3.00',
  'Coffee $2.00',
);
const recognizer = createTextRecognizer();
const menuReader = createMenuReader(recognizer);
afterAll(() => Promise.all([menuReader.close(), recognizer.close()]));

async function crawl(
  url: string,
  { webFetcher = createFakeWebFetcher(OPERATOR), timeoutMs = 50_000 } = {},
) {
  const { pages, failures } = await crawlWebsite(
    { webFetcher, menuReader },
    url,
    US,
    { timeoutMs },
  );
  return {
    paths: pages.map(page => new URL(page.url).pathname),
    failures: failures.map(({ error }) => error.failure),
  };
}

test('links lead from the home page to the menu pages', async () => {
  const site = await startWebsite({
    '/': '<a href="/p/1">Our menu</a>',
    '/p/1': `${MENU}<a href="2">Drinks</a>`,
    '/p/2': DRINKS,
  });

  expect((await crawl(site.url)).paths).toEqual(['/p/1', '/p/2']);
});

test('only the menu links of the same site are requested', async () => {
  const otherSite = await startWebsite({ '*': MENU });
  const site = await startWebsite({
    '/': `<a href="/about">About us</a><a href="${otherSite.url}/menu">Menu</a>`,
  });

  await crawl(site.url);

  expect([...site.requestedPaths, ...otherSite.requestedPaths]).toEqual([
    '/robots.txt',
    '/',
  ]);
});

test('the home page’s highlights are left out', async () => {
  const site = await startWebsite({
    '/': `${MENU}<a href="/menu">Menu</a>`,
    '/menu': MENU + DRINKS,
  });

  expect((await crawl(site.url)).paths).toEqual(['/menu']);
});

test('a copy of a page is left out', async () => {
  const site = await startWebsite({
    '/': '<a href="/menu">Menu</a><a href="/old">Print menu</a>',
    '*': MENU,
  });

  expect((await crawl(site.url)).paths).toEqual(['/menu']);
});

test('a page that robots.txt forbids is not requested, even through a redirect', async () => {
  const site = await startWebsite({
    '/robots.txt': 'User-agent: FairplateBot\nDisallow: /private',
    '/': redirectTo('/private/menu'),
  });

  expect((await crawl(site.url)).failures).toEqual(['robots']);
  expect(site.requestedPaths).toEqual(['/robots.txt', '/']);
});

test('no page is requested when robots.txt has a server error', async () => {
  const site = await startWebsite({
    '/robots.txt': (_request, response) => response.writeHead(503).end(),
    '/': MENU,
  });

  await crawl(site.url);

  expect(site.requestedPaths).toEqual(['/robots.txt']);
});

test('a redirect to a social network is not followed', async () => {
  const fetch = vi.fn().mockResolvedValue({
    status: 301,
    location: 'https://facebook.com/luz',
    body: Buffer.alloc(0),
  });

  expect(
    (await crawl('https://luz.example', { webFetcher: { fetch } })).failures,
  ).toEqual(['platform']);
  expect(fetch).toHaveBeenCalledOnce();
});

test('the address check applies to a redirect', async () => {
  let isAllowed = true;
  const internalSite = await startWebsite({ '*': MENU });
  const site = await startWebsite({
    '/': (request, response) => {
      isAllowed = false;
      redirectTo(internalSite.url)(request, response);
    },
  });
  const webFetcher = createWebFetcher({
    ...OPERATOR,
    isAddressAllowed: () => isAllowed,
  });

  expect((await crawl(site.url, { webFetcher })).failures).toEqual([
    'private_address',
  ]);
  expect(internalSite.requestedPaths).toEqual([]);
});

test('a redirect loop ends after five redirects', async () => {
  const site = await startWebsite({ '/': redirectTo('/') });

  await crawl(site.url);

  expect(site.requestedPaths.filter(path => path === '/')).toHaveLength(6);
});

test('a site of endless links is read up to 20 pages', async () => {
  const site = await startWebsite({
    '*': (request, response) =>
      response
        .setHeader('Content-Type', 'text/html')
        .end(
          [1, 2, 3, 4, 5]
            .map(number => `<a href="${request.url}${number}">Menu</a>`)
            .join(''),
        ),
  });

  await crawl(site.url);

  expect(
    site.requestedPaths.filter(path => path !== '/robots.txt'),
  ).toHaveLength(20);
});

test('a site that hangs ends at the time limit', async () => {
  const site = await startWebsite({ '/': () => {} });

  expect((await crawl(site.url, { timeoutMs: 300 })).failures).toEqual([
    'unreachable',
  ]);
});

test('a corrupt file does not affect the other pages', async () => {
  const site = await startWebsite({
    '/': '<a href="/menu.pdf">Menu</a><a href="/drinks">Drinks</a>',
    '/menu.pdf': '%PDF-1.7 truncated',
    '/drinks': DRINKS,
  });

  expect(await crawl(site.url)).toEqual({
    paths: ['/drinks'],
    failures: ['unreadable'],
  });
});
