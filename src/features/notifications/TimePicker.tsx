import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SectionLabel } from '../../components/SectionLabel';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const HOURS = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
);
const MINUTES = ['00', '15', '30', '45'];

interface OptionGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function OptionGrid({ label, options, value, onChange }: OptionGridProps) {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.option}
          />
        ))}
      </View>
    </>
  );
}

/** Picks a time of day as `HH:MM`. */
export function TimePicker({
  value,
  onChange,
}: Pick<OptionGridProps, 'value' | 'onChange'>) {
  const { t } = useTranslation('notifications');
  const hour = value.slice(0, 2);
  const minute = value.slice(3);
  return (
    <>
      <OptionGrid
        label={t('quietHours.picker.hour')}
        options={HOURS}
        value={hour}
        onChange={nextHour => onChange(`${nextHour}:${minute}`)}
      />
      <OptionGrid
        label={t('quietHours.picker.minute')}
        options={MINUTES}
        value={minute}
        onChange={nextMinute => onChange(`${hour}:${nextMinute}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    flexBasis: '15%',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
  },
});
