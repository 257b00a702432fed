import { useEffect, useState } from 'react';
import { useAppForeground } from '../context/useAppForeground';

const MINUTE_MS = 60_000;

function getMinuteStart(): number {
  return Date.now() - (Date.now() % MINUTE_MS);
}

/** The timestamp at which the current minute started. The component renders again when the next one starts. */
export function useCurrentMinute(): number {
  const [minuteStart, setMinuteStart] = useState(getMinuteStart);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          setMinuteStart(getMinuteStart());
          scheduleTick();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, []);
  // Timers are suspended in the background.
  useAppForeground(() => setMinuteStart(getMinuteStart()));
  return minuteStart;
}
