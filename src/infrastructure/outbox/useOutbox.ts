import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Outbox } from './outbox';
import type { Parcel } from './parcel';

export const OutboxContext = createContext<Outbox | null>(null);

/** The signed-in user's outbox. */
export function useOutbox() {
  const outbox = useContext(OutboxContext);
  if (!outbox) {
    throw new Error('Only a signed-in user has an outbox');
  }
  return outbox;
}

export const useHasDraft = (lane: string) =>
  useStore(useOutbox().drafts.store, drafts => Boolean(drafts[lane]));

/** What waits of one kind for one project, oldest first. */
export const useParcels = <Body>(kind: Parcel['kind'], projectId: string) =>
  useStore(
    useOutbox().store,
    useShallow(parcels =>
      parcels.filter(
        parcel => parcel.kind === kind && parcel.projectId === projectId,
      ),
    ),
  ) as Parcel<Body>[];
