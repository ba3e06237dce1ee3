import { accountRoutes } from '@meokjul/domain/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineForm, useSubmitForm } from '../../../components';
import { useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { EmailField, PasswordField } from './fields';

export function PasswordSignIn() {
  const { t } = useTranslation();
  const api = useService('api');
  const session = useService('session');
  const screens = useScreens();
  const form = useSubmitForm({
    schema: accountRoutes.logIn.body,
    initial: { email: '', password: '' },
    send: body => api(accountRoutes.logIn, { body }).then(session.begin),
  });
  return (
    <View className="gap-2">
      <InlineForm form={form} submitLabel={t('account.signIn')}>
        <EmailField />
        <PasswordField returnKeyType="go" onSubmitEditing={form.submit} />
      </InlineForm>
      <View className="flex-row flex-wrap justify-center">
        <Button
          compact
          variant="plain"
          label={t('account.forgot')}
          onPress={() =>
            screens.navigate('ResetPassword', {
              email: form.fields.getValues('email'),
            })
          }
        />
        <Button
          compact
          variant="plain"
          label={t('account.signUp')}
          onPress={() => screens.navigate('SignUp')}
        />
      </View>
    </View>
  );
}
