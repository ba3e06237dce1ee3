import type { Signature } from '@meokjul/domain/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Notice } from '../../../../components';
import { SignaturePad } from '../../../signature';
import type { OfContract } from '../../hooks/useContract';
import { ConfirmStep } from './ConfirmStep';
import { Step } from './Step';

/** Drawing and confirming. The signature leaves the phone only with the confirmation. */
export function SignatureSteps({ contract }: OfContract) {
  const { t } = useTranslation();
  const [drawn, setDrawn] = useState<Signature | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  if (drawn && isConfirming) {
    return (
      <ConfirmStep
        contract={contract}
        signature={drawn}
        onBack={() => setIsConfirming(false)}
        onRedraw={() => {
          setDrawn(null);
          setIsConfirming(false);
        }}
      />
    );
  }
  return (
    <>
      <Step name="draw">
        <Notice
          tone="success"
          message={t('contracts.signing.verified', {
            name: contract.signerName,
          })}
        />
        <SignaturePad initial={drawn ?? undefined} onChange={setDrawn} />
      </Step>
      {/* Always the same note, or a scrolled page would shift between two strokes. */}
      <ActionBar note={t('contracts.signing.drawFirst')}>
        <Button
          label={t('contracts.signing.next')}
          disabled={!drawn}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
    </>
  );
}
