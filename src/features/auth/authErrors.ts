import { getErrorCode, getErrorMessage } from '../../api/errors';
import { i18n } from '../../i18n';
import { auth } from '../../i18n/en/auth';

function isAuthErrorCode(code: string): code is keyof typeof auth.errors {
  return Object.keys(auth.errors).includes(code);
}

export function getAuthErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return isAuthErrorCode(code)
    ? i18n.t(`errors.${code}`, { ns: 'auth' })
    : getErrorMessage(error);
}
