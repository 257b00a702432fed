import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useCurrentCity } from '../../context/LocationContext';
import { useRequireUser } from '../../context/useRequireUser';

export function NoMatches() {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const city = useCurrentCity();
  return (
    <EmptyState
      illustration="magnifier"
      tint="blue"
      title={t('noMatches.title', { city: city.name })}
      message={t('noMatches.message')}
      action={{
        title: t('noMatches.action'),
        onPress: () =>
          requireUser(
            () => navigation.navigate('RecommendRestaurant'),
            'recommend',
          ),
      }}
    />
  );
}
