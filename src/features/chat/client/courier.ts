import { Refusal } from '@meokjul/domain/errors';
import { Unreachable } from '../../../infrastructure/http/send';
import type { Courier, NewParcel } from '../../../infrastructure/outbox/parcel';
import type { Connection } from '../../../infrastructure/socket/connection';
import type { LocalFile } from '../../../infrastructure/files/localFiles';

const ACKNOWLEDGED_WITHIN_MS = 8000;

export interface Unsent {
  roomId: string;
  text?: string;
}

/** A text or a photo as it waits in the outbox. A room's messages leave in the order written. */
export const messageParcel = (
  clientId: string,
  { id: projectId, roomId }: { id: string; roomId: string },
  { text, photo }: { text?: string; photo?: LocalFile },
): NewParcel<Unsent> => ({
  id: clientId,
  kind: 'chat',
  lane: roomId,
  projectId,
  excerpt: text ?? '',
  body: { roomId, text },
  photos: photo && [{ key: clientId, file: photo }],
});

/** Delivers the outbox's messages over the socket. Where no answer comes, the outbox sends again under the same clientId. */
export const messageCourier = (
  connection: Connection,
  senderId: string,
  upload: Courier['upload'],
  patienceMs = ACKNOWLEDGED_WITHIN_MS,
): Courier<Unsent> => ({
  photoKind: 'chat_image',
  upload,
  send({ id: clientId, body }, [imageId]) {
    let stopWaiting = () => {};
    return new Promise<void>((resolve, reject) => {
      const giveUp = () => reject(new Unreachable());
      const timer = setTimeout(() => {
        connection.wake();
        giveUp();
      }, patienceMs);
      const stopWatching = connection.ready.subscribe(giveUp);
      const stopListening = connection.listen(frame => {
        if (frame.type === 'error' && frame.clientId === clientId) {
          reject(new Refusal(frame.code, frame.fields));
        } else if (
          frame.type === 'message.new' &&
          frame.message.clientId === clientId &&
          frame.message.senderId === senderId
        ) {
          resolve();
        }
      });
      stopWaiting = () => {
        clearTimeout(timer);
        stopWatching();
        stopListening();
      };
      if (
        !connection.send({ type: 'message.send', clientId, imageId, ...body })
      ) {
        giveUp();
      }
    }).finally(() => stopWaiting());
  },
});
