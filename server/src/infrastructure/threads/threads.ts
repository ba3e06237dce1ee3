import pLimit from 'p-limit';
import { Piscina } from 'piscina';

/** Runs blocking work away from the thread that serves requests. */
export interface Threads {
  /** Calls the default export of `module`. Input and result are copied; Buffers arrive as Uint8Array. */
  run<Task extends (input: never) => unknown>(
    module: URL,
    input: Parameters<Task>[0],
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
  const inTurn = pLimit(count);
  return {
    run: (module, input) =>
      inTurn(() =>
        pool.run(
          { module: module.href, input },
          { signal: AbortSignal.timeout(timeLimitMs) },
        ),
      ),
    stop: () => pool.destroy(),
  };
}
