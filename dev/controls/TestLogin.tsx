import { useEffect, useState } from 'react';
import { updateDeviceState } from '../deviceState';
import { callDevRoute } from '../devServer';

const CODE_POLL_INTERVAL_MS = 2000;

interface LoggedCode {
  address: string;
  code: string;
}

function useLastLoggedCode(): LoggedCode | null {
  const [loggedCode, setLoggedCode] = useState<LoggedCode | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      callDevRoute<LoggedCode | null>('/codes').then(setLoggedCode, () =>
        setLoggedCode(null),
      );
    }, CODE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return loggedCode;
}

export function TestLogin({ onSignIn }: { onSignIn: () => void }) {
  const [username, setUsername] = useState('maya');
  const [errorMessage, setErrorMessage] = useState('');
  const loggedCode = useLastLoggedCode();

  async function signIn() {
    try {
      const { token } = await callDevRoute<{ token: string }>('/sessions', {
        username,
      });
      updateDeviceState({ sessionToken: token });
      setErrorMessage('');
      onSignIn();
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <form action={signIn}>
        <label>
          Test login (any username)
          <input
            value={username}
            onChange={event => setUsername(event.target.value)}
          />
        </label>
        <button className="primary">Sign in</button>
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <dl>
        <dt>Last sign-in code</dt>
        <dd>
          {loggedCode ? (
            <>
              <strong>{loggedCode.code}</strong> for {loggedCode.address}
            </>
          ) : (
            'None sent yet'
          )}
        </dd>
      </dl>
    </>
  );
}
