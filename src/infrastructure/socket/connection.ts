import {
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@meokjul/domain/socket';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../backoff';
import type { Session } from '../session/session';
import { dial, type Line } from './line';

const FIRST_RETRY_MS = 500;

/** The app's one socket. While it runs it signs in, renews its token and reconnects by itself. */
export function createConnection(
  serverUrl: string,
  openSocket: (url: string) => WebSocket,
  session: Session,
) {
  const ready = createStore(() => false);
  const listeners = new Set<(frame: ServerFrame) => void>();
  const standing = new Set<{ frame: ClientFrame; name: string }>();
  let running: { onResume(): void } | undefined;
  let line: Line | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let interrupted = false;
  let refusedToken: string | undefined;

  /** Whether the frame left. That it arrived is known only from its answer. */
  function send(frame: ClientFrame) {
    if (ready.getState()) {
      line?.send(frame);
    }
    return ready.getState();
  }

  function hangUp() {
    clearTimeout(retry);
    line?.end();
    line = undefined;
    interrupted = true;
    ready.setState(false);
  }

  function hear(frame: ServerFrame) {
    // A renewed token is answered with `ready` too.
    if (frame.type === 'ready' && !ready.getState()) {
      failures = 0;
      ready.setState(true);
      standing.forEach(request => send(request.frame));
      if (interrupted) {
        running?.onResume();
      }
    }
    listeners.forEach(listener => listener(frame));
  }

  function connect() {
    clearTimeout(retry);
    line = dial(openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH), {
      token() {
        const refused = refusedToken;
        refusedToken = undefined;
        return session.token(refused);
      },
      onFrame: hear,
      onLost(refused) {
        hangUp();
        refusedToken = refused ?? refusedToken;
        retry = setTimeout(connect, backoffMs(FIRST_RETRY_MS, failures++));
      },
    });
  }

  return {
    /** Whether it is connected and signed in. */
    ready,
    send,

    /** Connects as the signed-in user, and returns the way to stop. `onResume` runs when it is back after a gap. */
    run(onResume: () => void) {
      const thisRun = (running = { onResume });
      const userId = session.store.getState().signIn?.user.id;
      const unsubscribe = session.store.subscribe(({ signIn }) =>
        signIn?.user.id === userId ? line?.signIn() : stop(),
      );
      function stop() {
        unsubscribe();
        if (running === thisRun) {
          running = undefined;
          hangUp();
        }
      }
      hangUp();
      failures = 0;
      interrupted = false;
      connect();
      return stop;
    },

    /** For when the link may have changed: tests the socket, or connects without waiting out the backoff. */
    wake() {
      failures = 0;
      if (line) {
        line.probe();
      } else if (running) {
        connect();
      }
    },

    /** Sends a frame now and after every reconnection. Once nobody needs it any more, `undo` is sent. */
    keepUp(frame: ClientFrame, undo?: ClientFrame) {
      const request = { frame, name: JSON.stringify(frame) };
      standing.add(request);
      send(frame);
      return () => {
        standing.delete(request);
        if (undo && ![...standing].some(({ name }) => name === request.name)) {
          send(undo);
        }
      };
    },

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
