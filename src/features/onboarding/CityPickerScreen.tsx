import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import type { City } from '../../api/types';
import { FormScreen } from '../../components/FormScreen';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { showToast } from '../../components/Toast';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useSelectedLocation } from '../../context/LocationContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useAppForeground } from '../../context/useAppForeground';
import { useRecentItems } from '../../context/useRecentItems';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';
import type { LocationFailure } from '../../services';
import { spacing, useTheme } from '../../theme';
import { CityResults } from './CityResults';
import { CitySuggestions } from './CitySuggestions';
import { useSelectPosition } from './useSelectPosition';

type CityPickerScreenProps = StaticScreenProps<
  | {
      failure?: LocationFailure;
      /** Returns the city to Edit profile instead of selecting it. */
      isForProfile?: boolean;
    }
  | undefined
>;

export function CityPickerScreen({ route }: CityPickerScreenProps) {
  const { colors } = useTheme();
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { location, links } = useServices();
  const { mode, dispatchLocation } = useSelectedLocation();
  const { user } = useSession();
  const offlineQueue = useOfflineQueue();
  const isForProfile = route.params?.isForProfile ?? false;
  const recentCities = useRecentItems<City>('recentCities.v1', city => city.id);
  const { selectPosition, isLocating } = useSelectPosition();
  const [failure, setFailure] = useState(route.params?.failure);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  function returnToProfile(city: City) {
    navigation.dispatch(StackActions.popTo('EditProfile', { city }));
  }

  function selectCity(city: City) {
    recentCities.addItem(city);
    if (isForProfile) {
      returnToProfile(city);
      return;
    }
    dispatchLocation({
      type: 'citySelected',
      city,
      prefersPosition: failure === 'denied',
    });
    if (user) {
      offlineQueue
        .enqueue({ kind: 'city', cityId: city.id, cityName: city.name })
        .catch(error => showToast(getErrorMessage(error), 'error'));
    }
    navigation.goBack();
  }

  function handleUseLocation() {
    selectPosition((status, city) => {
      if (status !== 'granted') {
        setFailure(status);
      } else if (isForProfile && city) {
        returnToProfile(city);
      } else {
        navigation.goBack();
      }
    });
  }

  async function retryAfterSettings() {
    if (failure && !isLocating && (await location.hasPermission())) {
      handleUseLocation();
    }
  }
  useAppForeground(() => void retryAfterSettings());

  return (
    <FormScreen
      title={t('cityPicker.title')}
      leading="close"
      isScrollable={false}
    >
      <SearchField
        label={t('cityPicker.searchLabel')}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        editable={!isLocating}
        containerStyle={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {query ? (
          <CityResults query={query} onSelect={selectCity} />
        ) : (
          <>
            {failure && (
              <Notice
                tone="warning"
                message={t(`cityPicker.failures.${failure}`)}
                action={
                  failure === 'denied'
                    ? {
                        title: t('cityPicker.openSettings'),
                        onPress: () => void links.openSettings(),
                      }
                    : undefined
                }
                style={styles.notice}
              />
            )}
            <ListRow
              icon="navigate"
              title={t('useLocation')}
              subtitle={t('cityPicker.nearYou')}
              disabled={isLocating}
              trailing={
                isLocating ? (
                  <ActivityIndicator aria-hidden color={colors.primaryText} />
                ) : (
                  mode === 'position' &&
                  !isForProfile && <Icon name="checkmark" color="primaryText" />
                )
              }
              onPress={handleUseLocation}
            />
            <CitySuggestions
              recentCities={recentCities.items}
              onSelect={selectCity}
            />
          </>
        )}
      </ScrollView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
  content: { flexGrow: 1, padding: spacing.xs },
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
