import {
  CLOSE_SIGNED_OUT,
  type ClientFrame,
  type ServerFrame,
} from '@meokjul/domain/socket';

const HEARTBEAT_MS = 15_000;
const ANSWER_WITHIN_MS = 6000;
const CONNECT_WITHIN_MS = 15_000;
const OPEN_AFTER_CHANGE_MS = 3000;

interface Caller {
  token(): Promise<string>;
  onFrame(frame: ServerFrame): void;
  /** Called at most once, with the token if the server turned that down. */
  onLost(refusedToken?: string): void;
}

/** One socket, from opening until it is lost. Phones never notice a dead link by themselves, so it keeps asking. */
export function dial(socket: WebSocket, { token, onFrame, onLost }: Caller) {
  let state: 'connecting' | 'open' | 'signed in' | 'ended' = 'connecting';
  let sentToken: string | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;
  const heartbeat = setInterval(
    () => state === 'signed in' && probe(),
    HEARTBEAT_MS,
  );
  const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
  const canSend = () => state === 'open' || state === 'signed in';

  function end() {
    state = 'ended';
    clearInterval(heartbeat);
    clearTimeout(deadline);
    socket.onmessage = null;
    // Android ignores a close while it is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  }

  function lose(refusedToken?: string) {
    if (state !== 'ended') {
      end();
      onLost(refusedToken);
    }
  }

  function expectAnswer(withinMs: number) {
    deadline ??= setTimeout(() => lose(), withinMs);
  }

  /** Sends the current token, unless the server has it already. */
  async function signIn() {
    try {
      const current = canSend() && (await token());
      if (current && current !== sentToken && canSend()) {
        sentToken = current;
        send({ type: 'auth', token: current });
      }
    } catch {
      lose();
    }
  }

  function probe() {
    if (state === 'signed in') {
      send({ type: 'ping' });
      expectAnswer(ANSWER_WITHIN_MS);
      signIn();
    } else if (state === 'connecting') {
      // It may have set out over a network that is gone.
      clearTimeout(deadline);
      deadline = setTimeout(() => lose(), OPEN_AFTER_CHANGE_MS);
    }
  }

  expectAnswer(CONNECT_WITHIN_MS);
  socket.onopen = () => {
    state = 'open';
    signIn();
  };
  socket.onerror = () => lose();
  socket.onclose = ({ code }) =>
    lose(code === CLOSE_SIGNED_OUT ? sentToken : undefined);
  socket.onmessage = ({ data }) => {
    const frame: ServerFrame = JSON.parse(data);
    if (frame.type === 'ready') {
      state = 'signed in';
    }
    if (state === 'signed in') {
      clearTimeout(deadline);
      deadline = undefined;
    }
    onFrame(frame);
  };

  return { send, signIn, probe, end };
}
export type Line = ReturnType<typeof dial>;
