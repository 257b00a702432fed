import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { deleteAccount } from '../../api/users';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useSession } from '../../context/SessionContext';
import { useOfflineQueue } from '../../offline/OfflineQueueContext';
import { spacing } from '../../theme';
import { SignedInOnly } from '../../components/SignedInOnly';

export function DeleteAccountScreen() {
  return <SignedInOnly>{() => <DeleteAccountForm />}</SignedInOnly>;
}

function DeleteAccountForm() {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const offlineQueue = useOfflineQueue();
  const word = t('deletion.word');
  const { control, handleSubmit } = useForm({
    defaultValues: { confirmation: '' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'confirmation',
    rules: {
      validate: text =>
        text.trim().toUpperCase() === word || t('deletion.mismatch', { word }),
    },
  });

  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await offlineQueue.clear();
      await signOut();
    },
    onSuccess: () => showToast(t('deletion.done'), 'info'),
  });
  const submit = handleSubmit(() => deletion.mutate());

  return (
    <FormScreen
      title={t('deletion.title')}
      leading="close"
      contentStyle={styles.content}
      footer={
        <>
          {/* In the footer, so that its error shows on a small screen. */}
          <TextField
            label={t('deletion.label', { word })}
            error={fieldState.error?.message}
            value={value}
            onChangeText={onChange}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
          {deletion.isError && (
            <Notice tone="danger" message={getErrorMessage(deletion.error)} />
          )}
          <Button
            title={t('deletion.submit')}
            variant="danger"
            isLoading={deletion.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Illustration name="warning" tint="yellow" size={80} />
        <Text role="heading" variant="title" align="center">
          {t('deletion.headline')}
        </Text>
      </View>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('deletion.deletedTitle')}
        subtitle={t('deletion.deleted')}
        style={styles.row}
      />
      <ListRow
        icon="pricetags-outline"
        title={t('deletion.keptTitle')}
        subtitle={t('deletion.kept')}
        style={styles.row}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.md },
  row: { alignItems: 'flex-start', paddingHorizontal: 0, paddingVertical: 0 },
});
