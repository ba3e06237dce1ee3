import { showAddress } from '@meokjul/domain/addresses';
import {
  canSignInWithout,
  myAccountRoutes,
  type AddressKind,
} from '@meokjul/domain/myAccount';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  InlineForm,
  Notice,
  Page,
  PushedScreen,
  Text,
  useSubmitForm,
} from '../../../components';
import { useService, useUser } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { CodeField, CodeSteps } from '../components/CodeSteps';
import { NewPasswordField } from '../components/fields';
import { ProofForm } from '../components/ProofForm';
import { useAccountSaved } from '../hooks/useAccountSaved';
import { useHasSms } from '../../firm';
import { useProof } from '../hooks/useProof';

function VerifyForm({ kind, address }: { kind: AddressKind; address: string }) {
  const { t } = useTranslation();
  const api = useService('api');
  const needsPassword = !useUser().hasPassword && kind === 'email';
  const saved = useAccountSaved(t('common.saved'));
  const form = useSubmitForm({
    schema: myAccountRoutes.setAddress.body,
    initial: { address, code: '', password: needsPassword ? '' : undefined },
    send: body => api(myAccountRoutes.setAddress, { body }).then(saved),
  });
  return (
    <InlineForm form={form} submitLabel={t('common.save')}>
      <CodeField sentTo={address} onSubmit={form.submit} />
      {needsPassword && (
        <NewPasswordField hint={t('myPage.firstPasswordHint')} />
      )}
    </InlineForm>
  );
}

function RemoveForm({ kind }: { kind: AddressKind }) {
  const { t } = useTranslation();
  const api = useService('api');
  const saved = useAccountSaved(t('myPage.removed'));
  const proof = useProof(`remove-${kind}`, { codeOnly: true });
  const form = useSubmitForm({
    schema: myAccountRoutes.removeAddress.body,
    initial: { kind, code: '' },
    send: body => api(myAccountRoutes.removeAddress, { body }).then(saved),
  });
  return (
    <>
      <Notice tone="warning" message={t(`myPage.${kind}.removeBody`)} />
      <ProofForm
        destructive
        proof={proof}
        form={form}
        submitLabel={t(`myPage.${kind}.remove`)}
      />
    </>
  );
}

export function AddressScreen({ route }: ScreenProps<'Address'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const api = useService('api');
  const user = useUser();
  const removable = canSignInWithout(user, kind, useHasSms());
  const [removing, setRemoving] = useState(false);
  const current = user[kind];
  return (
    <PushedScreen title={t(`account.${kind}`)}>
      <Page>
        {current && (
          <Card className="gap-1 p-4">
            <Text variant="note" color="subtle">
              {t(`myPage.${kind}.current`)}
            </Text>
            <Text variant="heading" selectable>
              {showAddress(current)}
            </Text>
            {removable ? (
              <Button
                compact
                variant="outline"
                className="mt-2"
                label={t(removing ? 'common.cancel' : `myPage.${kind}.remove`)}
                onPress={() => setRemoving(!removing)}
              />
            ) : (
              <Text variant="note" color="subtle">
                {t('errors.last_sign_in_method')}
              </Text>
            )}
          </Card>
        )}
        <Text role="heading" variant="heading" className="mt-2">
          {t(
            `myPage.${kind}.${removing ? 'remove' : current ? 'change' : 'add'}`,
          )}
        </Text>
        {removing ? (
          <RemoveForm kind={kind} />
        ) : (
          <CodeSteps
            kind={kind}
            hint={t(`myPage.${kind}.hint`)}
            requestCode={address =>
              api(myAccountRoutes.requestAddress, { body: { address } })
            }
          >
            {address => <VerifyForm kind={kind} address={address} />}
          </CodeSteps>
        )}
      </Page>
    </PushedScreen>
  );
}
