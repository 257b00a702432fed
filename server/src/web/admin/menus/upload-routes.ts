import type { Request } from 'express';
import { z } from 'zod';
import { createFieldError } from '../../../http/api-error.js';
import { idSchema } from '../../../http/validation.js';
import { RecognitionError } from '../../../integrations/ocr/index.js';
import type { FormOutcome } from '../../../models/console-submission.js';
import { DRAFT_SOURCES } from '../../../models/menu-draft.js';
import { Restaurant } from '../../../models/restaurant.js';
import {
  cityIdSchema,
  type CityResponse,
} from '../../../modules/cities/city-response.js';
import { getCity } from '../../../modules/cities/get-city.js';
import type { SourcePage } from '../../../modules/menu-drafts/create-draft.js';
import {
  createDraftsByRestaurantName,
  createRestaurantFinder,
  createUploadedDraft,
} from '../../../modules/menu-drafts/upload-menus.js';
import {
  createMenuFile,
  MAX_MENU_FILE_BYTES,
  MENU_FILE_EXTENSIONS,
  MenuFileError,
} from '../../../modules/menu-reading/menu-file.js';
import type { MenuReader } from '../../../modules/menu-reading/menu-reader.js';
import { defineForm } from '../form-guards/define-form.js';
import { allowBlank, parseForm, webUrlSchema } from '../forms.js';
import { listCityOptions } from '../restaurants/read-restaurants.js';
import {
  definePage,
  type ConsoleContext,
  type ConsoleRoute,
} from '../route.js';
import { createUploadParser, listUploadedFiles } from '../uploads.js';

const MAX_FILE_COUNT = 8;
const MAX_PASTE_BYTES = 500_000;

const parseUpload = createUploadParser('files', {
  fileSize: MAX_MENU_FILE_BYTES,
  files: MAX_FILE_COUNT,
  fieldSize: MAX_PASTE_BYTES,
});

const uploadFormSchema = z.object({
  cityId: cityIdSchema,
  restaurantId: allowBlank(idSchema),
  restaurantName: allowBlank(z.string().max(200)),
  source: z.enum(DRAFT_SOURCES),
  sourceUrl: allowBlank(webUrlSchema),
  text: allowBlank(z.string()),
});
type UploadForm = z.output<typeof uploadFormSchema>;

function rejectField(fieldName: string, message: string): never {
  throw createFieldError('invalid_input', fieldName, message);
}

async function readPages(
  request: Request,
  form: UploadForm,
  city: CityResponse,
  reader: MenuReader,
) {
  const files = listUploadedFiles(request);
  const inputs = [
    ...files.map(({ originalname, buffer }) => ({
      field: 'files',
      name: originalname,
      fileName: originalname,
      buffer,
    })),
    ...(form.text
      ? [
          {
            field: 'text',
            name: 'Pasted text',
            fileName: 'paste.txt',
            buffer: Buffer.from(form.text),
          },
        ]
      : []),
  ];
  if (inputs.length === 0)
    rejectField('files', 'Choose a file, or paste the menu below');
  const pages: SourcePage[] = [];
  for (const { field, name, fileName, buffer } of inputs) {
    const prefix = field === 'files' ? `${name}: ` : '';
    try {
      const document = await reader.read(
        createMenuFile(fileName, buffer),
        city,
      );
      const warnings =
        document.items.length === 0
          ? [`${name} has no dishes with prices.`]
          : document.warnings;
      pages.push({
        name,
        url: form.source === 'website' ? form.sourceUrl : null,
        document: { ...document, warnings },
      });
    } catch (error) {
      if (error instanceof RecognitionError)
        rejectField(
          field,
          `${prefix}The image reader is busy. Try again in a minute`,
        );
      if (error instanceof MenuFileError)
        rejectField(field, prefix + error.message);
      throw error;
    }
  }
  if (pages.every(page => page.document.items.length === 0)) {
    rejectField(
      inputs[0]?.field ?? 'files',
      'No dishes with prices were found. Each dish needs a name and a price, such as “Falafel wrap 6.50”',
    );
  }
  return pages;
}

async function findRestaurantId({
  restaurantId,
  restaurantName,
  cityId,
}: UploadForm): Promise<string | null> {
  if (restaurantId || !restaurantName) return restaurantId;
  const [restaurant, ...others] = (await createRestaurantFinder(cityId))(
    restaurantName,
  );
  if (!restaurant)
    rejectField(
      'restaurantName',
      'No listed restaurant in this city has this name',
    );
  if (others.length > 0) {
    rejectField(
      'restaurantName',
      'Several restaurants have this name. Open the right one under Restaurants, and use its Menus tab',
    );
  }
  return restaurant.id;
}

const uploadPage = definePage(
  '/menus/new',
  'menus/upload',
  async ({ request }) => {
    const fields: unknown =
      request.method === 'POST' ? request.body : request.query;
    const restaurantId = z.object({ restaurantId: idSchema }).safeParse(fields)
      .data?.restaurantId;
    return {
      restaurant: await Restaurant.findByPk(restaurantId),
      cityOptions: await listCityOptions(),
      limits: {
        MAX_FILE_COUNT,
        MAX_MENU_FILE_BYTES,
        MAX_PASTE_BYTES,
        MENU_FILE_EXTENSIONS,
      },
    };
  },
);

/** Opens the draft of one restaurant, or shows which restaurants a file's Restaurant column matched. */
async function submitUpload({
  request,
  dependencies,
}: ConsoleContext): Promise<FormOutcome> {
  const form = parseForm(uploadFormSchema, request);
  const city = await getCity(form.cityId);
  const restaurantId = await findRestaurantId(form);
  if (restaurantId && form.source === 'website' && !form.sourceUrl) {
    rejectField(
      'sourceUrl',
      'Enter the page that the menu came from. Diners see this link',
    );
  }
  const pages = await readPages(request, form, city, dependencies.menuReader);
  const upload = { city, source: form.source, pages };
  const names = new Set(
    pages.flatMap(page => page.document.items.map(item => item.restaurantName)),
  );

  if (restaurantId && names.size > 1) {
    rejectField(
      'files',
      'The Restaurant column names several restaurants. Upload it from Menus to review, with no restaurant chosen',
    );
  }
  if (restaurantId) {
    const draft = await createUploadedDraft(restaurantId, upload);
    return { location: `/admin/menus/drafts/${draft.id}` };
  }
  if (names.size === 1 && names.has(undefined)) {
    rejectField(
      'restaurantName',
      'Name the restaurant, or use a spreadsheet with a Restaurant column',
    );
  }
  const { drafts, unmatchedNames } = await createDraftsByRestaurantName(upload);
  const warnings = pages.flatMap(page => page.document.warnings);
  return {
    viewName: 'menus/upload-result',
    data: {
      draftIds: drafts.map(draft => draft.id),
      unmatchedNames,
      warnings,
      city,
    },
  };
}

export const uploadRoutes: ConsoleRoute[] = [
  uploadPage,
  {
    ...defineForm('/menus/new', null, submitUpload, uploadPage),
    parseBody: parseUpload,
  },
];
