import { allows } from '@meokjul/domain/contractStatus';
import {
  awaitsReview,
  idCheckRoutes,
  reviewNote,
} from '@meokjul/domain/idChecks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionBar,
  Button,
  useOpen,
  type ButtonProps,
} from '../../../../components';
import { useOfflineReason, useService } from '../../../../infrastructure';
import type { OfContract } from '../../hooks/useContract';
import { NoteDialog } from '../NoteDialog';

type Choice = 'pass' | 'reject' | 'inPerson';

export function ReviewActions({
  contract,
  hasImage,
}: OfContract & { hasImage: boolean }) {
  const { t } = useTranslation();
  const api = useService('api');
  const offline = useOfflineReason();
  const dialog = useOpen();
  const [choice, setChoice] = useState<Choice>('pass');
  const rejects = choice === 'reject';

  const button = (name: Choice, variant: ButtonProps['variant']) => (
    <Button
      variant={variant}
      compact={variant === 'plain'}
      label={t(`idCheck.review.${name}`)}
      disabled={Boolean(offline)}
      onPress={() => {
        setChoice(name);
        dialog.open();
      }}
      className="grow"
    />
  );

  return (
    <>
      {allows(contract.status, 'pass_id') && (
        <ActionBar note={offline}>
          {awaitsReview(contract) && (
            <View className="flex-row flex-wrap gap-2">
              {button('reject', 'outline')}
              {hasImage && button('pass', 'primary')}
            </View>
          )}
          {button('inPerson', hasImage ? 'plain' : 'primary')}
        </ActionBar>
      )}
      <NoteDialog
        // An admin's own note must never become a message to the customer.
        key={choice}
        {...dialog.props}
        projectId={contract.projectId}
        title={t(`idCheck.review.${choice}Title`)}
        hint={t(`idCheck.review.${choice}Hint`)}
        field={
          rejects
            ? { label: t('idCheck.review.message') }
            : {
                label: t('idCheck.review.note'),
                hint: t('idCheck.review.noteHint'),
                optional: true,
              }
        }
        schema={reviewNote}
        submitLabel={t(`idCheck.review.${choice}Confirm`)}
        doneMessage={t('common.saved')}
        send={note =>
          api(idCheckRoutes.review, {
            params: { id: contract.id },
            body: {
              decision: rejects ? 'reject' : 'pass',
              inPerson: choice === 'inPerson',
              note,
            },
          })
        }
      />
    </>
  );
}
