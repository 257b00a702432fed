import type { Request } from 'express';
import { z } from 'zod';
import { MAX_DISHES_PER_RESTAURANT } from '../../domain/limits.js';
import { ApiError } from '../../http/api-error.js';
import type { ErrorCode } from '../../http/error-codes.js';
import { toApiError } from '../../http/error-handler.js';
import { parseInput } from '../../http/validation.js';
import { MAX_LIST_ITEM_COUNT } from '../../modules/foodlists/edit-items.js';
import { MAX_PHOTOS_PER_USER } from '../../modules/photos/restaurant-photos.js';
import { parseWebUrl } from '../../modules/text/web-url.js';

/** What the team reads in place of a module's technical message. */
const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  address_locked: 'Too many wrong codes for this address. Try again tomorrow.',
  city_currency_differs:
    'That city uses another currency. Delete the restaurant’s prices and take it off its lists first.',
  city_too_far: 'That city is over 100 km from the restaurant.',
  code_being_sent: 'A code is on its way. Try again in a moment.',
  code_expired: 'That code has expired. Ask for a new one.',
  dish_limit_reached: `A restaurant holds up to ${MAX_DISHES_PER_RESTAURANT} dishes. Mark some as no longer served first.`,
  duplicate_list_item: 'That restaurant is already on the list.',
  duplicate_restaurant:
    'A restaurant with this name is already at this address or within 100 m.',
  foodlist_empty: 'Add a restaurant before you publish the list.',
  foodlist_full: `A list holds up to ${MAX_LIST_ITEM_COUNT} restaurants.`,
  foodlist_has_thread_prices:
    'Clear the list’s thread prices before you change its kind.',
  foodlist_published: 'Unpublish the list before you delete it.',
  internal_error: 'Something went wrong on our side. Try again.',
  invalid_menu_lines: 'Nothing was published yet. Check the marked lines.',
  meal_not_listable:
    'Choose one of this restaurant’s dishes that has a current price.',
  menu_draft_reviewed: 'Someone has already reviewed this menu.',
  member_is_team:
    'A team member can’t be banned or deleted. Revoke their role first.',
  no_line_selected: 'Tick at least one line, or discard the menu.',
  no_photo_selected: 'Select at least one photo.',
  no_restaurant_selected: 'Select at least one restaurant.',
  not_team_member: 'This address isn’t on the team.',
  page_outdated:
    'This changed after you opened the page, so nothing was saved. Check it again.',
  photo_limit_reached: `Its author already has ${MAX_PHOTOS_PER_USER} photos of this restaurant.`,
  position_outside_city:
    'These coordinates are outside the city. Latitude comes first; check the minus signs too.',
  position_required: 'A listed restaurant needs coordinates.',
  provider_not_configured:
    'The server can’t send email: SMTP_URL and SMTP_FROM aren’t set.',
  provider_unavailable: 'We couldn’t send the email. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  recipient_rejected: 'The mail server refused this address.',
  restaurant_merged: 'This restaurant has been merged into another.',
  restaurant_not_listable: 'Choose another listed restaurant in the same city.',
  service_unavailable: 'The database is unavailable. Try again in a moment.',
  submission_in_progress:
    'This is still being saved. Reload the page in a moment.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
  too_many_codes: 'Too many codes for this address. Try again in an hour.',
  website_missing: 'Only a listed restaurant with a website can be read.',
  wrong_code: 'That code isn’t right. Check the newest email.',
};

/** A rejected form, as the templates show it. */
export interface FormFailure {
  /** Identifies the form among those of its page. */
  action: string;
  status: number;
  code: ErrorCode;
  values: unknown;
  summary: string;
  fieldErrors: Record<string, string>;
}

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    return `Use at most ${issue.maximum} characters.`;
  }
  if (issue.code === 'invalid_value') {
    return 'Choose one of the options.';
  }
  return issue.input ? 'This isn’t valid.' : 'Fill this in.';
}

/** Like `parseInput`, with messages for the team to read. */
export function parseForm<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
): z.output<Schema> {
  const storableFields = parseInput(z.unknown(), request.body ?? {});
  const result = schema.safeParse(storableFields, { error: describeIssue });
  if (!result.success) {
    const fieldErrors = Object.fromEntries(
      result.error.issues.map(issue => [issue.path.join('.'), issue.message]),
    );
    throw new ApiError(422, 'invalid_input', result.error.message, fieldErrors);
  }
  return result.data;
}

/** A form sends a field that was left empty as "". */
export function allowBlank<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() === '' ? null : (value ?? null),
    schema.nullable(),
  );
}

export const webUrlSchema = z
  .string()
  .trim()
  .min(1)
  .max(2000)
  .transform(parseWebUrl)
  .pipe(z.string('Enter a web address'));

/** The modules' messages are fragments, such as "must be 6 digits". */
function formatSentence(message: string): string {
  return message.replace(/^must/, 'This must').replace(/(?<![.?])$/, '.');
}

/** Logs a server fault, since the error handler never sees one that a form shows. */
export function describeFailure(request: Request, error: unknown): FormFailure {
  const { status, code, fieldErrors = {} } = toApiError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'console form failed');
  }
  const text = ERROR_TEXTS[code];
  return {
    action: request.baseUrl + request.path,
    status,
    code,
    values: request.body,
    summary:
      text ??
      (status === 404
        ? 'That no longer exists. Someone may have just deleted it.'
        : 'Check the form and try again.'),
    fieldErrors: Object.fromEntries(
      Object.entries(fieldErrors).map(([name, message]) => [
        name,
        text ?? formatSentence(message),
      ]),
    ),
  };
}
