/** Sets the process time zone until the current test ends. Available in the `node` project. */
declare function setTimeZone(timeZone: string): void;
