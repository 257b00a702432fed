import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { useOfflineQueue } from '../../../offline/OfflineQueueContext';
import type { RestaurantChoice } from '../../../offline/queueTypes';
import { spacing } from '../../../theme';
import type { SavedVariant } from './getSavedVariant';

interface SavedActionsProps {
  clientId: string;
  restaurant: RestaurantChoice;
  variant: SavedVariant;
}

export function SavedActions({
  clientId,
  restaurant,
  variant,
}: SavedActionsProps) {
  const { t } = useTranslation(['prices', 'common']);
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const undo = useMutation({
    mutationFn: () => queue.undo(clientId),
    onSuccess: () => {
      showToast(t('saved.undone'), 'info');
      navigation.goBack();
    },
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  const replaceRoute = (name: string, params?: object) =>
    navigation.dispatch(StackActions.replace(name, params));

  if (variant === 'signedOut') {
    return (
      <Button
        title={t('saved.signIn')}
        onPress={() => replaceRoute('SignIn', { reason: 'addPrice' })}
      />
    );
  }

  return (
    <View style={styles.actions}>
      {variant === 'failed' ? (
        <Button
          title={t('saved.review')}
          onPress={() => replaceRoute('OfflineQueue')}
        />
      ) : (
        <Button title={t('common:done')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.links}>
        <Button
          title={t('saved.addAnother')}
          variant="text"
          onPress={() => replaceRoute('AddMeal', { restaurant })}
        />
        <Button
          title={t('saved.undo')}
          variant="textMuted"
          isLoading={undo.isPending}
          onPress={() => undo.mutate()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
