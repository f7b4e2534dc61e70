const HOLD_MS = 500;
const SLOP_PX = 10;

/** In a browser: a held finger, a held mouse button or a right click, each reported once. */
export function listenForLongPress(element: HTMLElement, report: (x: number, y: number) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let down: PointerEvent | undefined;
  let reported = false;
  const cancel = (): void => clearTimeout(timer);

  function fire({ clientX, clientY }: MouseEvent): void {
    cancel();
    if (reported) return;
    reported = true;
    const { left, top } = element.getBoundingClientRect();
    report(clientX - left, clientY - top);
  }

  element.addEventListener('pointerdown', (event) => {
    cancel();
    [down, reported] = [event, false];
    if (event.isPrimary && event.button === 0) timer = setTimeout(() => fire(event), HOLD_MS);
  });
  element.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (down && Math.hypot(clientX - down.clientX, clientY - down.clientY) > SLOP_PX) cancel();
  });
  element.addEventListener('contextmenu', (event) => {
    event.preventDefault();
    fire(event);
  });
  // Lifting the finger would otherwise click whatever has opened beneath it.
  element.addEventListener('touchend', (event) => reported && event.cancelable && event.preventDefault());
  for (const name of ['pointerup', 'pointercancel', 'pointerleave']) element.addEventListener(name, cancel);
}
