/**
 * The first path segment of each kind of shared link: `<PUBLIC_URL>/<segment>/<id>`. These
 * links open the app. They differ from the API's paths, which the app must not claim.
 */
export const SHARE_PATH_SEGMENTS = {
  foodlist: 'lists',
  restaurant: 'places',
} as const;
