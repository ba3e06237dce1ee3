import { accountRoutes as routes } from '@meokjul/domain/accounts';
import { myAccountRoutes as mine } from '@meokjul/domain/myAccount';
import { newEmail, newPhone, PASSWORD } from '../../../../../test/support';
import {
  anybody,
  signedIn,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';

async function proved(server, request, address: Record<string, string>) {
  await server.nobody.call(request, { body: address });
  const code = await server.codeSentTo(Object.values(address)[0]);
  return {
    body: {
      ...address,
      code,
      password: PASSWORD,
      displayName: '새 고객',
      acceptTerms: true,
    },
  };
}

const withRefreshToken = async ({ caller }) => ({
  body: await caller.signIn(),
});

export const rows: AccessRow[] = [
  [routes.methods, anybody],
  [routes.requestSignUp, anybody, () => ({ body: { email: newEmail() } })],
  [routes.requestReset, anybody, () => ({ body: { email: newEmail() } })],
  [routes.requestPhoneCode, anybody, () => ({ body: { phone: newPhone() } })],
  [
    routes.signUp,
    anybody,
    ({ server }) => proved(server, routes.requestSignUp, { email: newEmail() }),
  ],
  [
    routes.resetPassword,
    anybody,
    ({ server, caller }) =>
      proved(server, routes.requestReset, { email: caller.email }),
  ],
  [
    routes.verifyPhoneCode,
    anybody,
    ({ server }) =>
      proved(server, routes.requestPhoneCode, { phone: newPhone() }),
  ],
  [
    routes.logIn,
    anybody,
    ({ caller }) => ({ body: { email: caller.email, password: PASSWORD } }),
  ],
  [routes.refresh, anybody, withRefreshToken],
  [routes.logOut, anybody, withRefreshToken],
  [routes.me, signedIn],
  [routes.editMe, signedIn, () => ({ body: { language: 'en' } })],
  [routes.staff, staffOnly],
  [mine.requestAddress, signedIn, () => ({ body: { address: newPhone() } })],
  [mine.requestCode, signedIn, () => ({ body: { action: 'delete-account' } })],
  [
    mine.setAddress,
    signedIn,
    async ({ server, caller }) => {
      const address = newPhone();
      await caller.call(mine.requestAddress, { body: { address } });
      return { body: { address, code: await server.codeSentTo(address) } };
    },
  ],
  [
    mine.removeAddress,
    signedIn,
    async ({ server, caller }) => {
      await caller.call(mine.requestCode, { body: { action: 'remove-phone' } });
      return {
        body: { kind: 'phone', code: await server.codeSentTo(caller.email) },
      };
    },
  ],
  [
    mine.changePassword,
    signedIn,
    () => ({ body: { password: PASSWORD, newPassword: 'another one' } }),
  ],
];
