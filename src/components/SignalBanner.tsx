import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { create, useStore } from 'zustand';
import { useFormat } from '../i18n/format';
import { useOnline, type Outbox } from '../infrastructure';
import { OutboxContext } from '../infrastructure/outbox/useOutbox';
import { useScreens } from '../routes';
import { Icon } from './Icon';
import { Text } from './Text';

const useShown = create<{ at: number }[]>(() => []);

/** Tells the banner when something on the screen in front was fetched. */
export function FetchedAt({ at }: { at: number }) {
  useFocusEffect(
    useCallback(() => {
      const mine = { at };
      useShown.setState(all => [...all, mine], true);
      return () =>
        useShown.setState(all => all.filter(other => other !== mine), true);
    }, [at]),
  );
  return null;
}

function OfflineLine() {
  const { t } = useTranslation();
  const format = useFormat();
  const oldest = useShown(all => Math.min(...all.map(({ at }) => at)));
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-2 bg-warning-fill px-6 py-2"
    >
      <Icon name="WifiOff" size={16} color="on-warning" />
      <Text variant="label" color="on-warning" className="flex-1">
        {Number.isFinite(oldest)
          ? t('offline.bannerSince', {
              moment: format.moment(new Date(oldest).toISOString()),
            })
          : t('offline.banner')}
      </Text>
    </View>
  );
}

/** Leads to the outbox when something in it is held up. What leaves at once never shows here. */
function UnsentLine({ outbox, online }: { outbox: Outbox; online: boolean }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const refused = useStore(
    outbox.store,
    parcels => parcels.filter(parcel => parcel.refusal).length,
  );
  const held = useStore(outbox.store, parcels =>
    !online || parcels.some(parcel => parcel.stalled) ? parcels.length : 0,
  );
  const inOutbox = useRoute().name === 'Outbox';
  if (inOutbox || refused + held === 0) {
    return null;
  }
  const tone = refused ? 'danger' : 'neutral';
  return (
    <Pressable
      role="button"
      onPress={() => screens.navigate('Outbox')}
      className={`min-h-12 flex-row items-center gap-2 px-6 py-2 active:opacity-70 bg-${tone}-fill`}
    >
      <Icon
        name={refused ? 'CircleAlert' : 'CloudUpload'}
        size={16}
        color={`on-${tone}`}
      />
      <Text variant="label" color={`on-${tone}`} className="flex-1">
        {refused
          ? t('offline.refusedCount', { count: refused })
          : t('offline.waitingCount', { count: held })}
      </Text>
      <Icon name="ChevronRight" size={18} color={`on-${tone}`} />
    </Pressable>
  );
}

/** Under a screen's header: that the phone is offline, how old the screen is, and what waits to be sent. */
export function SignalBanner() {
  const online = useOnline();
  const outbox = useContext(OutboxContext);
  return (
    <>
      {!online && <OfflineLine />}
      {outbox && <UnsentLine outbox={outbox} online={online} />}
    </>
  );
}
