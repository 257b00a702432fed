import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../theme';
import { EmptyState } from './EmptyState';

/** The error boundary's fallback. It renders outside every provider. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        illustration="warning"
        tint="yellow"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          title: t('crash.restart'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
});
