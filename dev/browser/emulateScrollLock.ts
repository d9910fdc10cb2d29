const LONG_PRESS_DURATION_MS = 500;

function findScrollView(event: Event): Element | undefined {
  return event
    .composedPath()
    .filter((target) => target instanceof Element)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
}

/**
 * On a phone, a drag that activates inside a scroll view cancels the scroll and the press of the same touch.
 * A browser decides both when the touch starts, so this cancels them once `scrollEnabled` has become false.
 */
export function emulateScrollLock(): void {
  let listeners = new AbortController();

  function trackPointer(pointerDown: PointerEvent): void {
    listeners.abort();
    listeners = new AbortController();
    const options = { capture: true, passive: false, signal: listeners.signal };
    const scrollView = findScrollView(pointerDown);
    if (!scrollView) return;
    const isLocked = (): boolean => getComputedStyle(scrollView).overflowY === 'hidden';
    let wasLockedAtRelease = false;

    function preventWhileLocked(event: Event): void {
      if (isLocked()) event.preventDefault();
    }

    function recordRelease(): void {
      wasLockedAtRelease = isLocked();
    }

    // A click from the keyboard has a `detail` of 0.
    function cancelClick(event: MouseEvent): void {
      if (wasLockedAtRelease && event.detail > 0) event.stopPropagation();
    }

    // Emulated touch ends even a long-press with a tap, which would dismiss the menu that it opened.
    function cancelTap(event: Event): void {
      const isLongPress = event.timeStamp - pointerDown.timeStamp >= LONG_PRESS_DURATION_MS;
      if (wasLockedAtRelease || isLongPress) event.preventDefault();
    }

    // Touch events keep their target even after a virtualized list has removed it from the document.
    pointerDown.target?.addEventListener('touchmove', preventWhileLocked, options);
    pointerDown.target?.addEventListener('touchend', cancelTap, options);
    window.addEventListener('contextmenu', preventWhileLocked, options);
    window.addEventListener('pointerup', recordRelease, options);
    window.addEventListener('click', cancelClick, options);
  }

  window.addEventListener('pointerdown', trackPointer, { capture: true });
}
