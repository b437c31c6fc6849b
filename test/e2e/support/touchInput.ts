import { setTimeout } from 'node:timers/promises';

import type { CDPSession } from '@playwright/test';

export type Point = { x: number; y: number };

const MOVE_COUNT = 8;
/** A finger that rests this long before it lifts starts no fling, which would cancel the next tap. */
const REST_MS = 120;
const LONG_PRESS_MS = 900;

export async function sendTouch(
  session: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  points: Point[] = [],
): Promise<void> {
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Puts one finger down for each path, and moves it to the path's end without lifting it. */
export async function moveFingers(session: CDPSession, paths: [Point, Point][]): Promise<void> {
  for (let index = 0; index <= MOVE_COUNT; index++) {
    const points = paths.map(([from, to]) => ({
      x: from.x + ((to.x - from.x) * index) / MOVE_COUNT,
      y: from.y + ((to.y - from.y) * index) / MOVE_COUNT,
    }));
    await sendTouch(session, index === 0 ? 'touchStart' : 'touchMove', points);
  }
}

export async function dragAndHold(session: CDPSession, from: Point, to: Point): Promise<void> {
  await moveFingers(session, [[from, to]]);
  await setTimeout(REST_MS);
  await sendTouch(session, 'touchMove', [{ x: to.x, y: to.y + 1 }]);
}

export async function dragFinger(session: CDPSession, from: Point, to: Point): Promise<void> {
  await dragAndHold(session, from, to);
  await sendTouch(session, 'touchEnd');
}

export async function pressAndHold(session: CDPSession, point: Point): Promise<void> {
  await sendTouch(session, 'touchStart', [point]);
  await setTimeout(LONG_PRESS_MS);
  await sendTouch(session, 'touchEnd');
}

/** Moves two fingers, side by side around `centre`, from one distance apart to another. */
export async function pinchFingers(
  session: CDPSession,
  { x, y }: Point,
  fromDistance: number,
  toDistance: number,
): Promise<void> {
  const paths = [-0.5, 0.5].map((side): [Point, Point] => [
    { x: x + side * fromDistance, y },
    { x: x + side * toDistance, y },
  ]);
  await moveFingers(session, paths);
  await sendTouch(session, 'touchEnd');
}
