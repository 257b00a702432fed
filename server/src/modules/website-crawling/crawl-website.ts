import { RecognitionError } from '../../integrations/ocr/index.js';
import type { WebFetcher } from '../../integrations/web-fetcher/index.js';
import { isMenu } from '../menu-reading/is-menu.js';
import { MenuFileError, type MenuDocument } from '../menu-reading/menu-file.js';
import type { MenuLocale } from '../menu-reading/menu-item.js';
import type { MenuReader } from '../menu-reading/menu-reader.js';
import { CrawlError } from './crawl-error.js';
import { createDownloader } from './download.js';
import { findMenuLinks, resolveWebUrl, type MenuLink } from './menu-links.js';

export interface Crawler {
  webFetcher: WebFetcher;
  menuReader: MenuReader;
}

export interface CrawledPage {
  url: string;
  document: MenuDocument;
}

export interface CrawlResult {
  /** The pages and files that hold a menu. */
  pages: CrawledPage[];
  /** The pages that could not be read. */
  failures: { url: string; error: CrawlError }[];
}

interface QueuedLink extends MenuLink {
  depth: number;
}

const MAX_PAGES = 20;
const MAX_IMAGES = 12;
const MAX_LINK_DEPTH = 3;
const SITE_TIMEOUT_MS = 240_000;
/** A home page with no more items than this, and far fewer than the rest of its site, only shows highlights. */
const MAX_HIGHLIGHT_COUNT = 12;
const MIN_ITEMS_FOR_COPY = 8;

function convertReadError(error: unknown): never {
  if (error instanceof MenuFileError)
    throw new CrawlError('unreadable', error.message);
  if (error instanceof RecognitionError) {
    throw new CrawlError(
      'unreadable',
      'The image reader was busy or took too long.',
    );
  }
  throw error;
}

function countItems(pages: CrawledPage[]): number {
  return pages.reduce((count, page) => count + page.document.items.length, 0);
}

/** Removes copies and translations, which list the same prices as an earlier page. */
function removeCopies(pages: CrawledPage[]): CrawledPage[] {
  const keys = pages.map(({ document: { items } }) =>
    items
      .map(
        item =>
          `${items.length < MIN_ITEMS_FOR_COPY ? item.name : ''}${item.prices[0]?.amount}`,
      )
      .join(),
  );
  return pages.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

function removeHighlights(
  pages: CrawledPage[],
  entryUrl: string,
): CrawledPage[] {
  const otherPages = pages.filter(page => page.url !== entryUrl);
  const entryCount = countItems(pages) - countItems(otherPages);
  const areHighlights =
    entryCount <= MAX_HIGHLIGHT_COUNT &&
    countItems(otherPages) >= 2 * entryCount;
  return areHighlights ? otherPages : pages;
}

/**
 * Reads the menu of the site at `startUrl`, following its links to menu pages and files. Images are
 * read only if the site has no menu in text. At the time limit, it returns what it has read.
 *
 * @throws The reason of `signal` if that aborts.
 */
export async function crawlWebsite(
  { webFetcher, menuReader }: Crawler,
  startUrl: string,
  locale: MenuLocale,
  {
    signal,
    timeoutMs = SITE_TIMEOUT_MS,
  }: { signal?: AbortSignal; timeoutMs?: number } = {},
): Promise<CrawlResult> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const crawlSignal = AbortSignal.any(
    signal ? [signal, timeoutSignal] : [timeoutSignal],
  );
  const downloadFile = createDownloader(webFetcher, crawlSignal);
  const firstUrl = resolveWebUrl(startUrl);
  if (!firstUrl) {
    const error = new CrawlError('unreachable', 'This is not a web address.');
    return { pages: [], failures: [{ url: startUrl, error }] };
  }
  const queue: QueuedLink[] = [
    { url: firstUrl, priority: 3, isImage: false, depth: 0 },
  ];
  const seenUrls = new Set([firstUrl.href]);
  const result: CrawlResult = { pages: [], failures: [] };
  let entryUrl = firstUrl.href;

  async function visitLink({ url: linkUrl, depth, priority }: QueuedLink) {
    const { url, file } = await downloadFile(linkUrl);
    seenUrls.add(url.href);
    if (depth === 0) entryUrl = url.href;
    const document = await menuReader
      .read(file, locale)
      .catch(convertReadError);
    if (isMenu(document.items, locale))
      result.pages.push({ url: url.href, document });
    if (depth === MAX_LINK_DEPTH) return;
    const isMenuPage = depth > 0 || /menu/i.test(url.pathname);
    for (const link of findMenuLinks(document, {
      pageUrl: url,
      isMenuPage,
      ...locale,
    })) {
      // Two weak links in a row lead away from the menu.
      const isWeak = !link.isImage && link.priority === 1 && priority === 1;
      if (isWeak || seenUrls.has(link.url.href)) continue;
      seenUrls.add(link.url.href);
      queue.push({ ...link, depth: depth + 1 });
    }
  }

  async function visitLinks(areImages: boolean, maxCount: number) {
    for (let count = 0; count < maxCount && !timeoutSignal.aborted; count++) {
      queue.sort((first, second) => second.priority - first.priority);
      const index = queue.findIndex(link => link.isImage === areImages);
      const [link] = index === -1 ? [] : queue.splice(index, 1);
      if (!link) return;
      await visitLink(link).catch((cause: unknown) => {
        signal?.throwIfAborted();
        const error = timeoutSignal.aborted
          ? new CrawlError('unreachable', 'The site took too long to read.')
          : cause;
        if (!(error instanceof CrawlError)) throw error;
        // Dead links are common, and say nothing about the menu.
        if (link.depth === 0 || !error.isMissing)
          result.failures.push({ url: link.url.href, error });
      });
    }
  }

  await visitLinks(false, MAX_PAGES);
  if (result.pages.length === 0) await visitLinks(true, MAX_IMAGES);
  return {
    ...result,
    pages: removeHighlights(removeCopies(result.pages), entryUrl),
  };
}
