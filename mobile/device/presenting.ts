import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// iOS presents nothing while a sheet is still leaving, and React Native does not report the refusal.
const presentsOneAtATime = Platform.OS === 'ios';
const LEAVING_MS = 100;
const FIRST_RETRY_MS = 400;

let lastClosedAt = -Infinity;

/** Goes before a share sheet or a system picker, which a tap that also closes a sheet may open. */
export async function letSheetLeave() {
  if (presentsOneAtATime) await new Promise((resolve) => setTimeout(resolve, LEAVING_MS));
}

/**
 * Paces a `Modal`: render it while `attempt` is above 0, with that as its key. It waits for one that has just closed,
 * and is mounted anew until iOS says that it shows.
 */
export function usePresenting() {
  const [attempt, setAttempt] = useState(presentsOneAtATime ? 0 : 1);
  const [isShown, setShown] = useState(!presentsOneAtATime);
  useLayoutEffect(() => () => void (lastClosedAt = Date.now()), []);
  useLayoutEffect(() => {
    if (isShown) return;
    const next = () => setAttempt(attempt + 1);
    if (attempt === 0 && Date.now() - lastClosedAt > LEAVING_MS) return next();
    const timer = setTimeout(next, attempt === 0 ? LEAVING_MS : attempt * FIRST_RETRY_MS);
    return () => clearTimeout(timer);
  }, [attempt, isShown]);
  return { attempt, onShow: () => setShown(true) };
}
