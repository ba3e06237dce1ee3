import assert from 'node:assert/strict';
import type { Project } from '@meokjul/domain/projects';
import WebSocket from 'ws';
import type { Person } from '../../dev/server/people';
import {
  messageCourier,
  messageParcel,
} from '../../src/features/chat/client/courier';
import { visitRoom } from '../../src/features/chat/client/room';
import type { Timeline } from '../../src/features/chat/client/timeline';
import { createQueryClient } from '../../src/infrastructure/cache/queryClient';
import { createApi } from '../../src/infrastructure/http/api';
import { createSend, type Send } from '../../src/infrastructure/http/send';
import {
  openOutbox,
  type Outbox,
} from '../../src/infrastructure/outbox/outbox';
import { createSession } from '../../src/infrastructure/session/session';
import { createConnection } from '../../src/infrastructure/socket/connection';
import { phoneMemory } from './phoneMemory';

const ACKNOWLEDGED_WITHIN_MS = 1000;

/** The app's own session, connection, outbox and chat client with one room open, on a link that can be damaged. */
export async function openChatPhone(
  person: Person,
  project: Project,
  pickServer: () => string,
) {
  const send: Send = (...request) => createSend(pickServer())(...request);
  const session = createSession(send, {
    read: async () => null,
    async write() {},
    async clear() {},
  });
  await session.begin(await person.signIn());

  let socket: WebSocket;
  let acknowledgementsToDrop = 0;
  const suffered = { droppedAcknowledgements: 0, closeCodes: [] as number[] };

  class Link extends WebSocket {
    emit(event: string, ...details) {
      if (event === 'close') {
        suffered.closeCodes.push(details[0]);
      } else if (
        event === 'message' &&
        acknowledgementsToDrop > suffered.droppedAcknowledgements &&
        JSON.parse(details[0]).message?.senderId === person.id
      ) {
        suffered.droppedAcknowledgements++;
        return true;
      }
      return super.emit(event, ...details);
    }
  }

  const connection = createConnection(
    '',
    path => (socket = new Link(pickServer().replace('http', 'ws') + path)),
    session,
  );
  const queryClient = createQueryClient();
  const visit = visitRoom(
    { api: createApi(send, session), connection, queryClient },
    project.roomId,
  );
  const timeline = () =>
    queryClient.getQueryData<Timeline>(visit.query.queryKey) ?? {
      messages: [],
      reads: [],
    };

  // Whatever a screen could ever have shown must be an unbroken run that never steps back.
  const glitches: number[][] = [];
  let newest = 0;
  queryClient.getQueryCache().subscribe(() => {
    const { messages } = timeline();
    const top = messages[0]?.seq ?? 0;
    if (
      top < newest ||
      messages.some(({ seq }, place) => seq !== top - place)
    ) {
      glitches.push([newest, top, messages.length]);
    }
    newest = top;
  });

  const memory = phoneMemory();
  let outbox: Outbox;
  async function launch() {
    outbox = await openOutbox(person.id, memory);
    const stops = [
      visit.follow(),
      connection.listen(frame => frame.type === 'ready' && outbox.wake()),
      outbox.deliver(
        'chat',
        messageCourier(
          connection,
          person.id,
          assert.fail,
          ACKNOWLEDGED_WITHIN_MS,
        ),
      ),
      connection.run(() => {}),
    ];
    return () => {
      stops.forEach(stop => stop());
      return outbox.close();
    };
  }
  let quit = await launch();

  const written: string[] = [];
  return {
    person,
    session,
    connection,
    visit,
    timeline,
    written,
    suffered,
    glitches,
    isLoading: () => queryClient.isFetching() > 0,
    unsent: () => outbox.store.getState(),
    write(text: string) {
      return outbox.add(
        messageParcel(String(written.push(text)), project, { text }),
      );
    },
    cutSocket: () => socket.terminate(),
    dropAcknowledgement: () => acknowledgementsToDrop++,
    async restart() {
      await quit();
      quit = await launch();
    },
    quit: () => quit(),
  };
}
