import { fieldIssue } from '@meokjul/domain/fields';
import { myAccountRoutes } from '@meokjul/domain/myAccount';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  CheckboxField,
  Loaded,
  Page,
  PushedScreen,
  Row,
  RowGroup,
  showToast,
  Text,
  useSubmitForm,
} from '../../../components';
import {
  cacheKeys,
  useIsStaff,
  useRouteQuery,
  useService,
} from '../../../infrastructure';
import { useSignOut } from '../../offline';
import { KeptDocuments } from '../components/KeptDocuments';
import { ProofForm } from '../components/ProofForm';
import { blankProof, useProof } from '../hooks/useProof';

const agreement = z.object({
  understood: z.boolean().refine(Boolean, fieldIssue('required')),
});

function DeletionForm() {
  const { t } = useTranslation();
  const api = useService('api');
  const signOut = useSignOut();
  const proof = useProof('delete-account');
  const form = useSubmitForm({
    schema: agreement.and(proof.schema),
    initial: { ...blankProof, understood: false },
    async send({ understood: _understood, ...body }) {
      await api(myAccountRoutes.deleteMe, { body });
      showToast(t('deletion.done'));
      await signOut();
    },
  });
  return (
    <ProofForm
      destructive
      proof={proof}
      form={form}
      submitLabel={t('deletion.submit')}
    >
      <CheckboxField name="understood" label={t('deletion.understood')} />
    </ProofForm>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const kept = useRouteQuery(
    cacheKeys.keptDocuments,
    myAccountRoutes.keptDocuments,
    {},
    { gcTime: 0 },
  );
  return (
    <PushedScreen title={t('deletion.title')}>
      <Loaded query={kept}>
        {({ items }) => (
          <Page>
            <Text role="heading" variant="heading">
              {t('deletion.heading')}
            </Text>
            <RowGroup>
              <Row
                icon="Trash2"
                tone="danger"
                title={t('deletion.erased')}
                subtitle={t('deletion.erasedBody')}
              />
              {!isStaff && (
                <Row
                  icon="FilePenLine"
                  tone="warning"
                  title={t('deletion.unsigned')}
                  subtitle={t('deletion.unsignedBody')}
                />
              )}
              <Row
                icon="FileCheck"
                title={t('deletion.kept')}
                subtitle={t(
                  isStaff ? 'deletion.keptOfStaff' : 'deletion.keptBody',
                )}
              />
            </RowGroup>
            {items.length > 0 && <KeptDocuments items={items} />}
            <Text role="heading" variant="heading" className="mt-2">
              {t('deletion.prove')}
            </Text>
            <DeletionForm />
          </Page>
        )}
      </Loaded>
    </PushedScreen>
  );
}
