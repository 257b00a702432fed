import { getErrorCodeMessage } from '../../../api/errors';
import { formatPrice, joinDetails } from '../../../format';
import { i18n } from '../../../i18n';
import { isCancelled } from '../../../offline/entryState';
import { isReversal, isSendable } from '../../../offline/queueEntries';
import type {
  Payload,
  QueuedMutation,
  QueuedPayload,
} from '../../../offline/queueTypes';
import { getCorrectionTopic } from './getCorrectionTopic';

const t = i18n.getFixedT(null, 'prices');

const VOTE_KEYS = { '1': 'up', '-1': 'down', '0': 'removed' } as const;

interface EntryDescription {
  title: string;
  restaurantName?: string;
  price?: string;
  /** The dish that a correction is about. */
  dishName?: string;
}

function describeRemovedData({
  photoId,
  reportIds,
  dishName,
}: Payload<'removal'>): string {
  if (photoId) {
    return dishName ? t('queue.mealPhoto', { dishName }) : t('queue.photo');
  }
  return dishName ?? t('queue.prices', { count: reportIds.length });
}

function describePayload(payload: QueuedPayload): EntryDescription {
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
    case 'restaurantPhoto':
      return {
        title: t('queue.photo'),
        restaurantName: payload.restaurantName,
      };
    case 'recommendation':
      return {
        title: t('queue.recommendation'),
        restaurantName: payload.restaurant.name,
      };
    case 'city':
      return { title: t('queue.city', { name: payload.cityName }) };
    case 'mapsApp':
      return {
        title: t('queue.mapsApp', {
          name: i18n.t(`edit.mapsApps.${payload.mapsApp ?? 'ask'}`, {
            ns: 'profile',
          }),
        }),
      };
    case 'removal':
      return {
        title: describeRemovedData(payload),
        restaurantName: payload.restaurantName,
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

export function describeEntry(entry: QueuedMutation): EntryDescription {
  const description = describePayload(entry.payload);
  return isReversal(entry)
    ? {
        title: t('queue.removal', { subject: description.title }),
        restaurantName: description.restaurantName,
      }
    : description;
}

/** One line: "Falafel wrap · $6.00 at Olive & Thyme". */
export function summarizeEntry(entry: QueuedMutation): string {
  const { title, price, dishName, restaurantName } = describeEntry(entry);
  const subject = joinDetails(title, price, dishName);
  return restaurantName
    ? t('queue.summary', { subject, restaurantName })
    : subject;
}

/** Why the entry is no longer sent automatically, or null if it still is. */
export function getEntryErrorMessage(entry: QueuedMutation): string | null {
  if (isSendable(entry)) {
    return null;
  }
  const reason =
    entry.status === 'rejected'
      ? getErrorCodeMessage(entry.errorCode)
      : t(
          `queue.reasons.${entry.status === 'replacing' ? 'replacing' : 'failed'}`,
        );
  return entry.payload.kind === 'mealPhoto' && !isCancelled(entry)
    ? t('queue.rejected.mealPhoto', { reason })
    : reason;
}
