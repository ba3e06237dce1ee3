import type { Screens } from '../../routes';
import { AddressScreen } from './screens/AddressScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { LegalScreen } from './screens/LegalScreen';
import { PasswordScreen } from './screens/PasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export { useLanguageSync } from './hooks/useLanguageSync';
export { MyPageScreen } from './screens/MyPageScreen';

export const accountScreens: Screens = {
  Profile: () => EditProfileScreen,
  Address: () => AddressScreen,
  Password: () => PasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Legal: () => LegalScreen,
};

export const signedOutScreens: Screens = {
  SignIn: () => SignInScreen,
  SignUp: () => SignUpScreen,
  ResetPassword: () => ResetPasswordScreen,
  Legal: () => LegalScreen,
};
