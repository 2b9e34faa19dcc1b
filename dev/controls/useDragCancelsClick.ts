import { useEffect } from 'react';

const TOUCH_SLOP_PX = 10;

/** A phone cancels a press once it becomes a drag. A browser still clicks what the mouse dragged. */
export function useDragCancelsClick(): void {
  useEffect(() => {
    if (typeof document === 'undefined') return;
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let start = { x: 0, y: 0 };

    function cancelAfterDrag(event: MouseEvent): void {
      const isPointerClick = event.detail > 0;
      const distancePx = Math.hypot(event.x - start.x, event.y - start.y);
      if (isPointerClick && distancePx > TOUCH_SLOP_PX) event.stopPropagation();
    }

    document.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), options);
    document.addEventListener('click', cancelAfterDrag, options);
    return () => controller.abort();
  }, []);
}
