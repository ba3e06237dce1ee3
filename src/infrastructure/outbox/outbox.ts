import { errorStatus, Refusal } from '@meokjul/domain/errors';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../backoff';
import type { Disk } from '../storage/disk';
import { carry } from './carry';
import { createDraftStorage, openDrafts } from './drafts';
import type { Courier, NewParcel, Parcel } from './parcel';
import { shelfOf } from './shelf';

const FIRST_RETRY_MS = 1000;
/** So many failures in a row are a hiccup, and not worth the user's attention. */
const QUIET_FAILURES = 2;
/** A phone does not notice a link that dies under a request, so one with no progress for this long is begun again. */
const SILENCE_MS = 90_000;

/** The phone could not store a parcel, most likely for lack of space. */
export class NotSaved extends Error {}

/** Whether sending the same again would meet the same answer. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  errorStatus[error.code] < 500 &&
  ![401, 429].includes(errorStatus[error.code]);

/** A lane that is sending the parcel `id`, or resting after a failure to. */
interface BusyLane {
  id: string;
  kind: Parcel['kind'];
  stop: AbortController;
  resting?: boolean;
  /** Ends its rest, or an attempt that has gone silent. */
  timer?: ReturnType<typeof setTimeout>;
}

/** One user's unsent work. It is on disk before it is sent, and stays until the server acknowledges it. */
export async function openOutbox(userId: string, disk: Disk) {
  const shelf = shelfOf(userId, disk);
  const inOrder = pLimit(1);
  let closed = false;

  /** A write that may fail: at worst a step is repeated after a restart, and every step can be. */
  const enqueueWrite = async (write: () => unknown) => {
    if (!closed) {
      await inOrder(write).catch(() => {});
    }
  };

  const [loaded, drafts] = await Promise.all([
    shelf.load(),
    openDrafts(userId, disk, enqueueWrite),
  ]);
  // A submitted draft remains if the app was killed between saving its parcel and removing it.
  for (const { id, lane } of loaded) {
    if (drafts.get(lane)?.parcelId === id) {
      drafts.remove(lane);
    }
  }
  const store = createStore<Parcel[]>(() => loaded);
  const couriers = new Map<Parcel['kind'], Courier>();
  const busyLanes = new Map<string, BusyLane>();
  const unsaved = new Set<string>();
  let lastPlace = Math.max(0, ...loaded.map(({ place }) => place));

  const find = (id: string) =>
    store.getState().find(parcel => parcel.id === id);
  const update = (change: (parcels: Parcel[]) => Parcel[]) =>
    store.setState(change, true);
  const show = (id: string, change: Partial<Parcel>) =>
    update(parcels =>
      parcels.map(parcel =>
        parcel.id === id ? { ...parcel, ...change } : parcel,
      ),
    );

  function amend(id: string, change: Partial<Parcel>) {
    show(id, change);
    enqueueWrite(() => {
      const parcel = find(id);
      return parcel && shelf.save(parcel);
    });
  }

  function freeLanes(matches: (lane: BusyLane) => boolean) {
    for (const [name, lane] of [...busyLanes]) {
      if (matches(lane)) {
        busyLanes.delete(name);
        clearTimeout(lane.timer);
        lane.stop.abort();
        show(lane.id, { pct: undefined });
      }
    }
    dispatch();
  }

  async function remove(id: string) {
    const parcel = find(id);
    if (parcel) {
      update(parcels => parcels.filter(other => other !== parcel));
      const removed = enqueueWrite(() => shelf.remove(parcel));
      freeLanes(lane => lane.id === id);
      await removed;
    }
  }

  async function attempt(lane: BusyLane, courier: Courier, failures = 0) {
    const { id } = lane;
    const { signal } = lane.stop;
    function after(milliseconds: number, then: () => void) {
      clearTimeout(lane.timer);
      lane.timer = setTimeout(then, milliseconds);
    }
    function onProgress(pct: number) {
      show(id, { pct });
      after(SILENCE_MS, () => {
        show(id, { stalled: true });
        freeLanes(other => other === lane);
      });
    }
    lane.resting = false;
    try {
      await carry(find(id)!, courier, {
        signal,
        onProgress: pct => signal.aborted || onProgress(pct),
        onPhotos: photos => signal.aborted || amend(id, { photos }),
      });
      await remove(id);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (isFinal(error)) {
        amend(id, { refusal: error });
        return freeLanes(other => other === lane);
      }
      lane.resting = true;
      after(backoffMs(FIRST_RETRY_MS, failures), () =>
        attempt(lane, courier, failures + 1),
      );
      const stalled = failures >= QUIET_FAILURES || find(id)?.stalled;
      show(id, { pct: undefined, stalled });
    }
  }

  /** Starts the first parcel of every idle lane. */
  function dispatch() {
    const seen = new Set<string>();
    for (const { id, kind, lane: name, refusal } of store.getState()) {
      if (refusal || seen.has(name)) {
        continue;
      }
      seen.add(name);
      const courier = couriers.get(kind);
      if (courier && !closed && !busyLanes.has(name) && !unsaved.has(id)) {
        const lane = { id, kind, stop: new AbortController() };
        busyLanes.set(name, lane);
        attempt(lane, courier);
      }
    }
  }

  return {
    store,
    drafts,
    remove,

    /** Shows at once. Resolves when it is safe on disk, or fails with `NotSaved` and is taken out again. */
    async add<Body>({ photos = [], ...given }: NewParcel<Body>) {
      const { id } = given;
      if (closed) {
        throw new Refusal('signed_out');
      }
      if (find(id)) {
        return;
      }
      const createdAt = new Date().toISOString();
      const parcel = { ...given, photos, createdAt, place: ++lastPlace };
      unsaved.add(id);
      update(parcels => [...parcels, parcel]);
      try {
        await inOrder(async () => {
          const kept = await shelf.keepPhotos(parcel);
          await shelf.save({ ...parcel, photos: kept });
          show(id, { photos: kept });
        });
      } catch {
        await remove(id);
        throw new NotSaved();
      } finally {
        unsaved.delete(id);
      }
      dispatch();
    },

    /** Lets parcels of one kind leave, and returns the way to stop. */
    deliver<Body>(kind: Parcel['kind'], courier: Courier<Body>) {
      couriers.set(kind, courier as Courier);
      dispatch();
      return () => {
        couriers.delete(kind);
        freeLanes(lane => lane.kind === kind);
      };
    },

    /** Sends a refused parcel again. */
    retry(id: string) {
      amend(id, { refusal: undefined });
      dispatch();
    },

    /** Cuts short the rest after a failure, when there is reason to think that the server is back. */
    wake: () => freeLanes(lane => Boolean(lane.resting)),

    /** Stops sending at once, and resolves when the last write is done. */
    close() {
      closed = true;
      freeLanes(() => true);
      return inOrder(() => {});
    },
  };
}
export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** Deletes a user's parcels and drafts. Their outbox must be closed. */
export async function wipeOutbox(userId: string, disk: Disk) {
  await shelfOf(userId, disk).wipe();
  await createDraftStorage(userId, disk).clear();
}
