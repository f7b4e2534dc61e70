/** Browsers give only magnetic north, which would store a wrong direction as if it were true. */
export function watchHeading(): () => void {
  return () => undefined;
}
