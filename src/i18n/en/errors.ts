/** Keyed by the API's error code. A code with no entry shows `unknown`. */
import { MAX_DISHES_PER_RESTAURANT } from '../../domain';

export const errors = {
  offline: 'You’re offline. Check your connection and try again.',
  unknown: 'Something went wrong. Please try again.',
  service_unavailable: 'Fairplate is busy right now. Try again in a moment.',
  rate_limited: 'You’ve done that a lot just now. Try again a little later.',
  unauthorized: 'You’ve been signed out. Sign in again to carry on.',
  invalid_input: 'Some of that isn’t valid. Check it and try again.',
  offensive_text: 'That includes words we don’t allow. Please reword it.',
  contact_details: 'Leave web addresses and phone numbers out of the name.',
  invalid_price: 'That price isn’t valid in this place’s currency.',
  price_over_limit: 'That price is over the limit for this city.',
  dish_limit_reached: `A place can list up to ${MAX_DISHES_PER_RESTAURANT} dishes, and this would go over. You can still update the ones it has.`,
  duplicate_dish: 'The same dish is in there twice. Untick one of them.',
  city_not_found: 'We couldn’t find that city.',
  restaurant_not_found: 'This place isn’t listed any more.',
  restaurant_removed: 'This place isn’t listed any more.',
  restaurant_not_pending: 'Our team has already checked this place.',
  chain_rejected:
    'Our team has checked this place. It’s a chain, so we can’t list it.',
  position_outside_city:
    'You seem to be far from this city. Switch off “I’m here now”.',
  meal_not_found: 'This price has been removed.',
  price_report_not_found: 'This price has already been removed.',
  foodlist_not_found: 'This list isn’t available any more.',
  list_item_not_found: 'This place is no longer on the list.',
  user_not_found: 'This profile isn’t available.',
  photo_limit_reached: 'Limit of 5 photos reached',
  photo_too_large: 'That photo is over 10 MB. Choose a smaller one.',
  image_too_large: 'That photo is over 51 megapixels. Choose a smaller one.',
  unsupported_image: 'We couldn’t read that photo. Use a JPEG or HEIC.',
  photo_not_found: 'This photo has been removed.',
  media_storage_failed: 'We can’t store photos right now. Try again later.',
  photo_missing: 'The photo is no longer on this phone.',
  report_target_not_found: 'This has already been removed.',
  own_account: 'That’s your own account.',
  invalid_phone:
    'That doesn’t look like a phone number. Check the digits and the country.',
  recipient_rejected:
    'We can’t deliver a code there. Check for typos, or sign in another way.',
  wrong_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
  code_being_sent: 'A code is already on its way. Try again in a few seconds.',
  too_many_codes:
    'We’ve sent you 5 codes in the last hour. Try again later, or sign in another way.',
  address_locked:
    'Too many wrong codes today. Try again tomorrow, or sign in another way.',
  sign_in_expired: 'This sign-in took too long. Please start again.',
  invalid_credential: 'We couldn’t confirm it was you. Please try again.',
  provider_unavailable:
    'That way of signing in isn’t responding. Try again shortly, or choose another.',
  provider_not_configured:
    'That way of signing in isn’t available. Please choose another.',
  account_banned:
    'This account has been suspended for breaking our Terms. To appeal, see Contact us under About.',
  username_taken: 'Someone already has that username.',
  username_not_allowed: 'That username isn’t allowed. Please pick another.',
} as const;
