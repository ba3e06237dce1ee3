const MOST_UNFINISHED = 256;

interface Source {
  pause(): void;
  resume(): void;
}

/**
 * Runs one socket's work in the order it came, and stops reading the socket while too much waits.
 * A run of work with the same `lane` is started in order without waiting for each to finish.
 * Work must not reject.
 */
export function createTurns(source: Source) {
  const waiting: { lane?: string; work(): Promise<void> }[] = [];
  let running = 0;
  let openLane: string | undefined;
  let paused = false;

  function advance() {
    for (let next = waiting[0]; next; next = waiting[0]) {
      if (running > 0 && (!next.lane || next.lane !== openLane)) {
        break;
      }
      waiting.shift();
      openLane = next.lane;
      running++;
      next.work().then(finish);
    }
    if (paused !== running + waiting.length >= MOST_UNFINISHED) {
      paused = !paused;
      source[paused ? 'pause' : 'resume']();
    }
  }

  function finish() {
    running--;
    advance();
  }

  return (lane: string | undefined, work: () => Promise<void>) => {
    waiting.push({ lane, work });
    advance();
  };
}
