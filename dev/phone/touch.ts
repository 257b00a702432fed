const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, but a swipe on a phone does not end in a tap. */
export function simulateTouch(): void {
  let pressPoint = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ x, y }) => (pressPoint = { x, y }),
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(
        event.x - pressPoint.x,
        event.y - pressPoint.y,
      );
      if (isPointerClick && distance > MAX_TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
