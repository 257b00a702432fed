import { useController, type UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { useUsernameStatus } from '../../api/users';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { getAuthErrorMessage } from './authErrors';

const MIN_LENGTH = 3;
const MAX_LENGTH = 20;

/** Drops the "@" that people type from habit and the space that keyboards add. */
export function normalizeUsername(text: string): string {
  return text.trim().replace(/^@/, '');
}

function findProblem(username: string) {
  if (/[^\w.]/.test(username)) {
    return 'invalidCharacters';
  }
  if (username.length > MAX_LENGTH) {
    return 'tooLong';
  }
  return username.length < MIN_LENGTH ? 'tooShort' : null;
}

/** Shows a refused username under its field, and any other failure as the form's `root` error. */
export function showSaveError(
  error: unknown,
  setError: UseFormSetError<{ username: string }>,
): void {
  const isUsernameError =
    error instanceof ApiError && 'username' in error.fieldErrors;
  setError(isUsernameError ? 'username' : 'root', {
    message: getAuthErrorMessage(error),
  });
}

/** The `username` field of the surrounding FormProvider. It checks availability while the user types. */
export function UsernameField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation('auth');
  const {
    field: { value, onChange },
    fieldState,
  } = useController<{ username: string }>({
    name: 'username',
    rules: {
      validate: text => {
        const problem = findProblem(normalizeUsername(text));
        return problem ? t(`username.${problem}`) : true;
      },
    },
  });
  const username = normalizeUsername(value);
  const problem = findProblem(username);
  const isSettled = useDebouncedValue(username) === username;
  const { data: status } = useUsernameStatus(
    isSettled && fieldState.isDirty && !problem ? username : null,
  );

  function getError(): string | undefined {
    // A short username is unfinished rather than wrong, until the form is submitted.
    if (problem && problem !== 'tooShort') {
      return t(`username.${problem}`);
    }
    return status && status !== 'available'
      ? t(`errors.username_${status}`)
      : fieldState.error?.message;
  }
  const error = getError();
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
