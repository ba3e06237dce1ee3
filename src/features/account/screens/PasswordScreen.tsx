import { newPassword } from '@meokjul/domain/accounts';
import { myAccountRoutes } from '@meokjul/domain/myAccount';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  DiscardGuard,
  Notice,
  Page,
  PushedScreen,
  useSubmitForm,
} from '../../../components';
import { useService, useUser } from '../../../infrastructure';
import { NewPasswordField } from '../components/fields';
import { ProofForm } from '../components/ProofForm';
import { useAccountSaved } from '../hooks/useAccountSaved';
import { blankProof, useProof } from '../hooks/useProof';

export function PasswordScreen() {
  const { t } = useTranslation();
  const api = useService('api');
  const title = t(
    useUser().hasPassword ? 'myPage.changePassword' : 'myPage.setPassword',
  );
  const saved = useAccountSaved(t('myPage.passwordChanged'));
  const proof = useProof('change-password');
  const form = useSubmitForm({
    schema: z.object({ newPassword }).and(proof.schema),
    initial: { ...blankProof, newPassword: '' },
    send: body => api(myAccountRoutes.changePassword, { body }).then(saved),
  });
  return (
    <PushedScreen title={title}>
      <Page>
        <Notice tone="info" message={t('myPage.passwordNote')} />
        <ProofForm proof={proof} form={form} submitLabel={title}>
          <NewPasswordField
            name="newPassword"
            label={t('account.newPassword')}
            onSubmitEditing={form.submit}
          />
        </ProofForm>
      </Page>
      <DiscardGuard unsaved={form.unsent} />
    </PushedScreen>
  );
}
