import type { StaticScreenProps } from '@react-navigation/native';
import { CorrectionSheet } from './CorrectionSheet';

const REASONS = [
  'wrong_hours',
  'moved',
  'closed',
  'chain',
  'duplicate',
  'other',
] as const;

type Props = StaticScreenProps<{
  restaurantId: string;
  restaurantName: string;
}>;

export function RestaurantCorrectionSheet({ route }: Props) {
  const { restaurantId, restaurantName } = route.params;
  return (
    <CorrectionSheet
      subject={restaurantName}
      drafts={REASONS.map(reason => ({
        kind: 'report',
        targetType: 'restaurant',
        targetId: restaurantId,
        reason,
        restaurantName,
      }))}
    />
  );
}
