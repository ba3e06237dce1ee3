import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const MAX_POLL_INTERVAL_MS = 16;

/** Polls `check` until it returns a truthy value, and returns that value. `description` names the condition in the timeout error. */
export async function waitUntil<Value>(
  check: () => Value | Promise<Value>,
  description: string,
) {
  const deadline = performance.now() + TIMEOUT_MS;
  let pollIntervalMs = 1;
  while (performance.now() < deadline) {
    const value = await check();
    if (value) {
      return value;
    }
    await sleep(pollIntervalMs);
    pollIntervalMs = Math.min(2 * pollIntervalMs, MAX_POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
