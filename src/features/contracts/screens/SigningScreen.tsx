import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, PushedScreen } from '../../../components';
import { useScreens, type ScreenProps } from '../../../routes';
import { SealedCopyButton } from '../components/ContractFiles';
import { ConsentStep } from '../components/signing/ConsentStep';
import { IdSteps } from '../components/signing/IdSteps';
import { SignatureSteps } from '../components/signing/SignatureSteps';
import { useContract, type OfContract } from '../hooks/useContract';
import { useContractWords } from '../hooks/useContractWords';

/** The end of the flow: signed, or overtaken by a rewrite request or a new version. */
function Outcome({ contract }: OfContract) {
  const { t } = useTranslation();
  const words = useContractWords();
  const screens = useScreens();
  const { id, projectId, status, signedAt } = contract;
  const back = (
    <Button
      variant="outline"
      label={t('contracts.signing.backToContract')}
      onPress={() => screens.popTo('Contract', { projectId, contractId: id })}
    />
  );
  return signedAt ? (
    <EmptyState
      icon="BadgeCheck"
      title={t('contracts.signing.doneTitle')}
      hint={t('contracts.signing.doneHint', { moment: words.moment(signedAt) })}
    >
      <SealedCopyButton contract={contract} />
      {back}
    </EmptyState>
  ) : (
    <EmptyState
      icon="FilePenLine"
      title={t('contracts.signing.stoppedTitle')}
      hint={t(
        status === 'superseded'
          ? 'contracts.notice.superseded'
          : 'contracts.rewrite.waiting',
      )}
    >
      {back}
    </EmptyState>
  );
}

/** The server's status decides the step, so the flow resumes wherever it was left. */
function CurrentStep({ contract }: OfContract) {
  switch (contract.status) {
    case 'sent':
      return <ConsentStep contract={contract} />;
    case 'consented':
      return <IdSteps contract={contract} />;
    case 'id_verified':
      return <SignatureSteps contract={contract} />;
    default:
      return <Outcome contract={contract} />;
  }
}

export function SigningScreen({ route }: ScreenProps<'Signing'>) {
  const { t } = useTranslation();
  const query = useContract(route.params.projectId, route.params.contractId);
  return (
    <PushedScreen title={t('contracts.signing.title')}>
      <Loaded query={query}>
        {contract => <CurrentStep contract={contract} />}
      </Loaded>
    </PushedScreen>
  );
}
