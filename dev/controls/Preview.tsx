import { useEffect, useState } from 'react';
import type { ColorScheme } from '../../src/theme';
import {
  DEMO_POSITIONS,
  getDeviceState,
  updateDeviceState,
  watchDeviceState,
} from '../deviceState';
import { Choice } from './Choice';
import { TestLogin } from './TestLogin';

const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
};

/** The phone frame, and beside it the controls for what a real phone would decide. */
export function Preview() {
  const [device, setDevice] = useState(getDeviceState);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES['390 × 844']);
  const [colorScheme, setColorScheme] = useState<ColorScheme>('light');
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => watchDeviceState(state => state, setDevice), []);

  function restartApp() {
    setLaunchCount(count => count + 1);
  }

  function reinstallApp() {
    localStorage.clear();
    updateDeviceState({ ...device, sessionToken: null, lastOpenedUrl: null });
    restartApp();
  }

  return (
    <main>
      <iframe
        key={launchCount}
        title="Fairplate"
        src={launchCount === 0 ? location.href : '/'}
        // A frame's `prefers-color-scheme` follows this element's `color-scheme`.
        style={{ ...screenSize, colorScheme }}
      />
      <aside>
        <h1>Fairplate preview</h1>
        <TestLogin onSignIn={restartApp} />
        <label>
          Apple ID
          <input
            type="email"
            value={device.appleEmail}
            onChange={event =>
              updateDeviceState({ appleEmail: event.target.value })
            }
          />
        </label>
        <Choice
          label="Location"
          options={{
            Granted: 'granted',
            Denied: 'denied',
            Off: 'unavailable',
            'No fix': 'timeout',
          }}
          value={device.location}
          onChange={location => updateDeviceState({ location })}
        />
        <Choice
          label="Position"
          options={DEMO_POSITIONS}
          value={device.position}
          onChange={position => {
            updateDeviceState({ position });
            restartApp();
          }}
        />
        <Choice
          label="Camera"
          options={{ Granted: 'granted', Denied: 'denied' }}
          value={device.camera}
          onChange={camera => updateDeviceState({ camera })}
        />
        <Choice
          label="Network"
          options={{
            Online: 'online',
            'API down': 'unreachable',
            Offline: 'offline',
          }}
          value={device.network}
          onChange={network => updateDeviceState({ network })}
        />
        <Choice
          label="Appearance"
          options={{ Light: 'light', Dark: 'dark' }}
          value={colorScheme}
          onChange={setColorScheme}
        />
        <Choice
          label="Text size"
          options={{ '100%': 1, '135%': 1.35, '200%': 2 }}
          value={device.fontScale}
          onChange={fontScale => updateDeviceState({ fontScale })}
        />
        <Choice
          label="Screen"
          options={SCREEN_SIZES}
          value={screenSize}
          onChange={setScreenSize}
        />
        <dl>
          <dt>Last link opened</dt>
          <dd>
            {device.lastOpenedUrl ? (
              <a href={device.lastOpenedUrl} target="_blank" rel="noreferrer">
                {device.lastOpenedUrl}
              </a>
            ) : (
              'None yet'
            )}
          </dd>
        </dl>
        <footer>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={reinstallApp}>Reinstall app</button>
        </footer>
      </aside>
    </main>
  );
}
