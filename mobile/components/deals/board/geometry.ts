export const GUTTER = 16;
export const COLUMN_GAP = 10;
export const DROP_ZONE_HEIGHT = 84;

const EDGE_WIDTH = 44;
const NARROWEST_COLUMN = 250;
const WIDEST_COLUMN = 320;
/** How much of the next column shows, to say that there is one. */
const PEEK = 44;

export interface Point {
  x: number;
  y: number;
}

export interface BoardLayout {
  width: number;
  height: number;
  columns: number;
  /** From one column's left edge to the next one's. */
  step: number;
}

/** A phone shows one column and the edge of the next; a wide window shares its width among them all. */
export function layOut(width: number, height: number, columns: number): BoardLayout {
  const alone = Math.min(width - GUTTER - COLUMN_GAP - PEEK, WIDEST_COLUMN);
  const shared = (width - 2 * GUTTER + COLUMN_GAP) / columns - COLUMN_GAP;
  const columnWidth = width > 2 * WIDEST_COLUMN ? Math.max(shared, NARROWEST_COLUMN) : alone;
  return { width, height, columns, step: Math.floor(columnWidth) + COLUMN_GAP };
}

/** A column by its position, one of the two closing zones, or nowhere. */
export type DropTarget = number | 'won' | 'lost' | null;

export function targetAt({ x, y }: Point, scrolled: number, { width, height, columns, step }: BoardLayout): DropTarget {
  if (x < 0 || x > width || y < 0 || y > height) return null;
  if (y > height - DROP_ZONE_HEIGHT) return x < width / 2 ? 'lost' : 'won';
  const column = Math.floor((x + scrolled - GUTTER + COLUMN_GAP / 2) / step);
  return Math.min(Math.max(column, 0), columns - 1);
}

/** Which way a finger resting here turns the board. */
export function edgeAt({ x, y }: Point, { width, height }: BoardLayout) {
  if (y < 0 || y > height - DROP_ZONE_HEIGHT) return 0;
  return x < EDGE_WIDTH ? -1 : x > width - EDGE_WIDTH ? 1 : 0;
}

/** The offset one column on. The last offset is seldom a whole number of columns, so rounding leans into the turn. */
export function turned(scrolled: number, direction: number, { columns, step }: BoardLayout) {
  const column = direction > 0 ? Math.floor(scrolled / step + 0.1) + 1 : Math.ceil(scrolled / step - 0.1) - 1;
  return Math.min(Math.max(column, 0), columns - 1) * step;
}

/** How many columns, from the first, have come into view. */
export const columnsReached = (scrolled: number, { width, step }: BoardLayout) =>
  Math.ceil((scrolled + width - GUTTER) / step);
