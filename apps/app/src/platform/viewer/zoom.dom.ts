const MIN_ZOOM = 0.4;
/** Shows the smallest lettering of an A0 plan on a phone. */
const MAX_ZOOM = 40;
const MAX_WHEEL_DELTA = 25;

export const ZOOM_PROPERTY = '--zoom';

interface Point {
  x: number;
  y: number;
}

/**
 * Scales the first child of `scroller`, whose width depends on `ZOOM_PROPERTY`. The content under
 * `anchor` stays in place. The default anchor is the centre.
 */
export function zoomContent(scroller: HTMLElement, factor: number, anchor?: Point): void {
  const content = scroller.firstElementChild;
  if (!content) return;
  const frame = scroller.getBoundingClientRect();
  const { x, y } = anchor ?? { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  const zoom = Number(scroller.style.getPropertyValue(ZOOM_PROPERTY) || 1) * factor;

  const before = content.getBoundingClientRect();
  scroller.style.setProperty(ZOOM_PROPERTY, String(Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM)));
  const after = content.getBoundingClientRect();
  const scale = after.width / before.width;
  scroller.scrollBy(after.x + (x - before.x) * scale - x, after.y + (y - before.y) * scale - y);
}

function readPinch({ touches }: TouchEvent): { center: Point; distance: number } | null {
  const [first, second] = touches;
  if (!first || !second) return null;
  return {
    center: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
    distance: Math.max(
      1,
      Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    ),
  };
}

/** Adds pinch and wheel zoom, and panning with the mouse. One finger scrolls natively. */
export function attachZoomGestures(scroller: HTMLElement, zoomsOnWheel: boolean): () => void {
  let previousPinch: ReturnType<typeof readPinch> = null;

  function handleTouch(event: TouchEvent): void {
    const pinch = readPinch(event);
    if (pinch && event.cancelable) event.preventDefault();
    if (pinch && previousPinch && event.type === 'touchmove') {
      const { center, distance } = previousPinch;
      zoomContent(scroller, pinch.distance / distance, center);
      scroller.scrollBy(center.x - pinch.center.x, center.y - pinch.center.y);
    }
    previousPinch = pinch;
  }

  function handleWheel(event: WheelEvent): void {
    // A pinch on a touchpad arrives as a wheel event with the control key.
    if (!zoomsOnWheel && !event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    const delta = Math.min(Math.max(event.deltaY, -MAX_WHEEL_DELTA), MAX_WHEEL_DELTA);
    zoomContent(scroller, Math.exp(-delta / 100), { x: event.clientX, y: event.clientY });
  }

  function handleMouseMove(event: MouseEvent): void {
    // The scroller itself is the target while its scrollbar is dragged.
    if (event.buttons === 1 && event.target !== scroller)
      scroller.scrollBy(-event.movementX, -event.movementY);
  }

  const listeners = new AbortController();
  const options = { signal: listeners.signal, passive: false };
  scroller.addEventListener('touchstart', handleTouch, options);
  scroller.addEventListener('touchmove', handleTouch, options);
  scroller.addEventListener('touchend', handleTouch, options);
  scroller.addEventListener('wheel', handleWheel, options);
  scroller.addEventListener('mousemove', handleMouseMove, options);
  return () => listeners.abort();
}
