import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useRestaurant } from '../../api/restaurants';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useRequireUser } from '../../context/useRequireUser';
import {
  useEditedEntry,
  useOfflineQueue,
  useQueuedMutations,
  useSendResult,
} from '../../offline/OfflineQueueContext';
import type { RestaurantChoice } from '../../offline/queueTypes';
import { createRestaurantChoice } from '../../offline/restaurantChoice';
import { useIsOffline } from '../../offline/useIsOffline';
import { getEntryErrorMessage } from '../prices/queue/describeEntry';
import { RestaurantField } from '../prices/restaurant-picker/RestaurantField';

interface RecommendationForm {
  restaurant: RestaurantChoice;
  isIndependent: boolean;
}

interface RecommendationSavedProps {
  clientId: string;
  name: string;
}

/** Follows its queue entry, so a queued recommendation shows its outcome as soon as it is sent. */
function RecommendationSaved({ clientId, name }: RecommendationSavedProps) {
  const restaurant = useSendResult(clientId)?.recommendation?.restaurant;
  const entry = useQueuedMutations().find(item => item.clientId === clientId);
  const errorMessage = entry && getEntryErrorMessage(entry);
  const { t } = useTranslation(['restaurants', 'common']);
  const navigation = useNavigation();
  return (
    <FormScreen
      leading="close"
      contentStyle={styles.saved}
      footer={
        <>
          <Button
            title={t('common:done')}
            onPress={() => navigation.goBack()}
          />
          <Button
            variant="text"
            title={t('recommendations.title')}
            onPress={() =>
              navigation.dispatch(StackActions.popTo('MyRecommendations'))
            }
          />
        </>
      }
    >
      {restaurant ? (
        <EmptyState
          illustration="party"
          tint="pink"
          title={t('recommend.savedTitle')}
          message={t(
            restaurant.status === 'pending'
              ? 'recommend.savedPending'
              : 'recommend.savedActive',
            { name: restaurant.name },
          )}
        />
      ) : (
        <EmptyState
          illustration={errorMessage ? 'warning' : 'outbox'}
          tint="pink"
          title={t(`recommend.${errorMessage ? 'failedTitle' : 'queuedTitle'}`)}
          message={errorMessage ?? t('recommend.queued', { name })}
        />
      )}
    </FormScreen>
  );
}

type Props = StaticScreenProps<
  | {
      restaurantId?: string;
      /** The queue entry to correct. */
      editedClientId?: string;
    }
  | undefined
>;

export function RecommendRestaurantScreen({ route }: Props) {
  const { t } = useTranslation('restaurants');
  const isLargeText = useIsLargeText();
  // The restaurant page that passes an id has already cached this query.
  const { data: preselected } = useRestaurant(route.params?.restaurantId);
  const requireUser = useRequireUser();
  const queue = useOfflineQueue();
  const isOffline = useIsOffline();
  const editedEntry = useEditedEntry(route.params?.editedClientId);
  const recommendation = useMutation({
    mutationFn: async (restaurant: RestaurantChoice) => {
      const { clientId } = await queue.submitOrThrow(
        { kind: 'recommendation', restaurant },
        editedEntry,
      );
      return { clientId, name: restaurant.name };
    },
  });
  const {
    control,
    handleSubmit,
    setValue,
    formState: { dirtyFields },
  } = useForm<RecommendationForm>({
    defaultValues: {
      restaurant:
        editedEntry?.payload.kind === 'recommendation'
          ? editedEntry.payload.restaurant
          : preselected &&
            createRestaurantChoice(preselected, preselected.city),
      isIndependent: editedEntry !== undefined,
    },
  });
  // The session can end while the form is open.
  const submitForm = handleSubmit(({ restaurant }) =>
    requireUser(() => recommendation.mutate(restaurant), 'recommend'),
  );

  if (recommendation.data) {
    return <RecommendationSaved {...recommendation.data} />;
  }
  return (
    <FormScreen
      title={t('recommend.title')}
      leading="close"
      isDirty={Boolean(dirtyFields.restaurant)}
      footer={
        <>
          {recommendation.error && (
            <Notice
              tone="danger"
              message={getErrorMessage(recommendation.error)}
            />
          )}
          <Button
            title={t('recommend.submit')}
            isLoading={recommendation.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t('recommend.offline')} />}
      <ListRow
        leading={
          !isLargeText && (
            <Illustration name="heart" tint="pink" shape="square" size={64} />
          )
        }
        title={t('recommend.heading')}
        subtitle={t('recommend.intro')}
        style={styles.intro}
      />
      <Controller
        control={control}
        name="restaurant"
        rules={{ required: t('recommend.restaurantRequired') }}
        render={({ field, fieldState }) => (
          <RestaurantField
            value={field.value ?? null}
            error={fieldState.error?.message}
            onChange={restaurant => {
              field.onChange(restaurant);
              // The form for a new restaurant has asked the same question.
              if (restaurant.type === 'new') {
                setValue('isIndependent', true, { shouldValidate: true });
              }
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="isIndependent"
        rules={{ required: t('recommend.independentRequired') }}
        render={({ field, fieldState }) => (
          <Field
            isLabelHidden
            label={t('recommend.independent')}
            error={fieldState.error?.message}
          >
            <Checkbox
              label={t('recommend.independent')}
              value={field.value}
              onValueChange={field.onChange}
            />
          </Field>
        )}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: 0 },
  saved: { flexGrow: 1, justifyContent: 'center' },
});
