import { useEffect, useState } from 'react';
import { loadScreens } from './LaterScreen';

/** Lets a tap in between. */
const PAUSE_MS = 100;

/** Counts up the tabs that are drawn ahead once the app has started, so that a first visit has only its records to show. */
export function useTabsDrawn(tabCount: number) {
  const [drawn, setDrawn] = useState(1);
  useEffect(() => {
    if (drawn === tabCount) return;
    // A failure shows when the user opens one of those screens.
    const drawNext = () =>
      loadScreens().then(
        () => setDrawn(drawn + 1),
        () => undefined,
      );
    const timer = setTimeout(drawNext, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, tabCount]);
  return drawn;
}
