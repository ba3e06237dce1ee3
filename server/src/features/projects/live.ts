import { isStaff } from '@meokjul/domain/accounts';
import type { Context } from '../../infrastructure/context';
import type { SocketHub } from '../../infrastructure/sockets/hub';
import { customersOf } from './members';

/** Tells staff and a project's customers, as they are at that moment, that it changed. */
export function live(hub: SocketHub, { db }: Context) {
  hub.onEvent('project.changed', async event => {
    const peers = hub.peers();
    const customers =
      peers.length > 0 ? await customersOf(db, event.projectId) : [];
    for (const peer of peers) {
      if (isStaff(peer.actor) || customers.includes(peer.actor.id)) {
        peer.send(event);
      }
    }
  });
}
