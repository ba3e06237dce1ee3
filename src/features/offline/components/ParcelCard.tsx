import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  ConfirmDialog,
  Failure,
  Text,
  useOpen,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useOnline, useOutbox, type Parcel } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { ParcelPhotos } from './ParcelPhotos';

const tones = {
  waiting: 'warning',
  sending: 'info',
  refused: 'danger',
} as const;

/** Something unsent: how it stands, and what its user can do about it. */
export function ParcelCard({
  parcel,
  projectName,
}: {
  parcel: Parcel;
  projectName?: string;
}) {
  const { id, kind, projectId, excerpt, photos, refusal, createdAt } = parcel;
  const { t } = useTranslation();
  const format = useFormat();
  const outbox = useOutbox();
  const screens = useScreens();
  const discarding = useOpen();
  // The outbox keeps trying while offline, in case the phone is wrong about that. It is not worth a flicker.
  const pct = useOnline() ? parcel.pct : undefined;
  const state = refusal ? 'refused' : pct === undefined ? 'waiting' : 'sending';
  return (
    <Card className="gap-3 px-4 pb-1 pt-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{t(`offline.kinds.${kind}`)}</Text>
          <Badge tone={tones[state]} label={t(`offline.states.${state}`)} />
        </View>
        <Text variant="caption" color="subtle">
          {[projectName, format.moment(createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {excerpt ? <Text numberOfLines={3}>{excerpt}</Text> : null}
      {photos.length > 0 && <ParcelPhotos photos={photos} pct={pct} />}
      <Failure error={refusal} />
      <View className="-mx-3 -mt-2 flex-row flex-wrap justify-end">
        <Button
          compact
          variant="plain"
          label={t('offline.discard')}
          onPress={discarding.open}
        />
        {refusal && kind !== 'chat' && (
          <Button
            compact
            variant="plain"
            label={t(`offline.rework.${kind}`)}
            onPress={() =>
              screens.navigate('LogForm', { projectId, unsentId: id })
            }
          />
        )}
        {refusal && (
          <Button
            compact
            variant="plain"
            label={t('offline.retry')}
            onPress={() => outbox.retry(id)}
          />
        )}
      </View>
      <ConfirmDialog
        {...discarding.props}
        destructive
        title={t('offline.discardTitle')}
        body={t('offline.discardBody')}
        confirmLabel={t('offline.discard')}
        onDone={() => outbox.remove(id)}
      />
    </Card>
  );
}
