import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const POSTGRES_PORT = 5432;

/** A TCP proxy on loopback in front of `serviceUrl`, with which a test causes an outage of that service. */
export async function openRelay(serviceUrl: string) {
  const service = new URL(serviceUrl);
  const clients = new Set<Socket>();
  let stalledClients: Socket[] | undefined;

  function forwardConnection(client: Socket) {
    const upstream = connect({
      host: service.hostname,
      port: Number(service.port || POSTGRES_PORT),
      noDelay: true,
    });
    upstream.on('error', () => client.destroy());
    client.on('close', () => upstream.destroy());
    client.pipe(upstream).pipe(client);
  }

  const relay = createServer({ noDelay: true }, client => {
    clients.add(client);
    client.on('error', () => {}).on('close', () => clients.delete(client));
    return stalledClients
      ? stalledClients.push(client)
      : forwardConnection(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();

  return {
    url: Object.assign(new URL(service), { host: `127.0.0.1:${port}` }).href,
    /** Destroys every connection, and refuses new ones. */
    disconnect() {
      relay.close();
      clients.forEach(client => client.destroy());
    },
    /** Accepts new connections without forwarding them. Returns the live array of those connections. */
    stall: () => (stalledClients = []),
    async restore() {
      stalledClients
        ?.filter(client => !client.destroyed)
        .forEach(forwardConnection);
      stalledClients = undefined;
      if (!relay.listening) {
        await once(relay.listen(port, '127.0.0.1'), 'listening');
      }
    },
  };
}
