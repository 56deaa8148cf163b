import { ApiError } from './Api';

const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];
const POLL_MS = 10_000;

interface LoopSetting {
  /** One push and pull. */
  round(): Promise<void>;
  onFailure(error: unknown): void;
}

/** Decides when to sync: after each edit, at intervals, and with growing pauses while the server is out of reach. */
export class SyncLoop {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | null = null;
  private isWanted = false;
  private isStopped = false;
  private failures = 0;

  constructor(private readonly setting: LoopSetting) {}

  /** Syncs at once, whatever the backoff. Resolves when the round is over; never rejects. */
  readonly syncNow = () => {
    this.isWanted = true;
    return (this.running ??= this.run().finally(() => (this.running = null)));
  };

  /** Syncs unless the server is being given a rest. */
  nudge() {
    if (this.failures === 0) void this.syncNow();
  }

  async stop() {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.running;
  }

  private async run() {
    clearTimeout(this.timer);
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      try {
        await this.setting.round();
        this.failures = 0;
      } catch (error) {
        this.failures += 1;
        // Neither an ended session nor an outdated app mends itself. The outbox waits for the user.
        if (error instanceof ApiError && [401, 426].includes(error.status)) this.isStopped = true;
        this.setting.onFailure(error);
      }
    }
    const pause = this.failures === 0 ? POLL_MS : BACKOFF_MS[Math.min(this.failures, BACKOFF_MS.length) - 1];
    if (!this.isStopped) this.timer = setTimeout(this.syncNow, pause);
  }
}
