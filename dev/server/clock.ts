/** A clock that keeps ticking, and can be moved. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(moment: Date | string) {
      offset = new Date(moment).getTime() - Date.now();
    },
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    reset() {
      offset = 0;
    },
  };
}
