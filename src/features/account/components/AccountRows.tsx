import { showAddress } from '@meokjul/domain/addresses';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Section } from '../../../components';
import { useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { useHasSms } from '../../firm';

export function AccountRows() {
  const { t } = useTranslation();
  const screens = useScreens();
  const hasSms = useHasSms();
  const { email, phone, hasPassword } = useUser();
  return (
    <Section title={t('myPage.accountSection')}>
      <RowGroup>
        <Row
          icon="Mail"
          title={t('account.email')}
          subtitle={email ?? t('myPage.notAdded')}
          onPress={() => screens.navigate('Address', { kind: 'email' })}
        />
        {(hasSms || phone !== null) && (
          <Row
            icon="Smartphone"
            title={t('account.phone')}
            subtitle={phone ? showAddress(phone) : t('myPage.notAdded')}
            onPress={() => screens.navigate('Address', { kind: 'phone' })}
          />
        )}
        {email !== null && (
          <Row
            icon="KeyRound"
            title={t(
              hasPassword ? 'myPage.changePassword' : 'myPage.setPassword',
            )}
            onPress={() => screens.navigate('Password')}
          />
        )}
        <Row
          icon="UserX"
          tone="neutral"
          title={t('deletion.title')}
          onPress={() => screens.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
