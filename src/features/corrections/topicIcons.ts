import type { IconName } from '../../components/Icon';
import type { CorrectionTopic } from '../prices/queue/getCorrectionTopic';

export const TOPIC_ICONS: Record<CorrectionTopic, IconName> = {
  not_meal: 'ice-cream-outline',
  meal: 'restaurant-outline',
  not_served: 'close-circle-outline',
  wrong_name: 'create-outline',
  vegetarian: 'leaf-outline',
  not_vegetarian: 'fish-outline',
  wrong_hours: 'time-outline',
  moved: 'location-outline',
  closed: 'close-circle-outline',
  chain: 'business-outline',
  duplicate: 'copy-outline',
  other: 'flag-outline',
};
