import type { Message } from '@meokjul/domain/chat';
import { MINUTE, seoulDay } from '@meokjul/domain/seoul';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { MediaImage } from '../../media';
import { BubbleRow, PhotoFrame, TextBubble } from './bubbles';

const SAME_BREATH_MS = 5 * MINUTE;

const minuteOf = ({ createdAt }: Message) =>
  Math.floor(Date.parse(createdAt) / MINUTE);

function Divider({ label, marked }: { label: string; marked?: boolean }) {
  const rule = (
    <View
      className={`h-px min-w-2 flex-1 ${marked ? 'bg-primary' : 'bg-border'}`}
    />
  );
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-4">
      {rule}
      <Text
        variant="caption"
        color={marked ? 'primary' : 'subtle'}
        className="shrink text-center"
      >
        {label}
      </Text>
      {rule}
    </View>
  );
}

interface Props {
  message: Message;
  above?: Message;
  below?: Message;
  own: boolean;
  /** Whether somebody on the other side has read it. */
  read: boolean;
  firstUnread: boolean;
  onOpenPhoto(imageId: string): void;
}

/** A sent message. A run by one person names them once, and gives each minute once. */
export const MessageRow = memo(
  ({ message, above, below, own, read, firstUnread, onOpenPhoto }: Props) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { senderId, senderTitle, text, imageId, createdAt } = message;
    const name = format.person(message.senderName);
    const day = seoulDay(createdAt);
    const opensDay = !above || seoulDay(above.createdAt) !== day;
    const opensRun =
      opensDay ||
      firstUnread ||
      above.senderId !== senderId ||
      Date.parse(createdAt) - Date.parse(above.createdAt) > SAME_BREATH_MS;
    const closesMinute =
      below?.senderId !== senderId || minuteOf(below) !== minuteOf(message);

    const aside = (
      <>
        {own && (closesMinute || !read) && (
          <Text variant="caption" color={read ? 'primary' : 'subtle'}>
            {t(read ? 'chat.read' : 'chat.sent')}
          </Text>
        )}
        {closesMinute && (
          <Text variant="caption" color="subtle">
            {format.time(createdAt)}
          </Text>
        )}
      </>
    );

    return (
      <View testID="message">
        {opensDay && <Divider label={format.fullDay(day)} />}
        {firstUnread && <Divider marked label={t('chat.unreadFromHere')} />}
        <View className={`gap-1 ${opensRun ? 'pt-3' : 'pt-1'}`}>
          {opensRun && !own && (
            <Text variant="label" numberOfLines={2}>
              {name}
              {senderTitle ? (
                <Text
                  variant="caption"
                  color="subtle"
                >{`  ${senderTitle}`}</Text>
              ) : null}
            </Text>
          )}
          <BubbleRow own={own} aside={aside}>
            {imageId ? (
              <Pressable
                role="button"
                aria-label={t('chat.photoFrom', { name })}
                onPress={() => onOpenPhoto(imageId)}
                className="max-w-full active:opacity-70"
              >
                <PhotoFrame ratio={message.imageRatio}>
                  <MediaImage id={imageId} />
                </PhotoFrame>
              </Pressable>
            ) : null}
            {text ? <TextBubble text={text} own={own} /> : null}
          </BubbleRow>
        </View>
      </View>
    );
  },
);
