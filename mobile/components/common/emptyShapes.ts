import { colors } from '../../theme/theme';

export const EMPTY_SIZE = { width: 160, height: 112 };

export interface Shape {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
  fill: string;
  stroke?: string;
}

const card = (x: number, y: number, lineWidth: number): Shape[] => [
  { x, y, width: 100, height: 30, rx: 10, fill: colors.white, stroke: colors.panel },
  { x: x + 12, y: y + 12, width: lineWidth, height: 6, rx: 3, fill: colors.panel },
];

/** An empty state's picture, from the back: a disc and two blank cards. On a phone each slides in from `slide` points away. */
export const emptyLayers: { shapes: Shape[]; slide: number }[] = [
  { shapes: [{ x: 26, y: 2, width: 108, height: 108, rx: 54, fill: colors.tint }], slide: 0 },
  { shapes: card(30, 22, 52), slide: 18 },
  { shapes: card(18, 60, 40), slide: -16 },
];
