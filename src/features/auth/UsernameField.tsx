import { useController, type UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ApiError,
  getErrorCodeMessage,
  getErrorMessage,
} from '../../api/errors';
import { useUsernameStatus } from '../../api/users';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from '../../domain';

/** Drops the "@" that people type from habit and the space that keyboards add. */
export function normalizeUsername(text: string): string {
  return text.trim().replace(/^@/, '');
}

function findUsernameError(username: string) {
  if (/[^\w.]/.test(username)) {
    return 'invalidCharacters';
  }
  if (username.length > MAX_USERNAME_LENGTH) {
    return 'tooLong';
  }
  return username.length < MIN_USERNAME_LENGTH ? 'tooShort' : null;
}

/** Renders a rejected username under its field, and any other failure as the form's `root` error. */
export function showSaveError(
  error: unknown,
  setError: UseFormSetError<{ username: string }>,
): void {
  const isUsernameError =
    error instanceof ApiError && 'username' in error.fieldErrors;
  setError(isUsernameError ? 'username' : 'root', {
    message: getErrorMessage(error),
  });
}

interface UsernameFieldProps {
  autoFocus?: boolean;
  /** A value whose availability is not checked. */
  uncheckedUsername?: string;
}

/** The `username` field of the surrounding FormProvider. It checks availability while the user types. */
export function UsernameField({
  autoFocus,
  uncheckedUsername,
}: UsernameFieldProps) {
  const { t } = useTranslation('auth');
  const {
    field: { value, onChange },
    fieldState,
  } = useController<{ username: string }>({
    name: 'username',
    rules: {
      validate: text => {
        const errorKey = findUsernameError(normalizeUsername(text));
        return errorKey ? t(`username.${errorKey}`) : true;
      },
    },
  });
  const username = normalizeUsername(value);
  const errorKey = findUsernameError(username);
  const isDebounceComplete = useDebouncedValue(username) === username;
  const shouldCheck =
    isDebounceComplete &&
    fieldState.isDirty &&
    !errorKey &&
    username !== uncheckedUsername;
  const { data: status } = useUsernameStatus(shouldCheck ? username : null);

  function getFieldError(): string | undefined {
    // The minimum length is validated only on submit.
    if (errorKey && errorKey !== 'tooShort') {
      return t(`username.${errorKey}`);
    }
    return status && status !== 'available'
      ? getErrorCodeMessage(`username_${status}`)
      : fieldState.error?.message;
  }
  const error = getFieldError();
  const isAvailable = status === 'available' && !error;

  return (
    <TextField
      label={t('username.label')}
      hint={
        isAvailable ? t('username.available', { username }) : t('username.hint')
      }
      error={error}
      trailing={isAvailable && <Icon name="checkmark-circle" color="success" />}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      autoFocus={autoFocus}
    />
  );
}
