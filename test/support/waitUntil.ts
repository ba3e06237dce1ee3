import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;

/** Polls until `check` gives something truthy, and gives that. */
export async function waitUntil<Value>(
  check: () => Value | Promise<Value>,
  what: string,
) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await check();
    if (value) {
      return value;
    }
    await sleep(15);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
