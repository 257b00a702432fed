import { loadBuffer, type CheerioAPI } from 'cheerio';
import { cleanText } from '../../text/schemas.js';
import {
  createDocument,
  type MenuDocument,
  type MenuFile,
  type PageLink,
} from '../menu-file.js';
import { isMenu } from '../is-menu.js';
import type { MenuLocale } from '../menu-item.js';
import { readCells } from '../text/read-cells.js';
import type { TextCell } from '../text/text-cell.js';
import { listCells } from './list-cells.js';
import { readSchemaOrgMenu } from './schema-org.js';

const MENU_TITLE_PATTERN =
  /\b(breakfast|brunch|lunch|dinner|kids|catering|happy hour|take-?(?:out|away)|sunday|bar|mittag|almuerzo|cena)/i;

function listLinks($: CheerioAPI): PageLink[] {
  const list = (selector: string, kind: PageLink['kind']) =>
    $(selector)
      .toArray()
      .map(element => {
        const {
          href,
          src,
          data,
          alt,
          title,
          'data-src': lazySource,
          'aria-label': label,
        } = $(element).attr() ?? {};
        const texts = [
          $(element).text(),
          $(element).find('img').attr('alt'),
          alt,
          title,
          label,
        ];
        return {
          kind,
          href: href ?? lazySource ?? src ?? data ?? '',
          text: cleanText(texts.join(' ')).slice(0, 100),
        };
      });
  const refreshTarget = /url=['"]?([^'"]+)/i.exec(
    $('meta[http-equiv="refresh" i]').attr('content') ?? '',
  )?.[1];
  return [
    ...list('a[href], area[href]', 'link'),
    ...list('iframe, frame, embed, object', 'frame'),
    // An image in a link is a thumbnail of the link's target.
    ...list('img:not(a[href]:not([href^="#"]) img)', 'image'),
    ...(refreshTarget
      ? [{ kind: 'frame' as const, href: refreshTarget, text: '' }]
      : []),
  ].filter(link => link.href !== '' && !link.href.startsWith('data:'));
}

function joinLines(cells: TextCell[]): string {
  return cells
    .map((cell, index) => {
      const isSameLine = cell.lineIndex === cells[index - 1]?.lineIndex;
      return `${isSameLine ? '  ' : cell.emphasis === 'heading' ? '\n\n' : '\n'}${cell.text}`;
    })
    .join('')
    .trim();
}

/** Reads a web page. None of its scripts run. */
export function readHtml(
  { content, charset }: MenuFile,
  locale: MenuLocale,
): MenuDocument {
  const $ = loadBuffer(Buffer.from(content), {
    encoding: {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
    },
  });
  const cells = $('body').toArray().flatMap(listCells);
  const textItems = readCells(cells, locale);
  const visibleItems = isMenu(textItems, locale) ? textItems : [];
  const structuredItems = $('script[type="application/ld+json"]')
    .toArray()
    .flatMap(script => readSchemaOrgMenu($(script).text(), locale));
  // Diners see the visible prices. Structured data is often older, and wins only where a script draws the menu.
  const items =
    visibleItems.length >= structuredItems.length / 2
      ? visibleItems
      : structuredItems;
  const menuTitle = MENU_TITLE_PATTERN.exec(
    `${$('h1').text()} ${$('title').text()}`,
  )?.[0];
  return createDocument({
    items: items.map(item => ({ ...item, menuTitle })),
    text: joinLines(cells),
    links: listLinks($),
    baseHref: $('base').attr('href'),
  });
}
