import type { User } from '@meokjul/domain/accounts';
import { showAddress } from '@meokjul/domain/addresses';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, Row, useOpen } from '../../../components';

interface Props {
  customer: Pick<User, 'id' | 'displayName' | 'email' | 'phone'>;
  onRemove(userId: string): Promise<unknown>;
}

export function CustomerRow({
  customer: { id, displayName: name, email, phone },
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const removing = useOpen();
  const label = t('projects.customers.remove', { name });
  return (
    <>
      <Row
        icon="User"
        title={name}
        subtitle={[email, phone && showAddress(phone)]
          .filter(Boolean)
          .join('\n')}
      >
        <IconButton
          icon="UserMinus"
          color="destructive"
          label={label}
          onPress={removing.open}
        />
      </Row>
      <ConfirmDialog
        {...removing.props}
        destructive
        title={t('projects.customers.removeTitle')}
        body={t('projects.customers.removeBody', { name })}
        confirmLabel={label}
        onConfirm={() => onRemove(id)}
      />
    </>
  );
}
