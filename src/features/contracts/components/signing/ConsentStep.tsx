import { useTranslation } from 'react-i18next';
import { ActionBar, Failure, Text } from '../../../../components';
import { useOfflineReason } from '../../../../infrastructure';
import { useConsent } from '../../hooks/useConsent';
import type { OfContract } from '../../hooks/useContract';
import { ConsentList } from '../ConsentList';
import { Step } from './Step';

/** The flow moves on by itself once the last tick is saved. */
export function ConsentStep({ contract }: OfContract) {
  const { t } = useTranslation();
  const consent = useConsent(contract);
  const offline = useOfflineReason();
  const count = { ticked: consent.ticked.length, all: contract.items.length };
  return (
    <>
      <Step name="consent">
        <Text color="subtle">{t('contracts.consent.hint')}</Text>
        <ConsentList contract={contract} consent={consent} />
      </Step>
      <ActionBar note={offline ?? t('contracts.consent.count', count)}>
        <Failure error={consent.failure} />
      </ActionBar>
    </>
  );
}
