import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings } from '../../api/notifications';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';
import { TimePicker } from './TimePicker';

const TIME_FIELDS = ['quietStart', 'quietEnd'] as const;
type TimeField = (typeof TIME_FIELDS)[number];
type QuietHours = Pick<NotificationSettings, TimeField>;

/** The API reads an equal start and end as no quiet hours. */
const NO_QUIET_HOURS: QuietHours = { quietStart: '00:00', quietEnd: '00:00' };

interface QuietHoursCardProps {
  quietHours: QuietHours;
  /** What switching them on restores. */
  lastQuietHours: QuietHours;
  disabled: boolean;
  onChange: (changes: Partial<QuietHours>) => void;
}

export function QuietHoursCard({
  quietHours,
  lastQuietHours,
  disabled,
  onChange,
}: QuietHoursCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [draft, setDraft] = useState<{ field: TimeField; time: string }>({
    field: 'quietStart',
    time: quietHours.quietStart,
  });
  const isEnabled = quietHours.quietStart !== quietHours.quietEnd;
  const hasEqualTimes =
    draft.time ===
    quietHours[draft.field === 'quietStart' ? 'quietEnd' : 'quietStart'];

  function openPicker(field: TimeField) {
    setDraft({ field, time: quietHours[field] });
    setIsPickerVisible(true);
  }

  function saveDraft() {
    setIsPickerVisible(false);
    onChange({ [draft.field]: draft.time });
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t('quietHours.title')}
        subtitle={t('quietHours.subtitle')}
        value={isEnabled}
        disabled={disabled}
        onValueChange={value =>
          onChange(value ? lastQuietHours : NO_QUIET_HOURS)
        }
      />
      {isEnabled &&
        TIME_FIELDS.map(field => (
          <ListRow
            key={field}
            title={t(`quietHours.${field}`)}
            icon={field === 'quietStart' ? 'moon' : 'sunny'}
            disabled={disabled}
            onPress={() => openPicker(field)}
            trailing={
              <Text
                variant="bodyStrong"
                color="primaryText"
                style={styles.time}
              >
                {quietHours[field]}
              </Text>
            }
            style={styles.timeRow}
          />
        ))}
      <Sheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t(`quietHours.picker.${draft.field}`)}
        footer={
          <>
            {hasEqualTimes && (
              <Notice tone="warning" message={t('quietHours.equalTimes')} />
            )}
            <Button
              title={t('quietHours.picker.confirm', { time: draft.time })}
              disabled={hasEqualTimes}
              onPress={saveDraft}
            />
          </>
        }
      >
        <TimePicker
          value={draft.time}
          onChange={time => setDraft({ ...draft, time })}
        />
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  timeRow: {
    paddingHorizontal: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  time: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.image,
    backgroundColor: colors.primaryTint,
    fontVariant: ['tabular-nums'],
  },
}));
