import { setTimeout as sleep } from 'node:timers/promises';
import robotsParser from 'robots-parser';
import {
  FetchError,
  ROBOT_NAME,
  type WebFetcher,
  type WebResponse,
} from '../../integrations/web-fetcher/index.js';
import {
  findFormatByFileName,
  findFormatByMediaType,
  MAX_MENU_FILE_BYTES,
  type MenuFile,
} from '../menu-reading/menu-file.js';
import { CrawlError } from './crawl-error.js';
import { resolveWebUrl } from './menu-links.js';
import { findPlatformKind } from './platforms.js';

type Robots = ReturnType<typeof robotsParser>;

const MAX_REDIRECTS = 5;
const MAX_SITE_BYTES = 60 * 1024 * 1024;
/** RFC 9309 requires crawlers to read this much. */
const MAX_ROBOTS_BYTES = 500 * 1024;

const FETCH_FAILURES: Record<
  FetchError['reason'],
  ConstructorParameters<typeof CrawlError>
> = {
  private_address: [
    'private_address',
    'The address is not on the public internet.',
  ],
  too_large: ['unreadable', 'The file is over the size limit.'],
  timeout: ['unreachable', 'The site took too long to answer.'],
  connection_failed: ['unreachable', 'The site could not be reached.'],
};

function convertFetchError(error: unknown): never {
  throw error instanceof FetchError
    ? new CrawlError(...FETCH_FAILURES[error.reason])
    : error;
}

function assertOwnWebsite(url: URL) {
  const kind = findPlatformKind(url);
  if (kind) throw new CrawlError('platform', `${url.hostname} is a ${kind}.`);
}

function convertResponse(
  url: URL,
  { status, contentType = '', body }: WebResponse,
): MenuFile {
  if (status !== 200) {
    throw new CrawlError(
      'unreachable',
      `The site answered with error ${status}.`,
      status === 404 || status === 410,
    );
  }
  const [mediaType = ''] = contentType.toLowerCase().split(/\s*;/);
  const format =
    findFormatByMediaType(mediaType) ?? findFormatByFileName(url.pathname);
  if (format !== 'html' && format !== 'pdf' && format !== 'image') {
    throw new CrawlError(
      'unreadable',
      'This is not a page, a PDF or an image.',
      true,
    );
  }
  return {
    format,
    content: body,
    charset: /charset="?([\w-]+)/i.exec(contentType)?.[1],
  };
}

/** Returns a function that downloads the files of one crawl, within robots.txt and the limits on bytes and redirects. */
export function createDownloader(fetcher: WebFetcher, signal: AbortSignal) {
  const robotsByOrigin = new Map<string, Promise<Robots>>();
  let remainingBytes = MAX_SITE_BYTES;

  /** `checkUrl` runs before each request, so redirects are checked too. */
  async function followRedirects(
    firstUrl: URL,
    maxBytes: number,
    checkUrl: (url: URL) => Promise<void> | void,
  ) {
    let url = firstUrl;
    for (
      let redirectCount = 0;
      redirectCount <= MAX_REDIRECTS;
      redirectCount++
    ) {
      await checkUrl(url);
      const response = await fetcher
        .fetch(url, Math.min(maxBytes, remainingBytes), signal)
        .catch(convertFetchError);
      remainingBytes -= response.body.length;
      const isRedirect = response.status >= 300 && response.status < 400;
      const nextUrl =
        isRedirect &&
        response.location &&
        resolveWebUrl(response.location, url);
      if (!nextUrl) return { url, response };
      url = nextUrl;
    }
    throw new CrawlError(
      'unreachable',
      `The address redirects more than ${MAX_REDIRECTS} times.`,
    );
  }

  async function downloadRobots(origin: string): Promise<Robots> {
    const url = new URL('/robots.txt', origin);
    const { response } = await followRedirects(
      url,
      MAX_MENU_FILE_BYTES,
      assertOwnWebsite,
    );
    // By RFC 9309, a missing file allows everything and a server error allows nothing.
    if (response.status >= 500) {
      throw new CrawlError(
        'unreachable',
        `Its robots.txt answered with error ${response.status}.`,
      );
    }
    return robotsParser(
      url.href,
      response.body.toString('utf8', 0, MAX_ROBOTS_BYTES),
    );
  }

  async function waitForPermission(url: URL) {
    assertOwnWebsite(url);
    const pendingRobots =
      robotsByOrigin.get(url.origin) ?? downloadRobots(url.origin);
    robotsByOrigin.set(url.origin, pendingRobots);
    const robots = await pendingRobots;
    if (robots.isAllowed(url.href, ROBOT_NAME) === false) {
      throw new CrawlError(
        'robots',
        'Its robots.txt asks robots not to read it.',
      );
    }
    const delaySeconds = robots.getCrawlDelay(ROBOT_NAME);
    // The crawl's time limit is far below an hour; the bound only keeps the timer valid.
    if (delaySeconds)
      await sleep(Math.min(delaySeconds, 3600) * 1000, undefined, { signal });
  }

  /** @throws CrawlError */
  return async function downloadFile(firstUrl: URL) {
    const { url, response } = await followRedirects(
      firstUrl,
      MAX_MENU_FILE_BYTES,
      waitForPermission,
    );
    return { url, file: convertResponse(url, response) };
  };
}
