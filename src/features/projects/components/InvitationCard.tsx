import { showAddress } from '@meokjul/domain/addresses';
import type { Invitation } from '@meokjul/domain/invitations';
import { seoulDay } from '@meokjul/domain/seoul';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ConfirmDialog, Row, useOpen } from '../../../components';
import { useFormat } from '../../../i18n/format';

interface Props {
  invitation: Invitation;
  onConfirm(id: string, userId: string): Promise<unknown>;
  onCancel(id: string): Promise<unknown>;
}

export function InvitationCard({
  invitation: { id, holder, expiresAt, ...invitation },
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirming = useOpen();
  const cancelling = useOpen();
  const words = {
    address: showAddress(invitation.address),
    name: holder?.displayName,
  };
  return (
    <Card>
      {holder ? (
        <Row
          icon="UserCheck"
          tone="warning"
          title={holder.displayName}
          subtitle={words.address}
        />
      ) : (
        <Row
          icon="Hourglass"
          tone="neutral"
          title={words.address}
          subtitle={t('projects.customers.awaiting', {
            day: format.shortDay(seoulDay(expiresAt)),
          })}
        />
      )}
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        <Button
          compact
          variant="outline"
          className="grow"
          label={t('projects.customers.cancel')}
          onPress={cancelling.open}
        />
        {holder && (
          <Button
            compact
            className="grow"
            label={t('projects.customers.confirm', words)}
            onPress={confirming.open}
          />
        )}
      </View>
      <ConfirmDialog
        {...confirming.props}
        title={t('projects.customers.confirmTitle', words)}
        body={t('projects.customers.confirmBody', words)}
        confirmLabel={t('projects.customers.confirm', words)}
        onConfirm={() => holder && onConfirm(id, holder.id)}
      />
      <ConfirmDialog
        {...cancelling.props}
        destructive
        title={t('projects.customers.cancelTitle')}
        body={t('projects.customers.cancelBody', words)}
        confirmLabel={t('projects.customers.cancel')}
        cancelLabel={t('common.close')}
        onConfirm={() => onCancel(id)}
      />
    </Card>
  );
}
