import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SheetRow } from '../../components/SheetRow';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Text } from '../../components/Text';

const HEAT_SOURCES = [
  { name: 'newPrice', icon: 'pricetag-outline', points: 1 },
  { name: 'confirmation', icon: 'checkmark-done-outline', points: 2 },
  { name: 'photo', icon: 'camera-outline', points: 2 },
  { name: 'verified', icon: 'checkmark-circle-outline', points: 3 },
  { name: 'restaurant', icon: 'storefront-outline', points: 5 },
] as const;

export function HeatSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <Sheet
      title={t('heat.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button title={t('common:done')} onPress={onClose} />}
    >
      <Text color="textSecondary">{t('heat.introduction')}</Text>
      {HEAT_SOURCES.map(({ name, icon, points }) => (
        <SheetRow
          key={name}
          icon={icon}
          title={t(`heat.sources.${name}`)}
          trailing={
            <Text variant="price" color="primaryText">
              {t('heat.points', { points })}
            </Text>
          }
        />
      ))}
      <Text variant="secondary" color="textSecondary">
        {t('heat.limits')}
      </Text>
    </Sheet>
  );
}
