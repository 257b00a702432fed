import { Router, type Request, type Response } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { SHARE_PATH_SEGMENTS } from '../../domain/share-paths.js';
import { createNotFoundError } from '../../http/api-error.js';
import { idSchema } from '../../http/validation.js';
import { MEAL_LABELS } from '../../models/meal.js';
import { getFoodlist } from '../../modules/foodlists/read-foodlists.js';
import { getRestaurantDetail } from '../../modules/restaurants/get-restaurant.js';
import { renderPage } from '../render.js';
import { presentListPage } from './present-list.js';
import { presentLegend } from './present-prices.js';
import { presentRestaurantPage } from './present-restaurant.js';

const DEFAULT_IMAGE_PATH = '/assets/link-preview.jpg';
const LISTS_PATH = `/${SHARE_PATH_SEGMENTS.foodlist}`;
const RESTAURANTS_PATH = `/${SHARE_PATH_SEGMENTS.restaurant}`;

const HOME_PAGE = {
  title: 'Know the price before you go',
  description:
    'What meals cost at independent restaurants near you, and how each price is known.',
  legend: presentLegend([...MEAL_LABELS]),
};

/** What a link preview shows. */
interface PublicPage {
  title: string;
  description: string;
  imagePath?: string;
}

/** A link that a chat app truncated is a missing page, not invalid input. */
function parseSharedId(
  request: Request,
  entityName: 'foodlist' | 'restaurant',
): string {
  const id = idSchema.safeParse(request.params.id).data;
  if (!id) {
    throw createNotFoundError(entityName, String(request.params.id));
  }
  return id;
}

/** The home page, and the pages behind a `shareUrl`. They read as a guest, whoever requests them. */
export function createPublicPagesRouter({ config }: Dependencies): Router {
  const { publicUrl, appStoreUrl, playStoreUrl } = config;
  const guestContext = { viewer: null, publicUrl };

  function renderPublicPage(
    response: Response,
    viewName: string,
    path: string,
    page: PublicPage,
  ): void {
    renderPage(response, `public-pages/${viewName}`, {
      ...page,
      appUrl: `fairplate:/${path}`,
      appStoreUrl,
      playStoreUrl,
      openGraph: {
        type: 'website',
        site_name: 'Fairplate',
        title: page.title,
        description: page.description,
        url: publicUrl + path,
        image: publicUrl + (page.imagePath ?? DEFAULT_IMAGE_PATH),
      },
    });
  }

  return Router()
    .get('/', (_request, response) => {
      renderPublicPage(response, 'home', '/', HOME_PAGE);
    })
    .get(`${LISTS_PATH}{/:id}`, async (request, response) => {
      const id = parseSharedId(request, 'foodlist');
      const page = presentListPage(await getFoodlist(id, guestContext));
      renderPublicPage(response, 'list', `${LISTS_PATH}/${id}`, page);
    })
    .get(`${RESTAURANTS_PATH}{/:id}`, async (request, response) => {
      const id = parseSharedId(request, 'restaurant');
      const restaurant = await getRestaurantDetail(id, guestContext);
      const { name, status, removalReason, mergedIntoId } = restaurant;
      if (mergedIntoId) {
        response.redirect(`${RESTAURANTS_PATH}/${mergedIntoId}`);
      } else if (status === 'removed') {
        renderPublicPage(response.status(410), 'removed', '/', {
          title: `${name} ${removalReason === 'closed' ? 'has closed' : 'isn’t listed any more'}`,
          description: 'Fairplate can show you what else is nearby.',
        });
      } else {
        const page = presentRestaurantPage(restaurant);
        renderPublicPage(
          response,
          'restaurant',
          `${RESTAURANTS_PATH}/${id}`,
          page,
        );
      }
    });
}
