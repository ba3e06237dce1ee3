export {
  useChanged,
  useListedItem,
  usePagedQuery,
  useRouteQuery,
} from './cache/hooks';
export { cacheKeys } from './cache/keys';
export { useService, type Resolve } from './di/container';
export type { LocalFile } from './files/localFiles';
export { watchReturns } from './foreground';
export { isRefusal, Unreachable } from './http/send';
export { useOfflineReason, useOnline } from './network/useOnline';
export { isFinal, NotSaved, type Outbox } from './outbox/outbox';
export type { Courier, Parcel } from './outbox/parcel';
export { useHasDraft, useOutbox, useParcels } from './outbox/useOutbox';
export { useIsStaff, useUser } from './session/useUser';
// Hermes has no crypto, and a clientId only has to be unique for its own user.
export { nanoid as newClientId } from 'nanoid/non-secure';
