import type { CDPSession, Locator, Page } from '@playwright/test';

import { dragFinger, type Point } from './touchInput';

const POINTS_PER_SECOND = 48;
const MAX_SWIPE_DISTANCE = 300;

/** Operates the Timeline by touch, at its default zoom. */
export class TimelinePage {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async getPlayheadSec(): Promise<number> {
    const [minutes, seconds] = (await this.page.getByTestId('timecode').inputValue()).split(':');
    return Number(minutes) * 60 + Number(seconds);
  }

  /** The point of a lane, below its name, that shows `positionSec`. */
  async getLanePoint(laneIndex: number, positionSec: number): Promise<Point> {
    const { x, y, width, height } = (await this.page
      .getByTestId('lane')
      .nth(laneIndex)
      .boundingBox())!;
    const offsetSec = positionSec - (await this.getPlayheadSec());
    return { x: x + width / 2 + offsetSec * POINTS_PER_SECOND, y: y + height * 0.7 };
  }

  async getLoopStripPoint(positionSec: number): Promise<Point> {
    const { y } = (await this.page.getByTestId('timeline').boundingBox())!;
    return { x: (await this.getLanePoint(0, positionSec)).x, y: y + 8 };
  }

  async tapLane(laneIndex: number, positionSec: number): Promise<void> {
    const { x, y } = await this.getLanePoint(laneIndex, positionSec);
    await this.page.touchscreen.tap(x, y);
  }

  /** The name also matches with a state after it, as in "Fade, On". */
  getButton(name: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) }).last();
  }

  async tapButton(name: string): Promise<void> {
    await this.getButton(name).tap();
  }

  async tapSwitch(name: string): Promise<void> {
    await this.page.getByRole('switch', { name }).tap();
  }

  /** Swipes along the ruler until the playhead is within half a second of `positionSec`. */
  async scrubNear(positionSec: number): Promise<void> {
    const { y, width, height } = (await this.page.getByTestId('timeline').boundingBox())!;
    const rulerY = y + height - 12;
    for (;;) {
      const offsetSec = positionSec - (await this.getPlayheadSec());
      if (Math.abs(offsetSec) < 0.5) return;
      const distance = Math.min(Math.abs(offsetSec) * POINTS_PER_SECOND, MAX_SWIPE_DISTANCE);
      const halfOffset = (Math.sign(offsetSec) * distance) / 2;
      await dragFinger(
        this.session,
        { x: width / 2 + halfOffset, y: rulerY },
        { x: width / 2 - halfOffset, y: rulerY },
      );
    }
  }
}
