import pLimit from 'p-limit';
import { Piscina } from 'piscina';

/** Runs blocking work away from the thread that serves requests. */
export interface Threads {
  /**
   * Calls the default export of `module`. Input and result are copied; Buffers arrive as Uint8Array.
   * `preload` lists large packages that `module` imports. A new thread loads them before it registers tsx, whose hooks
   * triple their load time.
   */
  run<Task extends (input: never) => unknown>(
    module: URL,
    input: Parameters<Task>[0],
    options?: { preload?: string[] },
  ): Promise<Awaited<ReturnType<Task>>>;
  stop(): Promise<void>;
}

export function createThreads({
  count = 2,
  timeLimitMs = 120_000,
  idleMs = 60_000,
} = {}): Threads {
  const pool = new Piscina({
    filename: new URL('./thread.mjs', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: count,
    idleTimeout: idleMs,
  });
  // Tasks wait here, since the pool starts no thread for those queued behind one that dies.
  const limitConcurrency = pLimit(count);
  return {
    run: (module, input, { preload = [] } = {}) =>
      limitConcurrency(() =>
        pool.run(
          { module: module.href, input, preload },
          { signal: AbortSignal.timeout(timeLimitMs) },
        ),
      ),
    stop: () => pool.destroy(),
  };
}
