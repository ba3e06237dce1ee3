import {
  acceptTerms,
  accountRoutes,
  code,
  displayName,
} from '@meokjul/domain/accounts';
import { Refusal } from '@meokjul/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InlineForm, Notice, useSubmitForm } from '../../../components';
import { useLanguage } from '../../../i18n/language';
import { useService } from '../../../infrastructure';
import { CodeField, CodeSteps } from './CodeSteps';
import { NewcomerFields } from './fields';

const returning = z.object({ code });
const newcomer = z.object({ code, displayName, acceptTerms });
const blank = { code: '', displayName: '', acceptTerms: false };

function VerifyForm({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const api = useService('api');
  const session = useService('session');
  const language = useLanguage();
  const [isNew, setIsNew] = useState(false);
  const form = useSubmitForm({
    schema: isNew ? newcomer : returning,
    initial: blank,
    send: values =>
      api(accountRoutes.verifyPhoneCode, {
        body: { ...values, phone, language },
      }).then(session.begin, error => {
        // Only a right code reveals that the number is new, and it stays good for the second try.
        if (isNew || !(error instanceof Refusal && error.fields?.displayName)) {
          throw error;
        }
        setIsNew(true);
      }),
  });
  return (
    <InlineForm
      form={form}
      submitLabel={t(isNew ? 'account.finishSignUp' : 'account.signIn')}
    >
      <CodeField sentTo={phone} onSubmit={form.submit} />
      {isNew && <Notice tone="info" message={t('account.firstTime')} />}
      {isNew && <NewcomerFields />}
    </InlineForm>
  );
}

export function PhoneSignIn() {
  const { t } = useTranslation();
  const api = useService('api');
  const language = useLanguage();
  return (
    <CodeSteps
      kind="phone"
      hint={t('account.phoneHint')}
      requestCode={phone =>
        api(accountRoutes.requestPhoneCode, { body: { phone, language } })
      }
    >
      {phone => <VerifyForm phone={phone} />}
    </CodeSteps>
  );
}
