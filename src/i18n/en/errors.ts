/** Keyed by the API's error code. A code with no entry shows `unknown`. */
export const errors = {
  offline: 'You’re offline. Check your connection and try again.',
  unknown: 'Something went wrong. Please try again.',
  photo_missing: 'The photo is no longer on this phone.',
} as const;
