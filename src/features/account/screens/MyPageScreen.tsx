import { languages } from '@meokjul/domain/accounts';
import { showAddress } from '@meokjul/domain/addresses';
import { legalPages } from '@meokjul/domain/firm';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Badge,
  Button,
  Chip,
  ConfirmDialog,
  Page,
  RootScreen,
  Row,
  RowGroup,
  Section,
  useOpen,
} from '../../../components';
import { languageSetting } from '../../../i18n/language';
import { useService, useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';

export function MyPageScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const screens = useScreens();
  const session = useService('session');
  const language = useService(languageSetting);
  const chosen = useStore(language.store);
  const signingOut = useOpen();
  return (
    <RootScreen title={t('tabs.MyPage')}>
      <Page>
        <RowGroup>
          <Row
            icon="User"
            title={user.displayName}
            subtitle={showAddress(user.email ?? user.phone ?? '')}
          >
            <Badge tone="neutral" label={t(`account.roles.${user.role}`)} />
          </Row>
        </RowGroup>
        <Section title={t('account.language')}>
          <View
            role="radiogroup"
            aria-label={t('account.language')}
            className="flex-row flex-wrap gap-x-2"
          >
            {(['device', ...languages] as const).map(choice => (
              <Chip
                key={choice}
                label={t(`account.languages.${choice}`)}
                selected={choice === chosen}
                onPress={() => language.choose(choice)}
              />
            ))}
          </View>
        </Section>
        <RowGroup>
          {legalPages.map(page => (
            <Row
              key={page}
              title={t(`account.legal.${page}`)}
              onPress={() => screens.navigate('Legal', { page })}
            />
          ))}
        </RowGroup>
        <Button
          variant="outline"
          icon="LogOut"
          label={t('account.signOut')}
          onPress={signingOut.open}
        />
      </Page>
      <ConfirmDialog
        {...signingOut.props}
        title={t('account.signOutTitle')}
        body={t('account.signOutBody')}
        confirmLabel={t('account.signOut')}
        onDone={session.signOut}
      />
    </RootScreen>
  );
}
