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

const TIME_LIMIT_MS = 120_000;

export function createThreads(): Threads {
  const pool = new Piscina({
    filename: new URL('./thread.mjs', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
  return {
    run: (module, input) =>
      pool.run(
        { module: module.href, input },
        { signal: AbortSignal.timeout(TIME_LIMIT_MS) },
      ),
    stop: () => pool.destroy(),
  };
}
