import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import {
  useCreateReport,
  type ReportReason,
  type ReportTargetType,
} from '../../api/moderation';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetScreen } from '../../components/SheetScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { createThemedStyles, radii, spacing } from '../../theme';

const REASONS: { [Target in ReportTargetType]: ReportReason<Target>[] } = {
  profile: [
    'offensive_username',
    'impersonation',
    'false_prices',
    'spam',
    'other',
  ],
  profile_photo: ['offensive', 'impersonation', 'spam', 'other'],
  photo: ['offensive', 'wrong_restaurant', 'privacy', 'spam', 'other'],
  list: ['offensive', 'misleading', 'spam', 'other'],
  restaurant: ['chain', 'closed', 'duplicate', 'wrong_details', 'other'],
  meal: ['false_price', 'offensive_dish_name', 'other'],
};

type ReportScreenProps = StaticScreenProps<{
  targetType: ReportTargetType;
  targetId: string;
}>;

export function ReportScreen({ route }: ReportScreenProps) {
  const styles = useStyles();
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const report = useCreateReport(route.params);
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(
    null,
  );
  const { targetType } = route.params;

  function sendReport(reason: ReportReason) {
    report.mutate(reason, {
      onSuccess: () => {
        showToast(t('report.sent'));
        navigation.goBack();
      },
    });
  }

  const footer = (
    <>
      {report.isError && (
        <Notice
          tone="danger"
          message={
            hasErrorCode(report.error, 'report_target_not_found')
              ? t('report.targetGone')
              : getErrorMessage(report.error)
          }
        />
      )}
      <Button
        title={t('report.submit')}
        disabled={!selectedReason}
        isLoading={report.isPending}
        onPress={() =>
          selectedReason &&
          requireUser(() => sendReport(selectedReason), 'report')
        }
      />
    </>
  );

  return (
    <SheetScreen title={t(`report.titles.${targetType}`)} footer={footer}>
      <Text color="textSecondary">{t('report.prompt')}</Text>
      <View
        role="radiogroup"
        aria-label={t('report.prompt')}
        style={styles.reasons}
      >
        {REASONS[targetType].map(reason => {
          const isSelected = reason === selectedReason;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              title={t(`report.reasons.${reason}`)}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'primaryText' : 'textMuted'}
                  size={22}
                />
              }
              onPress={() => setSelectedReason(reason)}
              style={[styles.reason, isSelected && styles.selectedReason]}
            />
          );
        })}
      </View>
    </SheetScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reasons: { gap: spacing.sm },
  reason: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedReason: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
}));
