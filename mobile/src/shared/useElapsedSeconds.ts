import { useEffect, useState } from "react";

/** Whole seconds since `startTime`. It reads the clock, so time in the background counts. */
export function useElapsedSeconds(startTime: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((currentTime - startTime) / 1000));
}
