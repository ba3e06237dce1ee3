import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, Card, IconTile, Loaded, Text } from '../../../../components';
import { useScreens } from '../../../../routes';
import { usePalette } from '../../../../theme';
import type { OfContract } from '../../hooks/useContract';
import { useIdCapture } from '../../hooks/useIdCapture';
import { CaptureStep } from './CaptureStep';
import { Step } from './Step';

interface WaitProps {
  title: string;
  hint: string;
  /** For a wait of hours rather than seconds. */
  contact?: ReactNode;
}

function WaitStep({ title, hint, contact }: WaitProps) {
  const { primary } = usePalette();
  return (
    <Step name="verify">
      <Card className="items-center gap-3 px-5 py-10">
        {contact ? (
          <IconTile name="Hourglass" />
        ) : (
          <ActivityIndicator aria-label={title} size="large" color={primary} />
        )}
        <Text aria-live="polite" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="subtle" className="text-center">
          {hint}
        </Text>
      </Card>
      {contact}
    </Step>
  );
}

/** Capturing the card and waiting for its result, whichever the server says is due. */
export function IdSteps({ contract }: OfContract) {
  const { t } = useTranslation();
  const screens = useScreens();
  const capture = useIdCapture(contract);
  const { projectId, signerName, reviewCause } = contract;
  const contact = (
    <Button
      compact
      variant="outline"
      icon="MessageCircle"
      label={t('idCheck.contact')}
      onPress={() => screens.push('Project', { projectId, screen: 'Chat' })}
    />
  );
  return (
    <Loaded query={capture.progress}>
      {progress =>
        capture.isSending || progress.latest?.result === 'pending' ? (
          <WaitStep
            title={t(capture.photo ? 'idCheck.uploading' : 'idCheck.checking')}
            hint={t('idCheck.checkingHint')}
          />
        ) : reviewCause === 'attempts_used' ? (
          <WaitStep
            title={t('idCheck.inReviewTitle')}
            hint={t('idCheck.inReviewHint')}
            contact={contact}
          />
        ) : progress.attemptsLeft < 1 ? (
          <WaitStep
            title={t('idCheck.usedUpTitle')}
            hint={[progress.latest?.note, t('errors.id_attempts_used')]
              .filter(Boolean)
              .join('\n\n')}
            contact={contact}
          />
        ) : (
          <CaptureStep
            {...progress}
            signerName={signerName}
            capture={capture}
            contact={contact}
          />
        )
      }
    </Loaded>
  );
}
