/** Provided by `timeZoneEnvironment.js`, because Jest's own `process.env` is only a copy. */
declare const setProcessTimeZone: (timeZone: string) => void;

/** Switches the device's time zone until the end of the current logic test (`*.test.ts`). */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
