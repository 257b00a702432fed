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
  const [statusMessage, setStatusMessage] = useState('');
  const loggedCode = useLastLoggedCode();

  async function signIn() {
    try {
      const { token } = await callDevRoute<{ token: string }>('/sessions', {
        username,
      });
      updateDeviceState({ sessionToken: token });
      setStatusMessage(`Signed in as ${username}`);
      onSignIn();
    } catch (error) {
      setStatusMessage(String(error));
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
      {statusMessage && <p role="status">{statusMessage}</p>}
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
