import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhoneCountries, type PhoneCountry } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { spacing } from '../../theme';
import { filterCountries, getFlagEmoji } from './countries';
import type { StepProps } from './signInSteps';

export function CountryStep({ navigation }: StepProps<'Country'>) {
  const { t } = useTranslation('auth');
  const countries = usePhoneCountries();
  const [query, setQuery] = useState('');

  return (
    <FormScreen title={t('countries.title')} isScrollable={false}>
      <SearchField
        label={t('countries.searchLabel')}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.field}
      />
      {countries.isPending && <ListSkeleton imageSize={28} rowCount={8} />}
      {countries.isLoadingError && (
        <ErrorState
          message={getErrorMessage(countries.error)}
          onRetry={() => void countries.refetch()}
        />
      )}
      {countries.data && (
        <VirtualList
          data={filterCountries(countries.data, query)}
          keyExtractor={country => country.countryCode}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <CountryRow
              country={item}
              onPress={() => navigation.popTo('Phone', { country: item })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="compass"
              title={t('countries.emptyTitle', { query: query.trim() })}
              message={t('countries.emptyMessage')}
            />
          }
        />
      )}
    </FormScreen>
  );
}

function CountryRow({
  country,
  onPress,
}: {
  country: PhoneCountry;
  onPress: () => void;
}) {
  return (
    <ListRow
      title={country.name}
      leading={
        <Text aria-hidden variant="title">
          {getFlagEmoji(country.countryCode)}
        </Text>
      }
      trailing={<Text color="textSecondary">{country.callingCode}</Text>}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
  row: { paddingHorizontal: spacing.screen },
});
