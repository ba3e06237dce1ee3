import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Icon, ProgressBar, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useOutbox, type Parcel } from '../../../infrastructure';
import type { Unsent } from '../client/courier';
import { BubbleRow, PhotoFrame, TextBubble } from './bubbles';

/** A message that waits to be sent, or one that the server refused, with why and what can be done. */
export const UnsentRow = memo(({ parcel }: { parcel: Parcel<Unsent> }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const outbox = useOutbox();
  const { id, body, photos, pct, refusal } = parcel;
  const color = refusal ? 'destructive' : 'subtle';

  const aside = (
    <View className="flex-row items-center gap-1">
      <Icon name={refusal ? 'CircleAlert' : 'Clock'} size={12} color={color} />
      <Text variant="caption" color={color}>
        {t(refusal ? 'chat.refused' : 'chat.pending')}
      </Text>
    </View>
  );

  return (
    <View testID="message" className="gap-1 pt-1">
      <BubbleRow own aside={aside}>
        {photos.map(({ file }, place) => (
          <PhotoFrame key={place}>
            <View className="flex-1 items-center justify-center">
              <Icon name="Image" size={24} />
            </View>
            <Image
              accessible
              aria-label={t('chat.unsentPhoto')}
              source={{ uri: file.uri }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
            {pct !== undefined && !refusal && (
              <View className="absolute inset-x-3 bottom-3">
                <ProgressBar pct={pct} label={t('chat.uploading')} />
              </View>
            )}
          </PhotoFrame>
        ))}
        {body.text ? <TextBubble own text={body.text} /> : null}
      </BubbleRow>
      {refusal && (
        <View className="items-end gap-1.5 pb-2">
          <Text
            role="alert"
            variant="note"
            color="destructive"
            className="text-right"
          >
            {format.failure(refusal)}
          </Text>
          <View className="max-w-full flex-row flex-wrap justify-end gap-2">
            <Button
              compact
              variant="outline"
              icon="Trash2"
              label={t('chat.discard')}
              onPress={() => outbox.remove(id)}
            />
            <Button
              compact
              variant="tinted"
              icon="RotateCw"
              label={t('chat.resend')}
              onPress={() => outbox.retry(id)}
            />
          </View>
        </View>
      )}
    </View>
  );
});
