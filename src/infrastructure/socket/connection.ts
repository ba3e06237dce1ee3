import {
  CLOSE_SIGNED_OUT,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@meokjul/domain/socket';
import type { Session } from '../session/session';

const HEARTBEAT_MS = 15_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** The app's one socket. While it runs it signs in, renews its token and reconnects by itself. */
export function createConnection(
  serverUrl: string,
  openSocket: (url: string) => WebSocket,
  session: Session,
) {
  const listeners = new Set<(frame: ServerFrame) => void>();

  /** Connects, and returns the way to stop. `onResume` runs when it is back after a gap. */
  function run(onResume: () => void) {
    let failures = 0;
    let refused: string | undefined;
    let abandon = () => {};

    function connect() {
      const socket = openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
      const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
      let sentToken: string | undefined;
      let heard = false;
      let abandoned = false;

      async function signIn() {
        const token = await session.token(refused);
        if (token !== sentToken && !abandoned) {
          sentToken = token;
          send({ type: 'auth', token });
        }
      }

      function retry() {
        if (abandoned) {
          return;
        }
        abandon();
        const ceiling = Math.min(
          LONGEST_RETRY_MS,
          FIRST_RETRY_MS * 2 ** failures++,
        );
        const timer = setTimeout(connect, ceiling * (0.5 + Math.random() / 2));
        abandon = () => clearTimeout(timer);
      }

      // Phones never notice a dead link by themselves.
      const heartbeat = setInterval(() => {
        if (!heard) {
          return retry();
        }
        heard = false;
        send({ type: 'ping' });
        signIn().catch(retry);
      }, HEARTBEAT_MS);

      abandon = () => {
        abandoned = true;
        clearInterval(heartbeat);
        socket.onmessage = null;
        // Android ignores a close while it is still connecting.
        socket.onopen = () => socket.close();
        socket.close();
      };
      socket.onopen = () => signIn().catch(retry);
      socket.onerror = retry;
      socket.onclose = ({ code }) => {
        refused = code === CLOSE_SIGNED_OUT ? sentToken : refused;
        retry();
      };
      socket.onmessage = ({ data }) => {
        const frame: ServerFrame = JSON.parse(data);
        heard = true;
        if (frame.type === 'ready' && failures > 0) {
          failures = 0;
          onResume();
        }
        listeners.forEach(listener => listener(frame));
      };
    }

    connect();
    return () => abandon();
  }

  return {
    run,
    /** Hears every frame, and returns the way to stop. */
    listen(listener: (frame: ServerFrame) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
export type Connection = ReturnType<typeof createConnection>;
