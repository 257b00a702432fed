import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { CityHeader } from '../../components/CityHeader';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useCurrentCity } from '../../context/LocationContext';
import { useRecentItems } from '../../context/useRecentItems';
import { spacing } from '../../theme';
import { CategorySuggestions } from './CategorySuggestions';
import { RecentSearches } from './RecentSearches';
import { SearchOutcome } from './SearchOutcome';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const city = useCurrentCity();
  const recentSearches = useRecentItems<string>('recentSearches.v1', search =>
    search.toLowerCase(),
  );
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const hasQuery = query !== '' && text.trim() !== '';
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  function addRecentQuery() {
    if (text.trim() !== '') {
      recentSearches.addItem(text.trim());
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <CityHeader title={t('title')}>
        <SearchField
          label={t('fieldLabel')}
          placeholder={t('placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={addRecentQuery}
        />
      </CityHeader>
      <ScrollView
        // Results start at the top, wherever the suggestions were scrolled to.
        key={hasQuery ? city.id : 'suggestions'}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {hasQuery ? (
          <SearchOutcome query={query} onOpenResult={addRecentQuery} />
        ) : (
          <>
            <RecentSearches
              searches={recentSearches.items}
              onSelect={setText}
              onClear={recentSearches.clearItems}
            />
            <CategorySuggestions onSelect={setText} />
          </>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: 20, padding: spacing.screen },
});
