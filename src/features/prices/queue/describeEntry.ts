import { getErrorCodeMessage } from '../../../api/errors';
import { formatPrice, joinDetails } from '../../../format';
import { i18n } from '../../../i18n';
import type { VisibleEntry } from '../../../offline/queueTypes';
import { getCorrectionTopic } from './getCorrectionTopic';

const t = i18n.getFixedT(null, 'prices');

const VOTE_KEYS = { '1': 'up', '-1': 'down', '0': 'removed' } as const;

interface EntryDescription {
  title: string;
  restaurantName: string;
  price?: string;
  /** The dish that a correction is about. */
  dishName?: string;
}

export function describeEntry({ payload }: VisibleEntry): EntryDescription {
  switch (payload.kind) {
    case 'priceReport':
      return {
        title: payload.dishName,
        restaurantName: payload.restaurant.name,
        price: formatPrice(payload.price, payload.restaurant.city),
      };
    case 'menuLines':
      return {
        title: t('queue.menuLines', { count: payload.lines.length }),
        restaurantName: payload.restaurant.name,
      };
    case 'mealPhoto':
      return {
        title: t('queue.mealPhoto', { dishName: payload.dishName }),
        restaurantName: payload.restaurant.name,
      };
    case 'mealCorrection':
    case 'report':
      return {
        title: i18n.t(`topics.${getCorrectionTopic(payload)}.title`, {
          ns: 'corrections',
        }),
        restaurantName: payload.restaurantName,
        dishName: payload.dishName,
      };
    case 'vote':
      return {
        title: t(`queue.vote.${VOTE_KEYS[payload.value]}`),
        restaurantName: payload.restaurantName,
      };
  }
}

/** One line: "Falafel wrap · $6.00 at Olive & Thyme". */
export function summarizeEntry(entry: VisibleEntry): string {
  const { title, price, dishName, restaurantName } = describeEntry(entry);
  return t('queue.summary', {
    subject: joinDetails(title, price, dishName),
    restaurantName,
  });
}

/** Why the entry is no longer sent automatically, or null if it still is. */
export function getEntryErrorMessage(entry: VisibleEntry): string | null {
  if (entry.status === 'pending' || entry.status === 'cancelled') {
    return null;
  }
  const reason =
    entry.status === 'rejected'
      ? getErrorCodeMessage(entry.errorCode)
      : t(`queue.reasons.${entry.status}`);
  return entry.payload.kind === 'mealPhoto'
    ? t('queue.rejected.mealPhoto', { reason })
    : reason;
}
