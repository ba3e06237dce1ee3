import { allows } from '@meokjul/domain/contractStatus';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Loaded,
  PushedScreen,
  type Loadable,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { useFirm } from '../../firm';
import { useProjectPeople } from '../../projects';
import { ContractForm } from '../components/form/ContractForm';
import { useContract, useContracts } from '../hooks/useContract';

const ALREADY_SIGNED = {
  why: 'signed',
  icon: 'FileCheck',
  remedy: 'ExtraQuoteForm',
} as const;
const NO_CUSTOMER = {
  why: 'noCustomer',
  icon: 'UserPlus',
  remedy: 'Customers',
} as const;

export function ContractFormScreen({
  route,
  navigation,
}: ScreenProps<'ContractForm'>) {
  const { projectId, contractId } = route.params;
  const { t } = useTranslation();
  const firm = useFirm();
  const people = useProjectPeople(projectId);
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

  const isSigned = versions.data?.items.some(
    ({ status }) => status === 'signed',
  );

  if (awaited || isSigned || customers.length === 0) {
    const { why, icon, remedy } = isSigned ? ALREADY_SIGNED : NO_CUSTOMER;
    return (
      <PushedScreen title={t('contracts.form.title')}>
        <Loaded query={awaited ?? people}>
          {() => (
            <EmptyState
              icon={icon}
              title={t(`contracts.form.${why}.title`)}
              hint={t(`contracts.form.${why}.hint`)}
            >
              <Button
                label={t(`contracts.form.${why}.remedy`)}
                onPress={() => navigation.replace(remedy, { projectId })}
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
    />
  );
}
