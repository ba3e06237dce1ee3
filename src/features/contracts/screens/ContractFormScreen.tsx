import { allows } from '@meokjul/domain/contractStatus';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { firmRoutes } from '@meokjul/domain/firm';
import { invitationRoutes } from '@meokjul/domain/invitations';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Loaded,
  Notice,
  PushedScreen,
  type Loadable,
} from '../../../components';
import { cacheKeys, useRouteQuery, useUser } from '../../../infrastructure';
import { useScreens, type ScreenProps } from '../../../routes';
import { ContractForm } from '../components/form/ContractForm';
import { useContract, useContracts } from '../hooks/useContract';

function FirmUnfilled() {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const { role } = useUser();
  return (
    <Notice tone="warning" message={t('errors.firm_unfilled')}>
      {role === 'admin' && (
        <Button
          compact
          variant="outline"
          label={t('contracts.form.fillFirm')}
          onPress={() => navigate('FirmForm')}
        />
      )}
    </Notice>
  );
}

export function ContractFormScreen({ route }: ScreenProps<'ContractForm'>) {
  const { projectId, contractId } = route.params;
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const firm = useRouteQuery(cacheKeys.firm, firmRoutes.read, {});
  const people = useRouteQuery(
    cacheKeys.customers(projectId),
    invitationRoutes.customers,
    {
      params: { id: projectId },
    },
  );
  const versions = useContracts(projectId);
  const base = useContract(projectId, contractId);
  const needed: Loadable<unknown>[] = [
    firm,
    people,
    versions,
    ...(contractId ? [base] : []),
  ];
  const awaited = needed.find(query => query.data === undefined);
  const customers = people.data?.customers ?? [];

  if (awaited || customers.length === 0) {
    return (
      <PushedScreen title={t('contracts.form.title')}>
        <Loaded query={awaited ?? people}>
          {() => (
            <EmptyState
              icon="UserPlus"
              title={t('contracts.form.noCustomerTitle')}
              hint={t('contracts.form.noCustomerHint')}
            >
              <Button
                label={t('contracts.form.invite')}
                onPress={() => navigate('Customers', { projectId })}
              />
            </EmptyState>
          )}
        </Loaded>
      </PushedScreen>
    );
  }
  return (
    <ContractForm
      projectId={projectId}
      customers={customers}
      defaultTerms={firm.data?.terms ?? DEFAULT_TERMS}
      base={base.data}
      unsigned={versions.data?.items.find(({ status }) =>
        allows(status, 'supersede'),
      )}
      warning={firm.data?.name ? null : <FirmUnfilled />}
    />
  );
}
