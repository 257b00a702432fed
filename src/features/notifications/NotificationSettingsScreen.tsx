import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/errors';
import {
  useNotificationSettings,
  usePendingNotificationSettings,
  useUpdateNotificationSettings,
  type NotificationSettings,
} from '../../api/notifications';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Illustration } from '../../components/Illustration';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsOffline } from '../../offline/useIsOffline';
import { createThemedStyles, radii, spacing } from '../../theme';
import { QuietHoursCard } from './QuietHoursCard';

/** Each change is saved at once, and reverts if saving fails. */
function SettingsForm({
  savedSettings,
}: {
  savedSettings: NotificationSettings;
}) {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const settings = { ...savedSettings, ...usePendingNotificationSettings() };
  const { mutate: updateSettings } = useUpdateNotificationSettings(error =>
    showToast(t('saveFailed', { reason: getErrorMessage(error) }), 'error'),
  );
  return (
    <>
      {isOffline && <OfflineBanner message={t('offline')} />}
      <View style={styles.introduction}>
        {!isLargeText && <Illustration name="bell" tint="yellow" size={64} />}
        <Text
          variant="secondary"
          color="textSecondary"
          style={styles.introductionText}
        >
          {t('delivery')}
        </Text>
      </View>
      <SectionLabel style={styles.sectionLabel}>{t('topics')}</SectionLabel>
      <Card style={styles.card}>
        <SwitchRow
          title={t('listChanges.title')}
          subtitle={t('listChanges.subtitle')}
          value={settings.notifyListChanges}
          disabled={isOffline}
          onValueChange={notifyListChanges =>
            updateSettings({ notifyListChanges })
          }
        />
        <SwitchRow
          title={t('upvotes.title')}
          subtitle={t('upvotes.subtitle')}
          value={settings.notifyUpvotes}
          disabled={isOffline}
          onValueChange={notifyUpvotes => updateSettings({ notifyUpvotes })}
          style={styles.dividedRow}
        />
      </Card>
      <SectionLabel style={styles.sectionLabel}>
        {t('quietHours.section')}
      </SectionLabel>
      <QuietHoursCard
        quietHours={settings}
        lastQuietHours={settings.lastQuietHours}
        disabled={isOffline}
        onChange={updateSettings}
      />
      <Text variant="caption" color="textSecondary">
        {t('quietHours.timeZone')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const insets = useSafeAreaInsets();
  const { data: settings, error, refetch } = useNotificationSettings();
  return (
    <>
      <ScreenHeader title={t('title')} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {settings && <SettingsForm savedSettings={settings} />}
        {!settings && error && (
          <ErrorState
            message={getErrorMessage(error)}
            onRetry={() => void refetch()}
          />
        )}
        {!settings && !error && (
          <SkeletonGroup style={styles.skeleton}>
            {[80, 128, 172].map(height => (
              <Skeleton key={height} height={height} radius={radii.card} />
            ))}
          </SkeletonGroup>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.screen,
    paddingTop: spacing.sm,
  },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  introductionText: { flex: 1 },
  sectionLabel: { marginTop: spacing.lg },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  skeleton: { gap: spacing.xxl },
}));
