import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ListSkeleton } from '../skeletons/ListSkeleton';
import type { BoardProps } from './board/Board';

const PRELOAD_AFTER_MS = 1000;

let fetched: { Board: ComponentType<BoardProps> } | undefined;
const fetchBoard = async () => (fetched ??= await import('./board/Board'));

/**
 * The gesture and animation libraries are large, so a browser fetches the board apart from the app.
 * `lazy` would hold the skeleton for 300 ms even when the board is already here.
 */
export function DealBoard(props: BoardProps) {
  const [code, setCode] = useState(fetched);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void fetchBoard().then(setCode, showBoundary), [showBoundary]);
  return code ? <code.Board {...props} /> : <ListSkeleton />;
}

/** Fetches the board once the first screen is up. If that fails, opening the board tries again and says so. */
export function BoardPreloader() {
  useEffect(() => {
    const timer = setTimeout(() => fetchBoard().catch(() => {}), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
