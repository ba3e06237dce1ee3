import { allows } from '@meokjul/domain/contractStatus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Loaded,
  Page,
  PushedScreen,
  showToast,
  Skeleton,
} from '../../../components';
import { useIsStaff, useUser } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';
import { Changes } from '../components/Changes';
import { ContractFiles, SealedCopyButton } from '../components/ContractFiles';
import { ContractSummary } from '../components/ContractSummary';
import { ContractText } from '../components/ContractText';
import { IssuerActions } from '../components/IssuerActions';
import { RewriteCard } from '../components/RewriteCard';
import { SignerActions } from '../components/SignerActions';
import { StatusNotice } from '../components/StatusNotice';
import { useConsent } from '../hooks/useConsent';
import { useContract, type OfContract } from '../hooks/useContract';

function ContractPage({ contract }: OfContract) {
  const isSigner = useUser().id === contract.signerId;
  const consent = useConsent(contract);
  const { status, previousId, rewriteRequest } = contract;
  const mayConsent = isSigner && allows(status, 'consent_to_some');
  return (
    <>
      {/* Back at the top once signed or paused, where the notice says so. */}
      <Page key={String(mayConsent)}>
        <StatusNotice contract={contract} />
        {rewriteRequest && status !== 'signed' && (
          <RewriteCard request={rewriteRequest} />
        )}
        <ContractSummary contract={contract} />
        {previousId && allows(status, 'supersede') ? (
          <Changes contract={contract} previousId={previousId} />
        ) : null}
        {status !== 'draft' && <ContractFiles contract={contract} />}
        <ContractText
          contract={contract}
          consent={mayConsent ? consent : undefined}
        />
      </Page>
      {isSigner && <SignerActions contract={contract} consent={consent} />}
      {status === 'signed' && (
        <ActionBar>
          <SealedCopyButton contract={contract} />
        </ActionBar>
      )}
    </>
  );
}

export function ContractScreen({ route, navigation }: ScreenProps<'Contract'>) {
  const { projectId, contractId, earlier } = route.params;
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const query = useContract(projectId, contractId);
  const newerId = earlier ? null : query.data?.successorId;

  useEffect(() => {
    if (newerId) {
      navigation.setParams({ contractId: newerId });
      showToast(t('contracts.notice.movedOn'));
    }
  }, [newerId, navigation, t]);

  return (
    <PushedScreen title={t('contracts.title')}>
      <Loaded query={query}>
        {contract =>
          newerId ? (
            <Skeleton />
          ) : (
            <ContractPage key={contract.id} contract={contract} />
          )
        }
      </Loaded>
      {/* Outside, so that its dialog outlives the draft that it has just deleted. */}
      {isStaff && query.data && <IssuerActions contract={query.data} />}
    </PushedScreen>
  );
}
