declare function setProcessTimeZone(timeZone: string): void;

/** Sets the device's IANA time zone until the test ends. The default is Asia/Kuala_Lumpur. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
