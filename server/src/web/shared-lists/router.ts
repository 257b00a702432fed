import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../http/api-error.js';
import { idSchema } from '../../http/validation.js';
import { getFoodlist } from '../../modules/foodlists/read-foodlists.js';
import { renderPage } from '../render.js';
import { presentSharedList } from './present-shared-list.js';

/** The page behind a list's `shareUrl`, which needs no account. */
export function createSharedListRouter({
  config: { publicUrl },
}: Dependencies): Router {
  return Router().get('/lists/:id', async (request, response) => {
    // A link that a chat app truncated is a missing page, not invalid input.
    const listId = idSchema.safeParse(request.params.id).data;
    if (!listId) {
      throw createNotFoundError('foodlist', request.params.id);
    }
    const list = await getFoodlist(listId, { viewer: null, publicUrl });
    renderPage(
      response,
      'shared-lists/list',
      presentSharedList(list, publicUrl),
    );
  });
}
