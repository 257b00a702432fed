import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../theme';
import { EmptyState } from './EmptyState';

/** The error boundary's fallback. It renders outside every provider. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
