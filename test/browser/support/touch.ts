import type {Locator} from '@playwright/test';

interface Offset {
  x: number;
  y: number;
}

const STEP_COUNT = 10;

/** Sends real touch events. Each finger goes `from` and `to` offsets from the target's center. */
export async function moveFingers(
  target: Locator,
  fingers: {from: Offset; to: Offset}[],
  {holdMs = 0, beforeRelease = async () => {}} = {},
) {
  await target.tap({trial: true});
  const page = target.page();
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getPoints = (progress: number) =>
    fingers.map(({from, to}, id) => ({
      id,
      x: box.x + box.width / 2 + from.x + (to.x - from.x) * progress,
      y: box.y + box.height / 2 + from.y + (to.y - from.y) * progress,
    }));

  // Not awaited, so that a busy machine cannot turn a swipe into a long press.
  const touchStart = session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getPoints(0),
  });
  if (holdMs > 0) {
    await touchStart;
    await page.waitForTimeout(holdMs);
  }
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getPoints(step / STEP_COUNT),
    });
  }
  await beforeRelease();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function dragBy(
  target: Locator,
  to: Offset,
  options?: Parameters<typeof moveFingers>[2],
) {
  return moveFingers(target, [{from: {x: 0, y: 0}, to}], options);
}
