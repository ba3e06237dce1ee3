import { z } from 'zod';
import { code, newPassword, password, user, type User } from './accounts';
import { address } from './addresses';
import { id, instant } from './fields';
import { done, pageOf, route } from './route';

export type AddressKind = 'email' | 'phone';

const guardedActions = [
  'change-password',
  'remove-email',
  'remove-phone',
  'delete-account',
] as const;
/** What a signed-in user must prove themselves again for. */
export type GuardedAction = (typeof guardedActions)[number];

/** Where an action's code goes. For a removal that is the address that stays, so a lost phone can be removed. */
export const codeAddressFor = ({ email, phone }: User, action: GuardedAction) =>
  ({
    'change-password': email,
    'remove-email': phone,
    'remove-phone': email,
    'delete-account': email ?? phone,
  })[action];

export const canSignInWithout = (
  { email, phone, hasPassword }: User,
  kind: AddressKind,
  hasSms: boolean,
) => Boolean(kind === 'email' ? phone && hasSms : email && hasPassword);

/** One of the two: the account's password, or a code from `requestCode`. */
const proof = z.object({ password, code }).partial();
export type Proof = z.output<typeof proof>;

const keptDocument = z.object({
  kind: z.enum(['contract', 'quote']),
  /** A contract's version, or a quote's number. */
  number: z.int(),
  projectName: z.string(),
  fileId: id,
  fileName: z.string(),
  signedAt: instant,
});
export type KeptDocument = z.output<typeof keptDocument>;

export const myAccountRoutes = {
  requestAddress: route({
    method: 'POST',
    path: '/me/address/request',
    access: 'user',
    summary: 'Send a code to an e-mail address or a phone that is to be added',
    body: z.object({ address }),
    reply: done,
  }),
  setAddress: route({
    method: 'POST',
    path: '/me/address/verify',
    access: 'user',
    summary: 'Add or replace an address. A first e-mail may bring a password',
    body: z.object({ address, code, password: newPassword.optional() }),
    reply: user,
  }),
  requestCode: route({
    method: 'POST',
    path: '/me/code',
    access: 'user',
    summary: "Send a code for one action to the caller's own address",
    body: z.object({ action: z.enum(guardedActions) }),
    reply: done,
  }),
  removeAddress: route({
    method: 'POST',
    path: '/me/address/remove',
    access: 'user',
    summary: 'Remove an address, with a code sent to the one that stays',
    body: z.object({ kind: z.enum(['email', 'phone']), code }),
    reply: user,
  }),
  changePassword: route({
    method: 'POST',
    path: '/me/password',
    access: 'user',
    summary: 'Change the password and end every other sign-in',
    body: proof.extend({ newPassword }),
    reply: user,
  }),
  keptDocuments: route({
    method: 'GET',
    path: '/me/kept-documents',
    access: 'user',
    summary: "All signed documents of the caller's own projects",
    reply: pageOf(keptDocument),
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Delete the account, given its password or a code',
    body: proof,
    reply: done,
  }),
};
