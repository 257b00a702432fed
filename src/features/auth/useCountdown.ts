import { useEffect, useState } from 'react';

/** Counts against the clock, because timers pause while the user is in their mail app or WhatsApp. */
export function useCountdown(initialSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);
  const secondsLeft = Math.max(0, Math.ceil((deadline - now) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  function restartCountdown(seconds: number) {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }

  return { secondsLeft, restartCountdown };
}
