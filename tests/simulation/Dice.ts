import { createHash } from 'node:crypto';
import { derivedId } from '@sales-crm/core/changes/ids';

/** Every choice of one history, from its seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  below(bound: number) {
    return createHash('md5').update(`${this.seed}/${this.rolls++}`).digest().readUInt32BE() % bound;
  }

  percent(chance: number) {
    return this.below(100) < chance;
  }

  pick<Value>(values: readonly Value[]) {
    return values[this.below(values.length || 1)];
  }

  readonly id = () => derivedId(`${this.seed}/${this.rolls++}`);

  /** A text that is typed nowhere else, by which an edit's fate can be traced. */
  token() {
    return `typed-${this.rolls++}.`;
  }
}
