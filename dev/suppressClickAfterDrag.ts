const DRAG_THRESHOLD = 20;

/** A phone cancels a press when a swipe starts, whereas a browser still clicks when the mouse is released. */
export function suppressClickAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), {
    capture: true,
  });
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_THRESHOLD) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
