import type { CDPSession, Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch input, which the browser may take for scrolling as it would on a phone. */
export class Finger {
  private constructor(
    private readonly session: CDPSession,
    private at: Point,
  ) {}

  static async touch(page: Page, at: Point) {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
    return new Finger(session, at);
  }

  async slideTo(to: Partial<Point>, steps = 6) {
    const from = this.at;
    this.at = { ...from, ...to };
    for (let step = 1; step <= steps; step++) {
      const along = (axis: keyof Point) => from[axis] + ((this.at[axis] - from[axis]) * step) / steps;
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: along('x'), y: along('y') }],
      });
    }
  }

  async release() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** As when the system takes the touch away. */
  async cancel() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  }
}
