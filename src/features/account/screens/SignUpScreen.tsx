import { accountRoutes } from '@meokjul/domain/accounts';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  InlineForm,
  Page,
  PushedScreen,
  useSubmitForm,
} from '../../../components';
import { useLanguage } from '../../../i18n/language';
import { useService } from '../../../infrastructure';
import { CodeField, CodeSteps } from '../components/CodeSteps';
import { NewcomerFields, NewPasswordField } from '../components/fields';

function AccountForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const api = useService('api');
  const session = useService('session');
  const form = useSubmitForm({
    schema: accountRoutes.signUp.body,
    initial: {
      email,
      language: useLanguage(),
      code: '',
      password: '',
      displayName: '',
      acceptTerms: false,
    },
    send: body => api(accountRoutes.signUp, { body }).then(session.begin),
  });
  return (
    <InlineForm form={form} submitLabel={t('account.finishSignUp')}>
      <CodeField sentTo={email} />
      <NewPasswordField />
      <NewcomerFields />
      <DiscardGuard unsaved={form.unsent} />
    </InlineForm>
  );
}

export function SignUpScreen() {
  const { t } = useTranslation();
  const api = useService('api');
  const language = useLanguage();
  return (
    <PushedScreen title={t('account.signUp')}>
      <Page>
        <CodeSteps
          kind="email"
          hint={t('account.signUpHint')}
          requestCode={email =>
            api(accountRoutes.requestSignUp, { body: { email, language } })
          }
        >
          {email => <AccountForm email={email} />}
        </CodeSteps>
      </Page>
    </PushedScreen>
  );
}
