import { accountRoutes } from '@meokjul/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '../../../i18n/language';
import { useService, useUser } from '../../../infrastructure';

/** Tells the server which language the app is in, so that mail and SMS use it too. */
export function useLanguageSync() {
  const api = useService('api');
  const session = useService('session');
  const user = useUser();
  const language = useLanguage();
  const { mutate } = useMutation({
    mutationFn: () =>
      api(accountRoutes.editMe, { body: { language } }).then(session.setUser),
  });
  const sync = useEffectEvent(() => language !== user.language && mutate());
  useEffect(() => {
    sync();
  }, [language]);
}
