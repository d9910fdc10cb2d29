declare const setProcessTimeZone: (timeZone: string) => void;

/** Sets the IANA `timeZone` until the current test ends. Available in the `node` Jest project. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
