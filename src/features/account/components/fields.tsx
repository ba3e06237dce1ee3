import { legalPages } from '@meokjul/domain/firm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CheckboxField,
  IconButton,
  TextField,
  type TextFieldProps,
} from '../../../components';
import { useScreens } from '../../../routes';

type Props = Partial<TextFieldProps>;

export function EmailField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.email')}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('account.phone')}
      placeholder="010-1234-5678"
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function PasswordField(props: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label={t('account.password')}
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'EyeOff' : 'Eye'}
          color="subtle"
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: Props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('account.passwordHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}

/** What every new account is asked for: a name, and consent. */
export function NewcomerFields() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <>
      <TextField
        name="displayName"
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoComplete="name"
      />
      <View>
        <CheckboxField name="acceptTerms" label={t('account.accept')} />
        <View className="ml-6 flex-row flex-wrap">
          {legalPages.map(page => (
            <Button
              key={page}
              compact
              variant="plain"
              label={t(`account.legal.${page}`)}
              onPress={() => screens.navigate('Legal', { page })}
            />
          ))}
        </View>
      </View>
    </>
  );
}
