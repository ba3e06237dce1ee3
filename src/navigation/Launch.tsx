import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../components';
import { signedOutScreens } from '../features/account';
import { VersionGate } from '../features/app-update';
import { languageSetting } from '../i18n/language';
import { useService } from '../infrastructure';
import { UserContext } from '../infrastructure/session/useUser';
import { useIsDark } from '../theme';
import { ScreenStack } from './ScreenStack';
import { SignedIn } from './SignedIn';

const splash = (
  <View className="flex-1 items-center justify-center">
    <Logo size={96} />
  </View>
);

/** What the app shows first, in order: the update notice, then sign-in, then the role's own tabs. */
export function Launch() {
  const session = useService('session');
  const language = useService(languageSetting);
  const restored = useStore(session.store, state => state.restored);
  const user = useStore(session.store, state => state.signIn?.user);
  const [hasLanguage, setHasLanguage] = useState(false);
  useEffect(() => {
    session.restore();
    language.restore().finally(() => setHasLanguage(true));
  }, [language, session]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <VersionGate splash={splash}>
        {!restored || !hasLanguage ? (
          splash
        ) : user ? (
          <UserContext value={user}>
            <SignedIn key={`${user.id} ${user.role}`} />
          </UserContext>
        ) : (
          <ScreenStack screens={signedOutScreens} />
        )}
      </VersionGate>
    </View>
  );
}
