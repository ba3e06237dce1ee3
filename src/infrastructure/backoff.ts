const LONGEST_MS = 30_000;

/** How long to wait after so many failures. It is partly random, so that phones do not all come back at once. */
export const backoffMs = (firstMs: number, failures: number) =>
  Math.min(LONGEST_MS, firstMs * 2 ** failures) * (0.5 + Math.random() / 2);
