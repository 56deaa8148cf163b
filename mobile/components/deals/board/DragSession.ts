import type { ListedDeal } from '@sales-crm/core/deals/queries';
import { edgeAt, targetAt, turned, type BoardLayout, type DropTarget, type Point } from './geometry';

const FIRST_TURN_MS = 300;
const NEXT_TURN_MS = 800;
/** A card lifted near an edge turns the board only once it has been carried this far. */
const CARRY_DISTANCE = 12;

export interface Drag {
  deal: ListedDeal;
  target: DropTarget;
  /** How far the board had scrolled when the card was lifted. */
  liftedAt: number;
}

export interface DragBoard {
  layout: BoardLayout;
  scrollTo(offset: number): void;
  onDrop(deal: ListedDeal, target: NonNullable<DropTarget>): void;
}

/** Follows one finger over the board: which card it holds, what lies under it, and when the board should turn. */
export class DragSession {
  private board?: DragBoard;
  private touched: ListedDeal | null = null;
  private drag: Drag | null = null;
  private origin: Point = { x: 0, y: 0 };
  private finger = this.origin;
  private scrolled = 0;
  private edge = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onChange: (drag: Drag | null) => void) {}

  attach(board: DragBoard) {
    this.board = board;
  }

  isHeld = () => this.drag !== null;

  /** Cards say when they are under the finger, which spares the board measuring them. */
  touch = (deal: ListedDeal) => {
    this.touched = deal;
  };

  lift = (x: number, y: number) => {
    if (!this.touched) return;
    this.origin = this.finger = { x, y };
    this.show({ deal: this.touched, target: null, liftedAt: this.scrolled });
  };

  carry = (x: number, y: number) => {
    if (!this.drag || !this.board) return;
    const isStill = this.finger === this.origin && Math.hypot(x - this.origin.x, y - this.origin.y) < CARRY_DISTANCE;
    if (isStill) return;
    this.finger = { x, y };
    this.aim();
    const edge = edgeAt(this.finger, this.board.layout);
    if (edge === this.edge) return;
    this.edge = edge;
    clearTimeout(this.timer);
    if (edge !== 0) this.timer = setTimeout(this.turn, FIRST_TURN_MS);
  };

  scroll(offset: number) {
    this.scrolled = offset;
    if (this.finger !== this.origin) this.aim();
  }

  /** `isReleased` is false when the system took the touch away, as for an incoming call. */
  end = (isReleased: boolean) => {
    const { drag } = this;
    clearTimeout(this.timer);
    this.edge = 0;
    this.touched = null;
    if (!drag) return;
    this.show(null);
    if (isReleased && drag.target !== null) this.board?.onDrop(drag.deal, drag.target);
  };

  private turn = () => {
    this.board?.scrollTo(turned(this.scrolled, this.edge, this.board.layout));
    this.timer = setTimeout(this.turn, NEXT_TURN_MS);
  };

  private aim() {
    if (!this.drag || !this.board) return;
    const target = targetAt(this.finger, this.scrolled, this.board.layout);
    if (target !== this.drag.target) this.show({ ...this.drag, target });
  }

  private show(drag: Drag | null) {
    this.drag = drag;
    this.onChange(drag);
  }
}
