import type { Sql } from 'sql-template-tag';
import { z } from 'zod';
import { SHARE_PATH_SEGMENTS } from '../../domain/share-paths.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { presentMeal } from '../cards/meal-response.js';
import {
  buildCityListsQuery,
  buildFollowedListsQuery,
  findListRow,
  listItemRows,
  listSummaryRows,
  type ItemRow,
  type ListRow,
} from './queries.js';
import type {
  FoodlistItem,
  FoodlistResponse,
  FoodlistSummary,
} from './schemas.js';

interface ReadContext {
  viewer: Viewer | null;
  publicUrl: string;
}

const cursorSchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), z.guid()]);

export function getShareUrl(publicUrl: string, listId: string): string {
  return `${publicUrl}/${SHARE_PATH_SEGMENTS.foodlist}/${listId}`;
}

function presentSharedFields(
  row: ListRow<FoodlistSummary | FoodlistResponse>,
  publicUrl: string,
) {
  const { id, title, official, fromThread, followerCount, isFollowing } = row;
  return {
    id,
    title,
    official,
    fromThread,
    followerCount,
    isFollowing,
    updatedAt: row.updatedAt.toISOString(),
    shareUrl: getShareUrl(publicUrl, id),
  };
}

function presentItem(row: ItemRow, viewer: Viewer | null): FoodlistItem {
  const {
    id,
    name,
    category,
    address,
    lat,
    lng,
    threadPrice,
    threadDishName,
    netVotes,
    myVote,
  } = row;
  return {
    restaurant: { id, name, category, address, lat, lng },
    meal: row.mealId === null ? null : presentMeal(row, viewer),
    thread:
      threadPrice === null
        ? null
        : { price: threadPrice, dishName: threadDishName },
    netVotes,
    myVote,
  };
}

/** A published list with its items in order. */
export async function getFoodlist(
  listId: string,
  { viewer, publicUrl }: ReadContext,
): Promise<FoodlistResponse> {
  const list = await findListRow(listId, viewer);
  if (!list) {
    throw createNotFoundError('foodlist', listId);
  }
  const itemRows = await listItemRows(listId, viewer);
  return {
    ...presentSharedFields(list, publicUrl),
    city: list.city,
    threadPost: list.threadPost,
    itemCount: itemRows.length,
    items: itemRows.map(row => presentItem(row, viewer)),
  };
}

async function listSummaries(
  source: Sql,
  cursor: string | undefined,
  { viewer, publicUrl }: ReadContext,
): Promise<Page<FoodlistSummary>> {
  const after = decodeCursor(cursorSchema, cursor);
  const rows = await listSummaryRows(source, after, viewer);
  return createPage(
    rows,
    list => ({
      ...presentSharedFields(list, publicUrl),
      city: list.city,
      pins: list.pins,
      itemCount: list.pins.length,
    }),
    row => [row.sortedAt.toISOString(), row.id],
  );
}

export function listCityFoodlists(
  cityId: string,
  cursor: string | undefined,
  context: ReadContext,
): Promise<Page<FoodlistSummary>> {
  return listSummaries(buildCityListsQuery(cityId), cursor, context);
}

export function listSavedFoodlists(
  cursor: string | undefined,
  context: ReadContext & { viewer: Viewer },
): Promise<Page<FoodlistSummary>> {
  return listSummaries(
    buildFollowedListsQuery(context.viewer.id),
    cursor,
    context,
  );
}
