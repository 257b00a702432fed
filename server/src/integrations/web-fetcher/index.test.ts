import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startWebsite } from '../../test/website.js';
import { createWebFetcher } from './index.js';

const OPERATOR = {
  publicUrl: 'https://fairplate.example',
  contactEmail: 'hello@fairplate.example',
};
const loopbackOptions = { ...OPERATOR, isAddressAllowed: () => true };
const { signal } = new AbortController();

function fetchUrl(url: string, fetcher = createWebFetcher(loopbackOptions)) {
  return fetcher.fetch(new URL(url), 1000, signal);
}

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'by default, no request reaches a loopback server as %s',
  async host => {
    const site = await startWebsite({ '/': 'Hello' });

    const response = fetchUrl(
      site.url.replace('127.0.0.1', host),
      createWebFetcher(OPERATOR),
    );

    await expect(response).rejects.toMatchObject({ reason: 'private_address' });
    expect(site.requestedPaths).toEqual([]);
  },
);

test('the User-Agent names the operator’s contact', async () => {
  const site = await startWebsite({
    '/': (request, response) => response.end(request.headers['user-agent']),
  });

  expect(String((await fetchUrl(site.url)).body)).toBe(
    'FairplateBot/1.0 (+https://fairplate.example; hello@fairplate.example)',
  );
});

test('an endless response is cut off at the byte limit', async () => {
  const site = await startWebsite({
    '/': (_request, response) => response.write('a'.repeat(2000)),
  });

  await expect(fetchUrl(site.url)).rejects.toMatchObject({
    reason: 'too_large',
  });
});

test('a response that stalls in its body times out', async () => {
  const site = await startWebsite({
    '/': (_request, response) => response.write('a'),
  });

  const response = fetchUrl(
    site.url,
    createWebFetcher({ ...loopbackOptions, timeoutMs: 300 }),
  );

  await expect(response).rejects.toMatchObject({ reason: 'timeout' });
});

test('requests to one host are serialized', async () => {
  const events: string[] = [];
  const site = await startWebsite({
    '/': async (_request, response) => {
      events.push('start');
      await sleep(50);
      events.push('end');
      response.end();
    },
  });
  const fetcher = createWebFetcher(loopbackOptions);

  await Promise.all([fetchUrl(site.url, fetcher), fetchUrl(site.url, fetcher)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
