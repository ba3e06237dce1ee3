import { useEffect } from 'react';
import { useOutbox, useService, useUser } from '../../../infrastructure';
import { uploader } from '../../media';
import { watchRooms } from '../client/background';
import { messageCourier } from '../client/courier';
import { chatServices } from './services';

/** Sends waiting messages and keeps unread counts current, whichever screen is open. */
export function useChatDelivery() {
  const services = useService(chatServices);
  const upload = useService(uploader);
  const outbox = useOutbox();
  const { id } = useUser();
  useEffect(() => watchRooms(services), [services]);
  useEffect(
    () =>
      outbox.deliver('chat', messageCourier(services.connection, id, upload)),
    [outbox, services, id, upload],
  );
}
