import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

/** Counts down by the clock, because timers stop while the user reads email in another app. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [time, setTime] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.floor(Math.max(0, time - startTime) / SECOND_MS);
  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => setStartTime(Date.now()),
  };
}
