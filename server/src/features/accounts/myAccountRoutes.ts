import { myAccountRoutes as routes } from '@meokjul/domain/myAccount';
import { DONE } from '@meokjul/domain/route';
import type { Router } from '../../infrastructure/http/router';
import { sendCode } from './codes';
import { changePassword, removeAddress, setAddress } from './credentials';
import { codeLetter } from './letters';
import { sendActionCode } from './proof';
import { readUser } from './users';

export function myAccount(router: Router) {
  router.write(routes.requestAddress, async (tx, { actor, body, request }) => {
    const { language } = await readUser(tx.db, actor.id);
    await sendCode(
      tx,
      { ...body, purpose: `add-address ${actor.id}`, ip: request.ip },
      code => codeLetter(language, code),
    );
    return DONE;
  });
  router.write(routes.requestCode, async (tx, { actor, body, request }) => {
    await sendActionCode(tx, actor, body.action, request.ip);
    return DONE;
  });
  router.serve(routes.setAddress, (context, { actor, body }) =>
    setAddress(context, actor, body),
  );
  router.serve(routes.removeAddress, (context, { actor, body }) =>
    removeAddress(context, actor, body),
  );
  router.serve(routes.changePassword, (context, { actor, body }) =>
    changePassword(context, actor, body),
  );
}
