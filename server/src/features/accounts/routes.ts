import { accountRoutes, isStaff } from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import { DONE } from '@meokjul/domain/route';
import { eq } from 'drizzle-orm';
import type { Router } from '../../infrastructure/http/router';
import { sendCode } from './codes';
import { alreadySignedUpLetter, codeLetter } from './letters';
import { logOut, refreshSession } from './sessions';
import { logIn, resetPassword, signInByPhone, signUp } from './signIn';
import { users } from './tables';
import { holderOf, isActiveStaff, readUser } from './users';

export function routes(router: Router) {
  router.serve(accountRoutes.methods, async ({ sms }) => ({
    phone: sms !== null,
  }));

  router.write(accountRoutes.requestSignUp, async (tx, { body, request }) => {
    const holder = await holderOf(tx.db, body.email);
    await sendCode(
      tx,
      { address: body.email, purpose: 'sign-up', ip: request.ip },
      code =>
        holder
          ? alreadySignedUpLetter(holder.language)
          : codeLetter(body.language, code),
    );
    return DONE;
  });
  router.write(accountRoutes.requestReset, async (tx, { body, request }) => {
    const holder = await holderOf(tx.db, body.email);
    await sendCode(
      tx,
      { address: body.email, purpose: 'reset', ip: request.ip },
      code => holder && codeLetter(holder.language, code),
    );
    return DONE;
  });
  router.write(
    accountRoutes.requestPhoneCode,
    async (tx, { body, request }) => {
      const { language } = (await holderOf(tx.db, body.phone)) ?? body;
      await sendCode(
        tx,
        { address: body.phone, purpose: 'phone', ip: request.ip },
        code => codeLetter(language, code),
      );
      return DONE;
    },
  );

  router.serve(accountRoutes.signUp, (context, { body }) =>
    signUp(context, body),
  );
  router.serve(accountRoutes.resetPassword, (context, { body }) =>
    resetPassword(context, body),
  );
  router.serve(accountRoutes.verifyPhoneCode, (context, { body }) =>
    signInByPhone(context, body),
  );
  router.serve(accountRoutes.logIn, (context, { body }) =>
    logIn(context, body),
  );
  router.serve(accountRoutes.refresh, (context, { body }) =>
    refreshSession(context, body.refreshToken),
  );
  router.write(accountRoutes.logOut, async (tx, { body }) => {
    await logOut(tx, body.refreshToken);
    return DONE;
  });

  router.serve(accountRoutes.me, ({ db }, { actor }) => readUser(db, actor.id));
  router.serve(accountRoutes.editMe, async ({ db }, { actor, body }) => {
    if (body.title && !isStaff(actor)) {
      throw new Refusal('forbidden');
    }
    await db
      .update(users)
      .set({ ...body, id: actor.id })
      .where(eq(users.id, actor.id));
    return readUser(db, actor.id);
  });
  router.serve(accountRoutes.staff, async ({ db }) => ({
    items: await db
      .select({
        id: users.id,
        displayName: users.displayName,
        title: users.title,
      })
      .from(users)
      .where(isActiveStaff)
      .orderBy(users.displayName),
    nextCursor: null,
  }));
}
