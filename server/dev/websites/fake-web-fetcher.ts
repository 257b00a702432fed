import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../src/config.js';
import {
  createWebFetcher,
  FetchError,
  type WebFetcher,
  type WebResponse,
} from '../../src/integrations/web-fetcher/index.js';

const SITES_DIRECTORY = path.join(import.meta.dirname, 'sites');
const LOOPBACK_ADDRESS_PATTERN = /^(127(\.\d+){3}|::1)$/;

async function readFictionalSite({
  hostname,
  pathname,
}: URL): Promise<WebResponse> {
  const siteDirectory = path.join(SITES_DIRECTORY, hostname);
  if (!hostname.endsWith('.example.com') || !existsSync(siteDirectory)) {
    throw new FetchError(
      'connection_failed',
      `${hostname} is not a fictional or loopback site`,
    );
  }
  const fileName = pathname === '/' ? 'index' : pathname;
  const filePath = path.join(
    siteDirectory,
    path.extname(fileName) ? fileName : `${fileName}.html`,
  );
  return readFile(filePath).then(
    body => ({
      status: 200,
      body,
      contentType: filePath.endsWith('.html') ? 'text/html' : undefined,
    }),
    () => ({ status: 404, body: Buffer.alloc(0) }),
  );
}

/** Serves the fictional sites in `sites/`, and requests sites on this machine. It reaches no other host. */
export function createFakeWebFetcher(
  config: Pick<Config, 'publicUrl' | 'contactEmail'>,
): WebFetcher {
  const loopbackFetcher = createWebFetcher({
    ...config,
    isAddressAllowed: address => LOOPBACK_ADDRESS_PATTERN.test(address),
  });
  return {
    fetch: (url, maxBytes, signal) =>
      url.hostname === 'localhost' ||
      LOOPBACK_ADDRESS_PATTERN.test(url.hostname)
        ? loopbackFetcher.fetch(url, maxBytes, signal)
        : readFictionalSite(url),
  };
}
