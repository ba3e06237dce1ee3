import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { UnderNoticeContext } from '../hooks/useIsUnderNotice';
import { useUpdateNeed } from '../hooks/useUpdateNeed';
import { UpdateNoticeScreen } from '../screens/UpdateNoticeScreen';

/** Lies over the whole app, and takes Android's Back. It is no Modal: iOS shows none while a dialog or a picker is open. */
function Cover({ onBack, children }: { onBack(): void; children: ReactNode }) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    Keyboard.dismiss();
    const handler = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => handler.remove();
  }, []);
  return <View className="absolute inset-0">{children}</View>;
}

interface Props {
  /** Shown until the policy is known. */
  splash: ReactNode;
  children: ReactNode;
}

/** Below the minimum version, the app is not mounted at all. Below the recommended one, it waits unchanged under the notice. */
export function VersionGate({ splash, children }: Props) {
  const { ready, policy, blocked, advised, dismiss } = useUpdateNeed();
  if (!ready) {
    return splash;
  }
  if (policy && blocked) {
    return <UpdateNoticeScreen policy={policy} />;
  }
  return (
    <>
      <View
        aria-hidden={advised}
        collapsable={false}
        className={`flex-1 ${advised ? 'invisible' : 'visible'}`}
      >
        <UnderNoticeContext value={advised}>{children}</UnderNoticeContext>
      </View>
      {policy && advised && (
        <Cover onBack={dismiss}>
          <UpdateNoticeScreen policy={policy} onDismiss={dismiss} />
        </Cover>
      )}
    </>
  );
}
