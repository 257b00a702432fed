import type { StaticScreenProps } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain';
import { joinDetails } from '../../format';
import { useIsOffline } from '../../offline/useIsOffline';
import { createThemedStyles, radii, spacing } from '../../theme';
import { collapseWhitespace } from '../prices/nameMatching';
import {
  getCorrectionTopic,
  type CorrectionTopic,
} from '../prices/queue/getCorrectionTopic';
import { validateDishName } from '../prices/validateDishName';
import { TOPIC_ICONS } from './topicIcons';
import {
  useCorrectionForm,
  type CorrectionFormParams,
} from './useCorrectionForm';

const MEAL_REPORT_REASONS = [
  'false_price',
  'offensive_dish_name',
  'other',
] as const;
const TOPICS_WITH_PLACEHOLDER = ['wrong_hours', 'moved', 'duplicate'] as const;

function getPlaceholderKey(topic: CorrectionTopic) {
  return TOPICS_WITH_PLACEHOLDER.find(key => key === topic) ?? 'default';
}

export function CorrectionFormScreen({
  route,
}: StaticScreenProps<CorrectionFormParams>) {
  const styles = useStyles();
  const { t } = useTranslation('corrections');
  const isOffline = useIsOffline();
  const { draft } = route.params;
  const {
    form: { control, formState },
    isSending,
    submit,
  } = useCorrectionForm(route.params);
  const topic = getCorrectionTopic(draft);
  const reason = useWatch({ control, name: 'reason' });
  const isNoteRequired = draft.kind === 'report' && reason === 'other';
  const formError = formState.errors.root?.message;

  function validateNewName(name: string) {
    return collapseWhitespace(name) === draft.dishName
      ? t('form.nameUnchanged')
      : validateDishName(name);
  }

  return (
    <FormScreen
      title={t('title')}
      leading="close"
      isDirty={formState.isDirty && !isSending}
      footer={
        <>
          {formError && <Notice tone="danger" message={formError} />}
          <Button
            title={t('form.send')}
            isLoading={isSending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t('form.offline')} />}
      <View style={styles.summary}>
        <ListRow
          icon={TOPIC_ICONS[topic]}
          title={t(`topics.${topic}.title`)}
          subtitle={joinDetails(draft.dishName, draft.restaurantName)}
        />
        <Text variant="secondary" color="textSecondary" style={styles.effect}>
          {t(`topics.${topic}.effect`)}
        </Text>
      </View>
      {topic === 'wrong_name' && (
        <Controller
          control={control}
          name="dishName"
          rules={{ validate: validateNewName }}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('form.name')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              autoFocus
              autoCorrect={false}
            />
          )}
        />
      )}
      {draft.kind === 'report' && draft.targetType === 'meal' && (
        <Controller
          control={control}
          name="reason"
          rules={{ deps: 'note' }}
          render={({ field }) => (
            <Field label={t('form.reason')}>
              <View
                role="radiogroup"
                aria-label={t('form.reason')}
                style={styles.reasons}
              >
                {MEAL_REPORT_REASONS.map(option => (
                  <Chip
                    key={option}
                    role="radio"
                    label={t(`form.reasons.${option}`)}
                    isSelected={option === field.value}
                    onPress={() => field.onChange(option)}
                  />
                ))}
              </View>
            </Field>
          )}
        />
      )}
      <Controller
        control={control}
        name="note"
        rules={{
          validate: (note, values) =>
            draft.kind !== 'report' ||
            values.reason !== 'other' ||
            note.trim() !== '' ||
            t('form.noteRequired'),
        }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            multiline
            label={t('form.note')}
            isOptional={!isNoteRequired}
            placeholder={t(`form.notePlaceholders.${getPlaceholderKey(topic)}`)}
            hint={t('form.noteHint')}
            maxLength={MAX_NOTE_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  effect: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
