import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/store';
import { loadScreens } from './LaterScreen';

/** Lets a tap in between. */
const PAUSE_MS = 100;

/** Counts up the tabs that are drawn ahead once the app has started, so that a first visit finds them ready. */
export function useTabsDrawn(tabCount: number) {
  const [drawn, setDrawn] = useState(1);
  const hasRecords = useAppSelector(({ sync }) => sync.lastSyncAt !== null && !sync.loading);
  useEffect(() => {
    if (drawn === tabCount || !hasRecords) return;
    // A failure shows when the user opens one of those screens.
    const drawNext = () =>
      loadScreens().then(
        () => setDrawn(drawn + 1),
        () => undefined,
      );
    const timer = setTimeout(drawNext, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, tabCount, hasRecords]);
  return drawn;
}
