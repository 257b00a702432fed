import type { Transaction } from 'sequelize';
import { normalizeDishName } from '../../domain/dish-name.js';
import { MAX_DISHES_PER_RESTAURANT } from '../../domain/limits.js';
import { MenuDraftImage } from '../../models/menu-draft-image.js';
import {
  MenuDraft,
  type DraftLine,
  type DraftPage,
} from '../../models/menu-draft.js';
import { buildMenuLines } from '../menu-reading/build-menu-lines.js';
import type { MenuDocument } from '../menu-reading/menu-file.js';
import type { MenuLocale } from '../menu-reading/menu-item.js';

export interface SourcePage extends Pick<DraftPage, 'name' | 'url'> {
  document: MenuDocument;
}

export interface DraftContent extends Pick<
  MenuDraft,
  'pages' | 'lines' | 'warnings'
> {
  images: Uint8Array[];
}

export const MAX_DRAFT_LINES = MAX_DISHES_PER_RESTAURANT;
/** Several pages repeat an item, so more items than lines are read. */
const MAX_DRAFT_ITEMS = 4 * MAX_DRAFT_LINES;
const MAX_PAGE_TEXT_LENGTH = 60_000;
const MAX_WARNINGS = 20;

/** PostgreSQL stores neither NUL nor half of a surrogate pair, and an untrusted file can hold both. */
function makeStorable<Value>(value: Value): Value {
  return JSON.parse(
    JSON.stringify(value, (_key, field: unknown) =>
      typeof field === 'string'
        ? field.replaceAll('\0', '').toWellFormed()
        : field,
    ),
  ) as Value;
}

export function buildDraftContent(
  sourcePages: SourcePage[],
  locale: MenuLocale,
  otherWarnings: string[] = [],
): DraftContent {
  const items = sourcePages.flatMap(({ url, document }) =>
    document.items.map(item => ({ ...item, sourceUrl: url ?? undefined })),
  );
  const lines = buildMenuLines(items.slice(0, MAX_DRAFT_ITEMS), locale);
  const warnings = [
    ...(lines.length > MAX_DRAFT_LINES
      ? [`Only the first ${MAX_DRAFT_LINES} lines were kept.`]
      : []),
    ...otherWarnings,
    ...sourcePages.flatMap(page => page.document.warnings),
  ];
  const images = sourcePages.flatMap(page => page.document.images);
  return {
    images,
    ...makeStorable({
      lines: lines.slice(0, MAX_DRAFT_LINES),
      warnings: warnings.slice(0, MAX_WARNINGS),
      pages: sourcePages.map(({ name, url, document }) => ({
        name,
        url,
        text: document.text.slice(0, MAX_PAGE_TEXT_LENGTH),
        imageIndexes: document.images.map(image => images.indexOf(image)),
      })),
    }),
  };
}

/** Whether two readings list the same dishes at the same prices, in any order. */
export function haveSameLines(
  first: { lines: DraftLine[] },
  second: { lines: DraftLine[] },
): boolean {
  const [firstKey, secondKey] = [first, second].map(({ lines }) =>
    lines
      .map(line => `${normalizeDishName(line.dish)} ${line.price}`)
      .sort()
      .join('\n'),
  );
  return firstKey === secondKey;
}

export async function createMenuDraft(
  fields: Pick<
    MenuDraft,
    'restaurantId' | 'source' | 'isCrawled' | 'previousDraftId'
  >,
  { images, ...content }: DraftContent,
  transaction: Transaction,
): Promise<MenuDraft> {
  const draft = await MenuDraft.create(
    { ...fields, ...content, status: 'pending', readAt: new Date() },
    { transaction },
  );
  for (const [index, image] of images.entries()) {
    await MenuDraftImage.create(
      { draftId: draft.id, index, jpeg: Buffer.from(image) },
      { transaction, returning: false },
    );
  }
  return draft;
}
