import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, Logo, Notice, Page, Screen, Text } from '../../../components';
import { useService } from '../../../infrastructure';
import { PasswordSignIn } from '../components/PasswordSignIn';
import { PhoneSignIn } from '../components/PhoneSignIn';
import { useHasSms } from '../../firm';

export function SignInScreen() {
  const { t } = useTranslation();
  const expired = useStore(useService('session').store, state => state.expired);
  const hasSms = useHasSms();
  const [byPhone, setByPhone] = useState(false);
  return (
    <Screen>
      <Page>
        <View className="gap-1 pb-4 pt-12">
          <Logo size={56} />
          <Text role="heading" variant="amount" className="mt-4">
            {t('common.appName')}
          </Text>
          <Text color="subtle">{t('account.tagline')}</Text>
        </View>
        {expired && <Notice tone="warning" message={t('errors.signed_out')} />}
        {hasSms && (
          <View role="tablist" className="flex-row flex-wrap gap-x-2">
            <Chip
              role="tab"
              label={t('account.byEmail')}
              selected={!byPhone}
              onPress={() => setByPhone(false)}
            />
            <Chip
              role="tab"
              label={t('account.byPhone')}
              selected={byPhone}
              onPress={() => setByPhone(true)}
            />
          </View>
        )}
        {byPhone ? <PhoneSignIn /> : <PasswordSignIn />}
      </Page>
    </Screen>
  );
}
