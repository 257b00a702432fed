import querystring from 'node:querystring';
import { normalizeSearchText } from '../../domain/search-text.js';
import { mentionsFood } from '../dish-classifier/index.js';
import {
  findFormatByFileName,
  type MenuDocument,
  type PageLink,
} from '../menu-reading/menu-file.js';
import { isSectionName } from '../menu-reading/vocabulary.js';
import { findPlatformKind } from './platforms.js';

export interface MenuLink {
  url: URL;
  /** From 1 to 3. The crawl takes the highest first. */
  priority: number;
  isImage: boolean;
}

const MAX_URL_LENGTH = 2000;
const MAX_LINKS_PER_PAGE = 500;
const MENU_WORD_PATTERN =
  /menu|karte|speisen|\b(carta|carte|cardapio|ementa|kaart|meny|listino|food|eat|dishes|prices|preise)\b/;
const MEAL_WORD_PATTERN =
  /\b(breakfast|brunch|lunch|dinner|supper|drinks?|wines?|desserts?|kids|catering|specials|happy hour|take ?(out|away)|to go|dining|cuisine|favou?rites|essen|mittag\w*|getranke|comida|platos|cena|pranzo|almuerzo|jantar)\b/;
const OTHER_PAGE_PATTERN =
  /\b(about|contact|reservations?|blog|news|press|recipes?|gallery|careers?|jobs?|employment|application|privacy|terms|cookies?|impressum|datenschutz|legal|allergens?|nutrition\w*|cart|checkout|login|account|gift|feed|tag|author|wp json)\b/;
const DECORATION_PATTERN =
  /logo|icon|banner|button|header|footer|background|sprite|avatar|\bbg\b/;

/** Returns the HTTP or HTTPS URL that `href` names, without its fragment and credentials. */
export function resolveWebUrl(href: string, base?: URL): URL | undefined {
  const url = URL.parse(href.trim(), base?.href);
  if (
    !url ||
    !/^https?:$/.test(url.protocol) ||
    url.href.length > MAX_URL_LENGTH
  )
    return undefined;
  return Object.assign(url, { hash: '', username: '', password: '' });
}

function isSameSite(url: URL, pageUrl: URL): boolean {
  const [host = '', pageHost = ''] = [url, pageUrl].map(each =>
    each.host.replace(/^www\./, ''),
  );
  return host === pageHost || host.endsWith(`.${pageHost}`);
}

function getPriority(link: PageLink, url: URL, countryCode: string): number {
  const path = querystring.unescape(url.pathname).replace(/\.\w{2,5}$/, '');
  const fileName = path.split('/').findLast(Boolean) ?? '';
  const words = normalizeSearchText(`${link.text} ${path}`);
  const isNamedMenu = MENU_WORD_PATTERN.test(
    normalizeSearchText(`${link.text} ${fileName}`),
  );
  if (OTHER_PAGE_PATTERN.test(words) && !isNamedMenu) return 0;
  if (MENU_WORD_PATTERN.test(words)) return 3;
  if (MEAL_WORD_PATTERN.test(words) || isSectionName(link.text)) return 2;
  const namesFood = [link.text, fileName].some(
    text => text.length <= 24 && mentionsFood(text, countryCode),
  );
  return Number(namesFood || link.kind === 'frame');
}

/**
 * Returns the links of a page that may lead to a menu. Pages must be on the same site, but files may
 * be anywhere, since site builders keep them on hosts of their own.
 *
 * @param isMenuPage Whether a link that named a menu led to the page. Any file on such a page may be the menu.
 */
export function findMenuLinks(
  { links, baseHref = '' }: MenuDocument,
  {
    pageUrl,
    isMenuPage,
    countryCode,
  }: { pageUrl: URL; isMenuPage: boolean; countryCode: string },
): MenuLink[] {
  const baseUrl = resolveWebUrl(baseHref, pageUrl);
  return links.slice(0, MAX_LINKS_PER_PAGE).flatMap(link => {
    const url = resolveWebUrl(link.href, baseUrl);
    if (!url || findPlatformKind(url)) return [];
    const format = findFormatByFileName(url.pathname);
    const isImage = format === 'image';
    const isFile = isImage || format === 'pdf';
    const words = normalizeSearchText(`${link.text} ${url.pathname}`);
    // A catering brochure prices hundreds of trays and no meal.
    if (isFile && words.includes('catering')) return [];
    const priority = getPriority(link, url, countryCode);
    if (isImage) {
      const isCandidate =
        (isMenuPage || priority === 3) && !DECORATION_PATTERN.test(words);
      return isCandidate
        ? { url, priority: priority === 3 ? 2 : 1, isImage }
        : [];
    }
    if (link.kind === 'image' || (!isFile && !isSameSite(url, pageUrl)))
      return [];
    const isUnnamedPdf =
      isFile && isMenuPage && !OTHER_PAGE_PATTERN.test(words);
    return priority > 0 || isUnnamedPdf
      ? { url, priority: Math.max(priority, 1), isImage }
      : [];
  });
}
