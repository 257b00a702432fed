import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, isOfflineError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SignedInOnly } from '../../components/SignedInOnly';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';
import { useDeleteAccount } from './accountDeletion';

export function DeleteAccountScreen() {
  return (
    <SignedInOnly>
      {user => <DeleteAccountForm userId={user.id} />}
    </SignedInOnly>
  );
}

function DeleteAccountForm({ userId }: { userId: string }) {
  const { t } = useTranslation('profile');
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

  const deletion = useDeleteAccount(userId);
  const errorMessage = isOfflineError(deletion.error)
    ? t('deletion.unconfirmed')
    : getErrorMessage(deletion.error);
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
          {deletion.isError && <Notice tone="danger" message={errorMessage} />}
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
