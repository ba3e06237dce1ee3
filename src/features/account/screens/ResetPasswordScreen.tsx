import { accountRoutes } from '@meokjul/domain/accounts';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  InlineForm,
  Page,
  PushedScreen,
  useSubmitForm,
} from '../../../components';
import { useService } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { CodeField, CodeSteps } from '../components/CodeSteps';
import { NewPasswordField } from '../components/fields';

function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const api = useService('api');
  const session = useService('session');
  const form = useSubmitForm({
    schema: accountRoutes.resetPassword.body,
    initial: { email, code: '', password: '' },
    send: body =>
      api(accountRoutes.resetPassword, { body }).then(session.begin),
  });
  return (
    <InlineForm form={form} submitLabel={t('account.reset')}>
      <CodeField sentTo={email} />
      <NewPasswordField
        label={t('account.newPassword')}
        onSubmitEditing={form.submit}
      />
      <DiscardGuard unsaved={form.unsent} />
    </InlineForm>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const api = useService('api');
  return (
    <PushedScreen title={t('account.forgot')}>
      <Page>
        <CodeSteps
          kind="email"
          initial={route.params.email}
          hint={t('account.resetHint')}
          requestCode={email =>
            api(accountRoutes.requestReset, { body: { email } })
          }
        >
          {email => <NewPasswordForm email={email} />}
        </CodeSteps>
      </Page>
    </PushedScreen>
  );
}
