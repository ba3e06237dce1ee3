import { legalPages } from '@meokjul/domain/firm';
import { useTranslation } from 'react-i18next';
import {
  Page,
  RootScreen,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components';
import { useService, useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { useFirm } from '../../firm';
import { SignOutButton } from '../../offline';
import { NameCard } from '../components/NameCard';
import { Preferences } from '../components/Preferences';
import { AccountRows } from '../components/AccountRows';

const legalIcons = { terms: 'FileText', privacy: 'ShieldCheck' } as const;

export function MyPageScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const screens = useScreens();
  const firm = useFirm().data;
  const version = useService('device').appVersion();
  const unfilled = firm?.name === '';
  return (
    <RootScreen title={t('tabs.MyPage')}>
      <Page>
        <NameCard />
        {role === 'customer' && (
          <RowGroup>
            <Row
              icon="ClipboardList"
              title={t('requests.mine')}
              onPress={() => screens.navigate('MyRequests')}
            />
          </RowGroup>
        )}
        {role === 'admin' && (
          <Section title={t('myPage.adminSection')}>
            <RowGroup>
              <Row
                icon={unfilled ? 'TriangleAlert' : 'FilePenLine'}
                tone={unfilled ? 'warning' : 'info'}
                title={t(unfilled ? 'firm.fillIn' : 'firm.edit')}
                subtitle={t(unfilled ? 'firm.neededHint' : 'firm.editHint')}
                onPress={() => screens.navigate('FirmForm')}
              />
              <Row
                icon="CircleArrowUp"
                title={t('appUpdate.policy')}
                subtitle={t('appUpdate.policyHint')}
                onPress={() => screens.navigate('VersionPolicyForm')}
              />
            </RowGroup>
          </Section>
        )}
        <AccountRows />
        <Preferences />
        <Section title={t('myPage.aboutSection')}>
          <RowGroup>
            <Row
              icon="Building2"
              tone="neutral"
              title={t('firm.title')}
              subtitle={firm?.name}
              onPress={() => screens.navigate('Firm')}
            />
            {legalPages.map(page => (
              <Row
                key={page}
                icon={legalIcons[page]}
                tone="neutral"
                title={t(`account.legal.${page}`)}
                onPress={() => screens.navigate('Legal', { page })}
              />
            ))}
          </RowGroup>
        </Section>
        <SignOutButton />
        <Text variant="note" color="subtle" className="text-center">
          {t('myPage.version', { version })}
        </Text>
      </Page>
    </RootScreen>
  );
}
