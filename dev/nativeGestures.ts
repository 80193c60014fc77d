const GESTURE_TARGET = '[data-testid="bookmark-row"]';
const LONG_PRESS_MS = 350;
const CLICK_SLOP = 10;

function isOnGestureTarget(event: Event): boolean {
  return (
    event.target instanceof Element &&
    event.target.closest(GESTURE_TARGET) !== null
  );
}

/**
 * On a phone, an active gesture cancels scrolling and presses. A browser does
 * neither: it would scroll under a dragged row, and click at the end of a swipe.
 */
export function emulateNativeGestures(): void {
  let press = {time: 0, x: 0, y: 0};
  addEventListener(
    'pointerdown',
    event => (press = {time: event.timeStamp, x: event.x, y: event.y}),
    true,
  );
  addEventListener(
    'touchmove',
    event => {
      if (
        event.cancelable &&
        isOnGestureTarget(event) &&
        event.timeStamp - press.time > LONG_PRESS_MS
      ) {
        event.preventDefault();
      }
    },
    {passive: false, capture: true},
  );
  addEventListener(
    'click',
    event => {
      if (
        event.detail > 0 &&
        isOnGestureTarget(event) &&
        Math.hypot(event.x - press.x, event.y - press.y) > CLICK_SLOP
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
}
