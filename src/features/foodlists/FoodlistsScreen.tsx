import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCityFoodlists, useSavedFoodlists } from '../../api/foodlists';
import { CityHeader } from '../../components/CityHeader';
import { EmptyState } from '../../components/EmptyState';
import { useCurrentCity } from '../../context/LocationContext';
import { useSession } from '../../context/SessionContext';
import { useRequireUser } from '../../context/useRequireUser';
import { CollectionTabs, type CollectionName } from './CollectionTabs';
import { FoodlistCollection } from './FoodlistCollection';

function CityFoodlists() {
  const { t } = useTranslation('foodlists');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const city = useCurrentCity();
  return (
    <FoodlistCollection
      key={city.id}
      query={useCityFoodlists(city.id)}
      emptyState={{
        illustration: 'map',
        tint: 'blue',
        title: t('emptyCity.title', { city: city.name }),
        message: t('emptyCity.message'),
        action: {
          title: t('emptyCity.action'),
          onPress: () =>
            requireUser(
              () => navigation.navigate('RecommendRestaurant'),
              'recommend',
            ),
        },
      }}
    />
  );
}

function SavedFoodlists({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation('foodlists');
  return (
    <FoodlistCollection
      query={useSavedFoodlists()}
      emptyState={{
        illustration: 'bookmark',
        title: t('emptySaved.title'),
        message: t('emptySaved.message'),
        action: { title: t('emptySaved.action'), onPress: onBrowse },
      }}
    />
  );
}

function SignInPrompt() {
  const { t } = useTranslation('foodlists');
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.prompt}>
      <EmptyState
        illustration="bookmark"
        title={t('guestSaved.title')}
        message={t('guestSaved.message')}
        action={{
          title: t('guestSaved.action'),
          onPress: () => navigation.navigate('SignIn', { reason: 'follow' }),
        }}
      />
    </ScrollView>
  );
}

export function FoodlistsScreen() {
  const { t } = useTranslation('foodlists');
  const { user } = useSession();
  const [collection, setCollection] = useState<CollectionName>('browse');
  return (
    <View style={styles.screen}>
      <CityHeader title={t('title')}>
        <CollectionTabs value={collection} onChange={setCollection} />
      </CityHeader>
      {collection === 'browse' && <CityFoodlists />}
      {collection === 'saved' &&
        (user ? (
          <SavedFoodlists onBrowse={() => setCollection('browse')} />
        ) : (
          <SignInPrompt />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  prompt: { flexGrow: 1 },
});
