import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const POSTGRES_PORT = 5432;

/** Stands on loopback between a server and one of its services, so that a test can take that service away. */
export async function openRelay(serviceUrl: string) {
  const service = new URL(serviceUrl);
  const callers = new Set<Socket>();
  let kept: Socket[] | undefined;

  function putThrough(caller: Socket) {
    const far = connect({
      host: service.hostname,
      port: Number(service.port || POSTGRES_PORT),
      noDelay: true,
    });
    far.on('error', () => caller.destroy());
    caller.on('close', () => far.destroy());
    caller.pipe(far).pipe(caller);
  }

  const relay = createServer({ noDelay: true }, caller => {
    callers.add(caller);
    caller.on('error', () => {}).on('close', () => callers.delete(caller));
    return kept ? kept.push(caller) : putThrough(caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();

  return {
    url: Object.assign(new URL(service), { host: `127.0.0.1:${port}` }).href,
    /** Breaks every connection, and refuses new ones. */
    cut() {
      relay.close();
      callers.forEach(caller => caller.destroy());
    },
    /** Takes new connections and says nothing on them. Gives the growing list of those. */
    stall: () => (kept = []),
    async mend() {
      kept?.filter(caller => !caller.destroyed).forEach(putThrough);
      kept = undefined;
      if (!relay.listening) {
        await once(relay.listen(port, '127.0.0.1'), 'listening');
      }
    },
  };
}
