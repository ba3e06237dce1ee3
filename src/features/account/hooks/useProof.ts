import { code, password } from '@meokjul/domain/accounts';
import {
  codeAddressFor,
  myAccountRoutes,
  type GuardedAction,
} from '@meokjul/domain/myAccount';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../../components';
import { useService, useUser } from '../../../infrastructure';

export const blankProof = { password: '', code: '' };

/** How the user proves themselves for an action: by password where that will do, or by a code. */
export function useProof(action: GuardedAction, { codeOnly = false } = {}) {
  const { t } = useTranslation();
  const api = useService('api');
  const user = useUser();
  const takesPassword = user.hasPassword && !codeOnly;
  const [step, setStep] = useState<'password' | 'unsent' | 'sent'>(
    takesPassword ? 'password' : 'unsent',
  );
  const sending = useMutation({
    mutationFn: () => api(myAccountRoutes.requestCode, { body: { action } }),
    onSuccess: () =>
      step === 'sent' ? showToast(t('account.resent')) : setStep('sent'),
  });
  return {
    step,
    sending,
    address: codeAddressFor(user, action) ?? '',
    schema: step === 'password' ? z.object({ password }) : z.object({ code }),
    backToPassword: takesPassword ? () => setStep('password') : undefined,
  };
}
