import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import {
  useCreateReport,
  type ReportReason,
  type ReportTargetType,
} from '../../api/moderation';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import { MAX_NOTE_LENGTH } from '../../domain';
import { createThemedStyles, radii, spacing } from '../../theme';

/** Restaurants are reported from the "What's wrong?" sheet. */
type TargetType = Exclude<ReportTargetType, 'restaurant'>;

const REASONS = {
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
  meal: ['false_price', 'other'],
} as const satisfies { [Target in TargetType]: ReportReason<Target>[] };

export type ReportTarget = {
  targetType: TargetType;
  targetId: string;
  /** For a meal: the price whose author is reported. */
  priceReportId?: string;
};

export function ReportScreen({ route }: StaticScreenProps<ReportTarget>) {
  const styles = useStyles();
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const report = useCreateReport(route.params);
  const [selectedReason, setSelectedReason] =
    useState<ReportReason<TargetType> | null>(null);
  const [note, setNote] = useState('');
  const { targetType } = route.params;

  // An effect, so that the unsaved-changes guard is disabled before navigating.
  useEffect(() => {
    if (report.isSuccess) {
      showToast(t('report.sent'));
      navigation.goBack();
    }
  }, [report.isSuccess, navigation, t]);

  function sendReport(reason: ReportReason) {
    report.mutate({ reason, note: note.trim() || undefined });
  }

  const footer = (
    <>
      {report.isError && (
        <Notice tone="danger" message={getErrorMessage(report.error)} />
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
    <FormScreen
      leading="close"
      isDirty={note.trim() !== '' && !report.isSuccess}
      title={t(`report.titles.${targetType}`)}
      footer={footer}
    >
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
      <TextField
        multiline
        isOptional
        label={t('report.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </FormScreen>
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
