import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { SearchField } from '../../../components/SearchField';
import { useCurrentCity } from '../../../context/LocationContext';
import type {
  NewRestaurant,
  RestaurantChoice,
} from '../../../offline/queueTypes';
import { spacing } from '../../../theme';
import { NewRestaurantForm, type BackHandle } from './NewRestaurantForm';
import { RestaurantList } from './RestaurantList';

interface RestaurantPickerProps {
  /** Opens on the form, to correct this new restaurant. */
  draft?: NewRestaurant;
  onSelect: (restaurant: RestaurantChoice) => void;
  /** Defaults to going back. */
  onClose?: () => void;
  /** Set while the new-restaurant form is open, for a modal that receives Android's back button. */
  formRef?: Ref<BackHandle>;
}

/** A whole screen: the nearest restaurants, search, and a form for one that is missing. */
export function RestaurantPicker({
  draft,
  onSelect,
  onClose,
  formRef,
}: RestaurantPickerProps) {
  const { t } = useTranslation('prices');
  const city = useCurrentCity();
  const [query, setQuery] = useState('');
  const [mode, setMode] = useState<'list' | 'add' | 'edit'>(
    draft ? 'edit' : 'list',
  );

  if (mode !== 'list') {
    return (
      <NewRestaurantForm
        ref={formRef}
        city={city}
        initialName={query.trim()}
        draft={mode === 'edit' ? draft : undefined}
        onSelect={onSelect}
        onBack={() => setMode('list')}
      />
    );
  }

  return (
    <FormScreen
      title={t('picker.title')}
      leading="close"
      onLeadingPress={onClose}
      isScrollable={false}
      footer={
        <Button
          title={t('picker.addNew')}
          icon="add"
          variant="tinted"
          onPress={() => setMode('add')}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <RestaurantList city={city} query={query} onSelect={onSelect} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});
