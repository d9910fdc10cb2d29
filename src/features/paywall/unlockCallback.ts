// Route params must be serializable, so the callback of the one open Paywall is held here.
let unlockCallback: (() => void) | undefined;

export function setUnlockCallback(callback: (() => void) | undefined): void {
  unlockCallback = callback;
}

export function getUnlockCallback(): (() => void) | undefined {
  return unlockCallback;
}
